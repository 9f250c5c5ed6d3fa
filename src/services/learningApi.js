import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').LearningAssignment} LearningAssignment */
/** @typedef {import('./apiTypes').LearningMaterial} LearningMaterial */

const MATERIALS_PATH = '/admin/learning-materials';
const resources = [RESOURCES.learningAssignments];

/**
 * Data: {@link LearningAssignment}
 *
 * @param {string} id
 */
export function getLearningAssignmentQuery(id) {
  return defineQuery({ path: `/learning-assignments/${id}`, resources, isPersisted: true });
}

/** Data: the program's {@link import('./apiTypes').LearningMaterialSummary} items. */
export function getLearningMaterialsQuery() {
  return definePagedQuery({ path: MATERIALS_PATH, resources });
}

/**
 * Data: {@link LearningMaterial}
 *
 * @param {string} id
 */
export function getLearningMaterialQuery(id) {
  return defineQuery({ path: `${MATERIALS_PATH}/${id}`, resources });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {import('./apiTypes').CompleteLearningRequest} request
 * @returns {Promise<LearningAssignment>}
 */
export function completeLearningAssignment(apiClient, id, request) {
  return apiClient.post(`/learning-assignments/${id}/complete`, request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id A new id creates a material.
 * @param {import('./apiTypes').SaveLearningMaterialRequest} request
 * @returns {Promise<LearningMaterial>}
 */
export function saveLearningMaterial(apiClient, id, request) {
  return apiClient.put(`${MATERIALS_PATH}/${id}`, request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function deleteLearningMaterial(apiClient, id) {
  return apiClient.delete(`${MATERIALS_PATH}/${id}`);
}
