import { StorageError } from '../services/errors';
import { STORAGE_AREAS, getUserStorageKey, listStorageKeys } from '../utils/storageKeys';

/**
 * Loads one user's queue into `syncQueueStore`. Each change reaches the disk before the store, so
 * the screen never shows as saved what a killed app would lose.
 *
 * @param {object} dependencies
 * @param {string} dependencies.userId
 * @param {object} dependencies.keyValueStore
 * @param {import('zustand').StoreApi<object>} dependencies.syncQueueStore
 * @param {(task: () => Promise<unknown>) => Promise<unknown>} dependencies.runExclusively
 */
export async function openQueueStorage({ userId, keyValueStore, syncQueueStore, runExclusively }) {
  const getKey = (id) => getUserStorageKey(STORAGE_AREAS.queue, userId, id);
  let isOpen = true;
  let records = await runExclusively(loadRecords).catch(throwStorageError);
  syncQueueStore.setState({ records });

  async function loadRecords() {
    const entries = await keyValueStore.multiGet(await listStorageKeys(keyValueStore, getKey('')));
    const storedRecords = entries.map(([, value]) => JSON.parse(value));
    return Object.fromEntries(storedRecords.map((record) => [record.id, record]));
  }

  async function storeRecord(id, record) {
    const { [id]: _previousRecord, ...otherRecords } = records;
    if (record?.writes.length > 0) {
      await keyValueStore.setItem(getKey(id), JSON.stringify(record)).catch(throwStorageError);
      records = { ...otherRecords, [id]: record };
    } else {
      await keyValueStore.removeItem(getKey(id)).catch(throwStorageError);
      records = otherRecords;
    }
  }

  /** Replaces each record with `getUpdatedRecord(record)`. One without writes is removed. */
  function updateRecords(ids, getUpdatedRecord) {
    return runExclusively(async () => {
      try {
        for (const id of ids) await storeRecord(id, getUpdatedRecord(records[id]));
      } finally {
        if (isOpen) syncQueueStore.setState({ records });
      }
    });
  }

  return {
    listRecords: () => Object.values(records),

    updateRecords,
    updateRecord: (id, getUpdatedRecord) => updateRecords([id], getUpdatedRecord),

    closeStorage() {
      isOpen = false;
      syncQueueStore.setState(syncQueueStore.getInitialState());
    },
  };
}

function throwStorageError(cause) {
  throw new StorageError(cause);
}
