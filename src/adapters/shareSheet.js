import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}]|^\.+/gu;
// In points. iOS ignores the `@page` margins that Android uses.
const IOS_PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

function getShareDirectory() {
  return new Directory(Paths.cache, 'share');
}

function removeSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

// The receiving app may read the file after the sheet closes, so it stays until the next share.
async function shareNewFile(fileName, mimeType, writeFile) {
  removeSharedFiles();
  const directory = getShareDirectory();
  directory.create();

  const file = new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_'));
  await writeFile(file);
  await shareAsync(file.uri, { mimeType });
}

// iOS rejects when the user closes the print dialog.
function ignoreCancelledPrint(error) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

/** Hands content to other apps, through the system's share sheet and print dialog. */
export const shareSheet = {
  /** @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} file */
  shareContent: ({ fileName, mimeType, content }) =>
    shareNewFile(fileName, mimeType, (file) => file.write(content)),

  /** @param {{ fileName: string, mimeType: string, uri: string }} file A file on the phone. */
  shareFile: ({ fileName, mimeType, uri }) =>
    shareNewFile(fileName, mimeType, (file) => new File(uri).copy(file)),

  /** @param {{ fileName: string, html: string }} page */
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    await shareNewFile(fileName, 'application/pdf', (file) => new File(uri).move(file));
  },

  /** @param {string} text */
  shareText: (text) => Share.share({ message: text }),

  /** @param {string} html */
  printHtml: (html) => printAsync({ html, margins: IOS_PAGE_MARGINS }).catch(ignoreCancelledPrint),

  removeSharedFiles,
};
