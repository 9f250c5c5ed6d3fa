import { getDocumentAsync } from 'expo-document-picker';

export const browserFilePicker = {
  async pickFile({ mimeTypes } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0].file;
    return file ? { name: file.name, byteCount: file.size, formDataPart: file } : null;
  },
  removePickedFiles() {},
};
