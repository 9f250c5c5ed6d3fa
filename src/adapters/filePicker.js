import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} [byteCount]
 * @property {unknown} formDataPart The value to append to a `FormData` for upload.
 */

/** Opens the system's file picker. */
export const filePicker = {
  /**
   * @param {{ mimeTypes?: string[] }} [options]
   * @returns {Promise<PickedFile | null>} Null if the user cancels.
   */
  async pickFile({ mimeTypes = ['*/*'] } = {}) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;

    const [{ uri, name, size, mimeType }] = assets;
    return {
      name,
      byteCount: size,
      formDataPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
    };
  },

  /** expo-document-picker copies each picked file to this directory, and never removes it. */
  removePickedFiles() {
    const directory = new Directory(Paths.cache, 'DocumentPicker');
    if (directory.exists) directory.delete();
  },
};
