import { randomUUID } from 'expo-crypto';

import { cacheServerRecord } from './cacheUpdates';
import {
  acknowledgeWrite,
  getFailure,
  listSendableRecords,
  refuseWrite,
  requeueWrite,
} from './queueRules';
import { RESOURCES } from '../constants/resources';
import { ApiError, ERROR_CODES } from '../services/errors';
import { sendWrite } from '../services/syncApi';
import { getBackoffMs } from '../utils/backoff';

/**
 * Sends one user's queued writes, one at a time and in saved order.
 *
 * @param {object} dependencies Those of `createSyncQueue`, with `userId` and its open `storage`.
 */
export function createQueueProcessor(dependencies) {
  const {
    userId,
    storage,
    apiClient,
    queryClient,
    queryPersistence,
    syncQueueStore,
    crashReporter,
  } = dependencies;
  const delaysById = new Map();
  const acknowledgedRevisionsById = new Map();
  const changedResources = new Set();
  let isRunning = false;
  let isStopped = false;
  let timeoutId;

  const getSendTime = (record) => delaysById.get(record.id)?.sendAt ?? 0;

  function findDueRecord() {
    return listSendableRecords(storage.listRecords()).find(
      (record) => getSendTime(record) <= Date.now(),
    );
  }

  async function processQueue() {
    if (isRunning) return;

    isRunning = true;
    clearTimeout(timeoutId);
    for (let record = findDueRecord(); record && !isStopped; record = findDueRecord()) {
      syncQueueStore.setState({ isSending: true });
      await processRecord(record).catch((error) => scheduleRetry(record, error));
    }
    isRunning = false;
    if (isStopped) return;

    syncQueueStore.setState({ isSending: false, sentResources: [...changedResources] });
    changedResources.clear();

    const sendTimes = listSendableRecords(storage.listRecords()).map(getSendTime);
    if (sendTimes.length > 0)
      timeoutId = setTimeout(processQueue, Math.min(...sendTimes) - Date.now());
  }

  async function processRecord(record) {
    const { serverRecord, refusal } = await requestOutcome(record);
    // After sign-out the write stays queued; the server repeats its outcome at the next sign-in.
    if (isStopped) return;

    if (refusal) await handleRefusal(record, refusal);
    else await handleSuccess(record, serverRecord);

    delaysById.delete(record.id);
    changedResources.add(record.resource);
    syncQueueStore.setState({ isServerBusy: false });
  }

  async function requestOutcome(record) {
    try {
      return { serverRecord: await sendWrite(apiClient, userId, record) };
    } catch (error) {
      if (!error.isRefusal) throw error;
      return { refusal: error };
    }
  }

  async function handleSuccess(record, serverRecord) {
    await cacheServerRecord(queryClient, record, serverRecord);
    await queryPersistence.flushCache();

    acknowledgedRevisionsById.set(record.id, record.baseRevision + 1);
    if (record.resource === RESOURCES.dutyEntries) await requeueOverlapFailures();
    await storage.updateRecord(record.id, acknowledgeWrite);
  }

  async function handleRefusal(record, { code, message, field, currentRevision }) {
    await storage.updateRecord(record.id, (current) =>
      refuseWrite(current, { code, message, field, currentRevision }),
    );
    crashReporter.recordError(new Error(`Sync of ${record.resource} failed with code ${code}`));
  }

  async function requeueOverlapFailures() {
    const hasOverlapFailure = (record) => getFailure(record)?.code === ERROR_CODES.overlappingEntry;
    for (const { id } of storage.listRecords().filter(hasOverlapFailure)) {
      await storage.updateRecord(id, (record) =>
        hasOverlapFailure(record) ? requeueWrite(record, randomUUID()) : record,
      );
    }
  }

  function scheduleRetry(record, error) {
    const failureCount = (delaysById.get(record.id)?.failureCount ?? 0) + 1;
    delaysById.set(record.id, { failureCount, sendAt: Date.now() + getBackoffMs(failureCount) });

    if (!(error instanceof ApiError)) crashReporter.recordError(error);
    if (!isStopped) syncQueueStore.setState({ isServerBusy: Boolean(error.isServerError) });
  }

  return {
    /** Sends the record's writes after `delayMs`. A delay that is already running is not extended. */
    scheduleRecord(id, delayMs = 0) {
      if (delayMs === 0) delaysById.delete(id);
      else if (!delaysById.has(id)) delaysById.set(id, { sendAt: Date.now() + delayMs });
      processQueue();
    },

    retryAll() {
      delaysById.clear();
      processQueue();
    },

    getAcknowledgedRevision: (id) => acknowledgedRevisionsById.get(id) ?? 0,

    stopProcessor() {
      isStopped = true;
      clearTimeout(timeoutId);
    },
  };
}
