function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const blobsByName = new Map();

/** Keeps downloads in memory, so they last until the page is reloaded. */
export const browserFileStore = {
  listFiles: async () => [...blobsByName].map(([name, blob]) => ({ name, byteCount: blob.size })),

  async downloadFile(name, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const blob = await response.blob();
    const { ok: isSuccess, status } = response;
    if (!isSuccess) throw Object.assign(new Error(`GET ${url}: status ${status}`), { status });

    blobsByName.set(name, blob);
    return blob.size;
  },

  async renameFile(name, newName) {
    blobsByName.set(newName, blobsByName.get(name));
    blobsByName.delete(name);
  },

  removeFile: async (name) => blobsByName.delete(name),
  readBase64: async (name) => (await readDataUrl(blobsByName.get(name))).split(',')[1],
  getUri: async (name) => URL.createObjectURL(blobsByName.get(name)),
};
