import { createStore } from 'zustand';

export function createDocumentStore() {
  return createStore(() => ({
    // The signed-in user's documents that are on the phone.
    cachedIds: [],
    // From 0 to 1, for the latest download of each document.
    progressById: {},
  }));
}
