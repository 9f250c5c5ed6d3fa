import { randomUUID } from 'expo-crypto';

import { cacheServerRecords } from './cacheUpdates';
import {
  acknowledgeWrite,
  hasDependentWrite,
  hasOverlapFailure,
  isDutyEntry,
  listSendableRecords,
  refuseWrite,
  requeueWrite,
} from './queueRules';
import { ApiError } from '../services/errors';
import { sendWrite } from '../services/syncApi';
import { getBackoffMs } from '../utils/backoff';

// Storing answers persists and renders whole lists, which takes a phone longer than a request.
const BATCH_DURATION_MS = 2000;

/**
 * Sends one user's queued writes, one at a time and in saved order. The answers to consecutive
 * writes are stored together, as a batch.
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

  function findDueRecord(sentIds = []) {
    const unsentRecords = storage.listRecords().filter(({ id }) => !sentIds.includes(id));
    return listSendableRecords(unsentRecords).find((record) => getSendTime(record) <= Date.now());
  }

  async function processQueue() {
    if (isRunning) return;

    isRunning = true;
    clearTimeout(timeoutId);
    while (findDueRecord() && !isStopped) {
      syncQueueStore.setState({ isSending: true });
      await storeBatch(await sendBatch());
    }
    isRunning = false;
    if (isStopped) return;

    syncQueueStore.setState({ isSending: false, sentResources: [...changedResources] });
    changedResources.clear();

    const sendTimes = listSendableRecords(storage.listRecords()).map(getSendTime);
    if (sendTimes.length > 0)
      timeoutId = setTimeout(processQueue, Math.min(...sendTimes) - Date.now());
  }

  /** Returns the `acceptedWrites`, and the `unacceptedWrite` if one ended the batch. */
  async function sendBatch() {
    const deadline = Date.now() + BATCH_DURATION_MS;
    const acceptedWrites = [];

    let record = findDueRecord();
    while (record && !isStopped) {
      try {
        acceptedWrites.push({ record, serverRecord: await sendWrite(apiClient, userId, record) });
      } catch (error) {
        return { acceptedWrites, unacceptedWrite: { record, error } };
      }

      const sentIds = acceptedWrites.map((write) => write.record.id);
      if (Date.now() >= deadline || hasDependentWrite(storage.listRecords(), sentIds)) break;
      record = findDueRecord(sentIds);
    }
    return { acceptedWrites };
  }

  async function storeBatch({ acceptedWrites, unacceptedWrite }) {
    // After sign-out the writes stay queued; the server repeats their outcomes at the next sign-in.
    if (acceptedWrites.length > 0 && !isStopped) {
      await handleSuccess(acceptedWrites).catch((error) =>
        acceptedWrites.forEach(({ record }) => scheduleRetry(record, error)),
      );
    }
    if (!unacceptedWrite || isStopped) return;

    const { record, error } = unacceptedWrite;
    if (error.isRefusal)
      await handleRefusal(record, error).catch((cause) => scheduleRetry(record, cause));
    else scheduleRetry(record, error);
  }

  async function handleSuccess(acceptedWrites) {
    await cacheServerRecords(queryClient, acceptedWrites);
    await queryPersistence.flushCache();

    const records = acceptedWrites.map((write) => write.record);
    records.forEach(({ id, baseRevision }) => acknowledgedRevisionsById.set(id, baseRevision + 1));
    if (records.some(isDutyEntry)) await requeueOverlapFailures();
    await storage.updateRecords(
      records.map((record) => record.id),
      acknowledgeWrite,
    );
    markAnswered(records);
  }

  async function handleRefusal(record, { code, message, field, currentRevision }) {
    await storage.updateRecord(record.id, (current) =>
      refuseWrite(current, { code, message, field, currentRevision }),
    );
    crashReporter.recordError(new Error(`Sync of ${record.resource} failed with code ${code}`));
    markAnswered([record]);
  }

  function markAnswered(records) {
    for (const { id, resource } of records) {
      delaysById.delete(id);
      changedResources.add(resource);
    }
    syncQueueStore.setState({ isServerBusy: false });
  }

  async function requeueOverlapFailures() {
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
