export const browserFileStore = {};
