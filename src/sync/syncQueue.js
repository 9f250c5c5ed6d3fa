import { randomUUID } from 'expo-crypto';

import { createQueueProcessor } from './queueProcessor';
import { appendWrite, getFailure, getLastSequence, requeueWrite } from './queueRules';
import { openQueueStorage } from './queueStorage';
import { createSessionEndedError } from '../services/errors';
import { createMutex } from '../utils/createMutex';

/**
 * @typedef {object} RecordChange
 * @property {string} resource
 * @property {string} id
 * @property {number} baseRevision The record's revision when the form opened; 0 for a new one.
 * @property {object} [payload] The request fields of a save.
 * @property {object} [preview] Further fields for display while the change is queued.
 * @property {number} [sendDelayMs] Lets the autosaves of a typing burst go out as one.
 */

/**
 * Creates the offline queue. Its changes resolve once they are on disk, and reject with a
 * `StorageError` if they could not be written.
 *
 * @param {object} dependencies `keyValueStore`, `syncQueueStore`, `apiClient`, `queryClient`,
 *   `queryPersistence` and `crashReporter`.
 */
export function createSyncQueue(dependencies) {
  const runExclusively = createMutex();
  let openedQueue = null;

  function getOpenedQueue() {
    if (!openedQueue) throw createSessionEndedError();
    return openedQueue;
  }

  function closeQueue() {
    openedQueue?.processor.stopProcessor();
    openedQueue?.storage.closeStorage();
    openedQueue = null;
  }

  async function enqueueWrite(
    { resource, id, baseRevision, payload, preview, sendDelayMs },
    isDelete,
  ) {
    const { storage, processor } = getOpenedQueue();

    await storage.updateRecord(id, (record) => {
      const sequence = getLastSequence(storage.listRecords()) + 1;
      const write = {
        writeId: randomUUID(),
        sequence,
        savedAt: new Date().toISOString(),
        isDelete,
        payload,
        preview,
      };
      if (record) return { ...record, writes: appendWrite(record.writes, write) };

      // A form that stayed open does not know that its earlier saves were acknowledged.
      const latestOwnRevision = Math.max(baseRevision, processor.getAcknowledgedRevision(id));
      return { resource, id, baseRevision: latestOwnRevision, writes: [write] };
    });
    processor.scheduleRecord(id, sendDelayMs);
  }

  async function resolveFailure(id, getResolvedRecord) {
    const { storage, processor } = getOpenedQueue();
    await storage.updateRecord(id, (record) =>
      getFailure(record) ? getResolvedRecord(record) : record,
    );
    processor.scheduleRecord(id);
  }

  return {
    /** Loads the user's queue and starts sending it. */
    async openQueue(userId) {
      closeQueue();
      const storage = await openQueueStorage({ ...dependencies, userId, runExclusively });
      openedQueue = {
        storage,
        processor: createQueueProcessor({ ...dependencies, userId, storage }),
      };
      openedQueue.processor.retryAll();
    },

    closeQueue,

    /** @param {RecordChange} change */
    saveRecord: (change) => enqueueWrite(change, false),

    /** @param {RecordChange} change */
    deleteRecord: (change) => enqueueWrite(change, true),

    /** Sends every waiting write now, whatever its backoff. */
    retryAll: () => openedQueue?.processor.retryAll(),

    /** Sends a failed write again. After a conflict, it replaces the server's version. */
    retryFailedRecord: (id) =>
      resolveFailure(id, (record) => ({
        ...requeueWrite(record, randomUUID()),
        baseRevision: getFailure(record).currentRevision ?? record.baseRevision,
      })),

    discardFailedRecord: (id) => resolveFailure(id, () => undefined),
  };
}
