import { mergeRecord } from '../../sync/mergeRecords';
import { getFailure } from '../../sync/queueRules';

const FINISHED_STATUSES = ['submitted', 'declined'];

/** Returns the evaluation status that `queuedRecord` is waiting to send, if there is one. */
export function getQueuedStatus(queuedRecord) {
  return mergeRecord(undefined, queuedRecord)?.status;
}

/** True if `queuedRecord` closes its task once it is sent. The server lists the task until then. */
export function isFinishedLocally(queuedRecord) {
  if (!queuedRecord || getFailure(queuedRecord)) return false;

  const { isDelete } = queuedRecord.writes.at(-1);
  return isDelete || FINISHED_STATUSES.includes(getQueuedStatus(queuedRecord));
}
