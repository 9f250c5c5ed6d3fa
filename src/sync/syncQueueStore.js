import { createStore } from 'zustand';

export function createSyncQueueStore() {
  return createStore(() => ({
    /** @type {Record<string, import('./queueRules').QueuedRecord>} By record id. */
    records: {},
    // The latest attempt got a 5xx.
    isServerBusy: false,
  }));
}
