import { createStore } from 'zustand';

export function createSyncQueueStore() {
  return createStore(() => ({
    /** @type {Record<string, import('./queueRules').QueuedRecord>} By record id. */
    records: {},
    isSending: false,
    // The resources that the latest run of the queue wrote to. The live refetcher refetches them.
    sentResources: [],
    // The latest attempt got a 5xx.
    isServerBusy: false,
  }));
}
