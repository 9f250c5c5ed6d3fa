// The offline queue's decisions, as pure functions.
import { RESOURCES } from '../constants/resources';
import { ERROR_CODES } from '../services/errors';

/**
 * @typedef {object} QueuedWrite
 * @property {string} writeId
 * @property {number} sequence The write's position in the whole queue.
 * @property {string} savedAt
 * @property {boolean} isDelete
 * @property {object} [payload] The request fields of a save.
 * @property {object} [preview] Further fields for display, which the server would supply.
 * @property {{ code: string, message: string, field?: string, currentRevision?: number }} [failure]
 *
 * @typedef {object} QueuedRecord
 * @property {string} resource
 * @property {string} id
 * @property {number} baseRevision
 * @property {QueuedWrite[]} writes Never empty. A failed write is its record's only one.
 */

export const SYNC_STATES = { local: 'local', synced: 'synced', failed: 'failed' };

/** @param {QueuedRecord} [queuedRecord] */
export function getFailure(queuedRecord) {
  return queuedRecord?.writes[0].failure;
}

/** @param {QueuedRecord} [queuedRecord] */
export function hasOverlapFailure(queuedRecord) {
  return getFailure(queuedRecord)?.code === ERROR_CODES.overlappingEntry;
}

/** @param {QueuedRecord} queuedRecord */
export function isDutyEntry(queuedRecord) {
  return queuedRecord.resource === RESOURCES.dutyEntries;
}

/** @param {QueuedRecord[]} queuedRecords */
export function getLastSequence(queuedRecords) {
  return queuedRecords.reduce((last, record) => Math.max(last, record.writes.at(-1).sequence), 0);
}

/**
 * A record's first write may already have reached the server, and a write that other records'
 * writes follow keeps its position. Any other last write is replaced, so autosave stays small.
 *
 * @param {QueuedWrite[]} writes
 * @param {QueuedWrite} newWrite
 * @returns {QueuedWrite[]}
 */
export function appendWrite(writes, newWrite) {
  const lastWrite = writes.at(-1);
  const isSuperseded = writes.length > 1 && lastWrite.sequence === newWrite.sequence - 1;
  const keptWrites = lastWrite?.failure || isSuperseded ? writes.slice(0, -1) : writes;
  return [...keptWrites, newWrite];
}

/**
 * Returns the records whose first write could be sent, in saved order. Duty entries can overlap
 * one another, so only the earliest duty write is among them.
 *
 * @param {QueuedRecord[]} queuedRecords
 * @returns {QueuedRecord[]}
 */
export function listSendableRecords(queuedRecords) {
  const waitingRecords = queuedRecords
    .filter((record) => !getFailure(record))
    .sort((first, second) => first.writes[0].sequence - second.writes[0].sequence);

  const firstDutyEntry = waitingRecords.find(isDutyEntry);
  return waitingRecords.filter((record) => !isDutyEntry(record) || record === firstDutyEntry);
}

/**
 * Tells whether acknowledging the records of `sentIds` makes another write sendable: a later write
 * of the same record, or a duty entry that was refused as an overlap. That write may be the next
 * in saved order.
 *
 * @param {QueuedRecord[]} queuedRecords
 * @param {string[]} sentIds
 */
export function hasDependentWrite(queuedRecords, sentIds) {
  const sentRecords = queuedRecords.filter((record) => sentIds.includes(record.id));
  return (
    sentRecords.some((record) => record.writes.length > 1) ||
    (sentRecords.some(isDutyEntry) && queuedRecords.some(hasOverlapFailure))
  );
}

/** @param {QueuedRecord} record */
export function acknowledgeWrite(record) {
  return { ...record, baseRevision: record.baseRevision + 1, writes: record.writes.slice(1) };
}

/**
 * A refused write that has a successor is dropped, because the successor carries the whole record.
 *
 * @param {QueuedRecord} record
 * @param {QueuedWrite['failure']} failure
 */
export function refuseWrite(record, failure) {
  const [write, ...successors] = record.writes;
  return { ...record, writes: successors.length > 0 ? successors : [{ ...write, failure }] };
}

/**
 * The server remembers the refusal of a `writeId`, so a failed write goes again under a new one.
 *
 * @param {QueuedRecord} record
 * @param {string} writeId
 */
export function requeueWrite(record, writeId) {
  return { ...record, writes: [{ ...record.writes[0], writeId, failure: undefined }] };
}
