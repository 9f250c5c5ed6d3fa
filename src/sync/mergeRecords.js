import { SYNC_STATES, getFailure } from './queueRules';

/**
 * Returns the record as the user last saved it, with `syncState` and `syncFailure`.
 *
 * @param {object} [serverRecord]
 * @param {import('./queueRules').QueuedRecord} [queuedRecord]
 * @returns {object | undefined} Undefined if there is no record, or its deletion is waiting.
 */
export function mergeRecord(serverRecord, queuedRecord) {
  if (!queuedRecord) return serverRecord && { ...serverRecord, syncState: SYNC_STATES.synced };

  const write = queuedRecord.writes.at(-1);
  const syncFailure = getFailure(queuedRecord);
  if (write.isDelete && !syncFailure) return undefined;

  const fields = write.isDelete
    ? { ...write.preview, ...serverRecord }
    : { ...serverRecord, ...write.preview, ...write.payload };
  return {
    ...fields,
    id: queuedRecord.id,
    revision: queuedRecord.baseRevision,
    syncState: syncFailure ? SYNC_STATES.failed : SYNC_STATES.local,
    syncFailure,
  };
}

/**
 * Merges queued records over a server list. Those not in the list come first.
 *
 * @param {object[]} serverRecords
 * @param {import('./queueRules').QueuedRecord[]} queuedRecords
 * @returns {object[]}
 */
export function mergeList(serverRecords, queuedRecords) {
  const serverIds = new Set(serverRecords.map((record) => record.id));
  const queuedById = new Map(queuedRecords.map((record) => [record.id, record]));

  const localRecords = queuedRecords
    .filter((queuedRecord) => !serverIds.has(queuedRecord.id))
    .map((queuedRecord) => mergeRecord(undefined, queuedRecord));
  const listedRecords = serverRecords.map((record) =>
    mergeRecord(record, queuedById.get(record.id)),
  );
  return [...localRecords, ...listedRecords].filter(Boolean);
}
