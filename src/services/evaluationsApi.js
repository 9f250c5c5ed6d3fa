import { defineFullListQuery, definePagedQuery } from './queryDefinitions';
import { getSyncedRecordQuery } from './syncApi';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').Evaluation} Evaluation */

const resources = [RESOURCES.evaluations];

/**
 * Data: {@link Evaluation}
 *
 * @param {string} id
 */
export function getEvaluationQuery(id) {
  return getSyncedRecordQuery(RESOURCES.evaluations, id);
}

/**
 * Data: the user's completed {@link import('./apiTypes').EvaluationSummary} items.
 *
 * @param {'evaluator' | 'subject'} relation
 */
export function getOwnEvaluationsQuery(relation) {
  return definePagedQuery({
    path: '/evaluations',
    params: { relation },
    resources,
    isPersisted: true,
  });
}

/**
 * Data: the program's {@link import('./apiTypes').EvaluationSummary} items.
 *
 * @param {{ queue: string, subjectId?: string | null }} filter
 */
export function getProgramEvaluationsQuery(filter) {
  return definePagedQuery({ path: '/admin/evaluations', params: filter, resources });
}

/**
 * Data: the latest {@link import('./apiTypes').RotationBlock} items of a rotation.
 *
 * @param {string} rotationId
 */
export function getRotationBlocksQuery(rotationId) {
  return defineFullListQuery({
    path: '/admin/rotation-blocks',
    params: { rotationId },
    resources: [RESOURCES.scheduleEntries],
  });
}

/**
 * Data: every {@link import('./apiTypes').RotationPair} of a block, by subject.
 *
 * @param {object} filter `rotationId`, `startDate`, `endDate`, `evaluators` and `templateId`.
 */
export function getRotationPairsQuery(filter) {
  return defineFullListQuery({
    path: '/admin/rotation-pairs',
    params: filter,
    resources: [RESOURCES.evaluations, RESOURCES.scheduleEntries],
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').RotationAssignmentRequest} request
 */
export function assignRotationEvaluations(apiClient, request) {
  return apiClient.post('/admin/rotation-evaluations', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {import('./apiTypes').SignRequest} request
 * @returns {Promise<Evaluation>}
 */
export function signEvaluation(apiClient, id, request) {
  return apiClient.post(`/evaluations/${id}/sign`, request);
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').AssignEvaluationsRequest} request
 */
export function assignEvaluations(apiClient, request) {
  return apiClient.post('/admin/evaluations', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {string} dueAt
 * @returns {Promise<Evaluation>}
 */
export function changeEvaluationDueDate(apiClient, id, dueAt) {
  return apiClient.patch(`/admin/evaluations/${id}`, { dueAt });
}

/**
 * @param {ApiClient} apiClient
 * @param {string[]} ids
 */
export function acknowledgeEvaluations(apiClient, ids) {
  return apiClient.post('/admin/evaluations/acknowledge', { ids });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {'acknowledge' | 'flag' | 'return' | 'void'} action
 * @param {string} [comment] Required for every action but "acknowledge".
 * @returns {Promise<Evaluation>}
 */
export function reviewEvaluation(apiClient, id, action, comment) {
  return apiClient.post(`/admin/evaluations/${id}/${action}`, { comment });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @returns {Promise<Evaluation>}
 */
export function unflagEvaluation(apiClient, id) {
  return apiClient.delete(`/admin/evaluations/${id}/flag`);
}
