import { definePagedQuery } from './queryDefinitions';
import { SYNC_PATHS } from './syncApi';
import { RESOURCES } from '../constants/resources';

/**
 * @typedef {import('axios').AxiosInstance} ApiClient
 * @typedef {import('./apiTypes').ProcedureLog | import('./apiTypes').PatientLog} Log
 * @typedef {import('./apiTypes').PendingLog} PendingLog
 */

export const LOG_RESOURCES = [RESOURCES.procedureLogs, RESOURCES.patientLogs];

/**
 * Data: the {@link Log} items that match `params`, newest first.
 *
 * @param {string} resource
 * @param {{ userId?: string, search?: string, status?: string }} params
 *   Also `procedureTypeId` and `role` for procedures, or `setting` for patient logs.
 */
export function getLogsQuery(resource, params) {
  return definePagedQuery({ path: SYNC_PATHS[resource], params, resources: [resource] });
}

/** Data: the {@link PendingLog} items that name the user as supervisor, oldest first. */
export function getSupervisedPendingLogsQuery() {
  return definePagedQuery({ path: '/pending-logs', resources: LOG_RESOURCES });
}

/** Data: the {@link PendingLog} items of the administrator's program, oldest first. */
export function getProgramPendingLogsQuery() {
  return definePagedQuery({ path: '/admin/pending-logs', resources: LOG_RESOURCES });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} resource
 * @param {Log} log
 * @param {import('./apiTypes').ProcedureRole} [verifiedRole]
 * @returns {Promise<Log>}
 */
export function verifyLog(apiClient, resource, { id, revision }, verifiedRole) {
  return apiClient.post(`${SYNC_PATHS[resource]}/${id}/verify`, { revision, verifiedRole });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} resource
 * @param {Log} log
 * @param {string} reason
 * @returns {Promise<Log>}
 */
export function rejectLog(apiClient, resource, { id, revision }, reason) {
  return apiClient.post(`${SYNC_PATHS[resource]}/${id}/reject`, { revision, reason });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} resource
 * @param {Log} log
 * @returns {Promise<Log>}
 */
export function unverifyLog(apiClient, resource, { id }) {
  return apiClient.post(`/admin${SYNC_PATHS[resource]}/${id}/unverify`);
}

function buildReferences(logs) {
  return logs.map(({ type, id, revision }) => ({ type, id, revision }));
}

/**
 * Verifies all of `logs`, or none.
 *
 * @param {ApiClient} apiClient
 * @param {PendingLog[]} logs
 */
export function verifyLogs(apiClient, logs) {
  return apiClient.post('/pending-logs/verify', { logs: buildReferences(logs) });
}

/**
 * Rejects all of `logs`, or none.
 *
 * @param {ApiClient} apiClient
 * @param {PendingLog[]} logs
 * @param {string} reason
 */
export function rejectLogs(apiClient, logs, reason) {
  return apiClient.post('/pending-logs/reject', { logs: buildReferences(logs), reason });
}
