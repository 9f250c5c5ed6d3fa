import { createStore } from 'zustand';

export function createSyncQueueStore() {
  return createStore(() => ({
    /** @type {Record<string, import('./queueRules').QueuedRecord>} By record id. */
    records: {},
    isSending: false,
    // The latest attempt got a 5xx.
    isServerBusy: false,
  }));
}
