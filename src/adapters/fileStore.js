import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system reports the status of a refused download only in the error's message.
const HTTP_STATUS_PATTERN = /status:? (\d{3})\b/;

// Under the cache directory, which is left out of iCloud and Android backups.
function getDirectory() {
  return new Directory(Paths.cache, 'documents');
}

function getFile(name) {
  return new File(getDirectory(), name);
}

/** One flat directory of downloaded files. It takes names, because URIs change between installs. */
export const fileStore = {
  /** @returns {Promise<{ name: string, byteCount: number }[]>} */
  async listFiles() {
    const directory = getDirectory();
    if (!directory.exists) return [];
    return directory.list().map((file) => ({ name: file.name, byteCount: file.size }));
  },

  /**
   * Rejects with an error that has a `status` if the server answered with anything but success.
   *
   * @param {string} name
   * @param {{ url: string, headers: object, signal: AbortSignal, onProgress: (byteCount: number) => void }} request
   * @returns {Promise<number>} The size of the stored file in bytes.
   */
  async downloadFile(name, { url, headers, signal, onProgress }) {
    getDirectory().create({ idempotent: true });

    try {
      const file = await File.downloadFileAsync(url, getFile(name), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.size;
    } catch (error) {
      const [, status] = error.message.match(HTTP_STATUS_PATTERN) ?? [];
      throw status ? Object.assign(error, { status: Number(status) }) : error;
    }
  },

  /**
   * @param {string} name
   * @param {string} newName Replaced if it exists.
   */
  renameFile: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),

  /** @param {string} name Need not exist. */
  async removeFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },

  /** @param {string} name */
  readBase64: (name) => getFile(name).base64(),

  /** @param {string} name */
  getUri: async (name) => getFile(name).uri,
};
