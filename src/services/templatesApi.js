import { defineFullListQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').FormTemplate} FormTemplate */

const resources = [RESOURCES.templates];

/**
 * Data: every unarchived {@link FormTemplate} of the program, or every archived one.
 *
 * @param {{ isArchived?: boolean }} [filter]
 */
export function getTemplatesQuery({ isArchived = false } = {}) {
  return defineFullListQuery({ path: '/admin/templates', params: { isArchived }, resources });
}

/**
 * Data: {@link FormTemplate}
 *
 * @param {string} id
 */
export function getTemplateQuery(id) {
  return defineQuery({
    path: `/admin/templates/${id}`,
    resources,
    listReference: { id, listPaths: ['/admin/templates'] },
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string | undefined} id Undefined creates a template.
 * @param {import('./apiTypes').TemplateRequest} request
 * @returns {Promise<FormTemplate>}
 */
export function saveTemplate(apiClient, id, request) {
  return id
    ? apiClient.put(`/admin/templates/${id}`, request)
    : apiClient.post('/admin/templates', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {{ id: string, isArchived: boolean }} change
 * @returns {Promise<FormTemplate>}
 */
export function setTemplateArchived(apiClient, { id, isArchived }) {
  return apiClient.post(`/admin/templates/${id}/${isArchived ? 'archive' : 'restore'}`);
}
