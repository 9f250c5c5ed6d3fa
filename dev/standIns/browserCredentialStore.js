const STORAGE_KEY = 'precepta-dev-credentials';

/** A browser has no secure store, so this keeps the test login in plain localStorage. */
export const browserCredentialStore = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  saveCredentials: async (credentials) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
