import { defineFullListQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').Subcompetency} Subcompetency */

/**
 * Data: {@link import('./apiTypes').MilestoneReport}
 *
 * @param {string} userId
 */
export function getMilestoneReportQuery(userId) {
  return defineQuery({
    path: '/milestones',
    params: { userId },
    resources: [RESOURCES.evaluations, RESOURCES.subcompetencies],
    isPersisted: true,
  });
}

/** Data: every {@link Subcompetency} of the program in entry order, archived ones included. */
export function getSubcompetenciesQuery() {
  return defineFullListQuery({
    path: '/admin/subcompetencies',
    resources: [RESOURCES.subcompetencies],
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').SubcompetencyRequest & { id?: string }} subcompetency Without `id`,
 *   it is created.
 * @returns {Promise<Subcompetency>}
 */
export function saveSubcompetency(apiClient, { id, ...request }) {
  return id
    ? apiClient.put(`/admin/subcompetencies/${id}`, request)
    : apiClient.post('/admin/subcompetencies', request);
}

/**
 * @param {ApiClient} apiClient
 * @returns {Promise<import('./apiTypes').StartedSelfAssessment>} The unfinished one, if one exists.
 */
export function startSelfAssessment(apiClient) {
  return apiClient.post('/self-assessments');
}
