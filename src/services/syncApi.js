import { createOfflineError } from './errors';
import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

export const SYNC_PATHS = {
  [RESOURCES.evaluations]: '/evaluations',
  [RESOURCES.procedureLogs]: '/procedure-logs',
  [RESOURCES.patientLogs]: '/patient-logs',
  [RESOURCES.dutyEntries]: '/duty-entries',
  [RESOURCES.leavePeriods]: '/leave-periods',
};

/**
 * Data: one record of a synced resource.
 *
 * @param {string} resource
 * @param {string} id
 */
export function getSyncedRecordQuery(resource, id) {
  return defineQuery({
    path: `${SYNC_PATHS[resource]}/${id}`,
    resources: [resource],
    isPersisted: true,
  });
}

/**
 * Data: the user's own records of a synced resource, newest first and unfiltered.
 *
 * @param {string} resource
 */
export function getSyncedListQuery(resource) {
  return definePagedQuery({ path: SYNC_PATHS[resource], resources: [resource], isPersisted: true });
}

/**
 * Sends the first write of a queued record.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {string} userId The owner of the queue.
 * @param {import('../sync/queueRules').QueuedRecord} queuedRecord
 * @returns {Promise<object | null>} The server's record, or null if it is deleted.
 */
export async function sendWrite(
  apiClient,
  userId,
  { resource, id, baseRevision, writes: [write] },
) {
  const path = SYNC_PATHS[resource];
  const writeFields = { writeId: write.writeId, revision: baseRevision + 1 };

  let request = { method: 'post', url: path, data: { ...write.payload, ...writeFields, id } };
  if (write.isDelete) request = { method: 'delete', url: `${path}/${id}`, params: writeFields };
  else if (resource === RESOURCES.evaluations)
    request = { ...request, method: 'put', url: `${path}/${id}` };

  const record = await apiClient.request({ ...request, userId });
  // JSON that is not this record comes from something between the phone and our API.
  if (record && record.id !== id) throw createOfflineError();
  return record;
}
