import { defineFullListQuery, definePagedQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').Document} Document */

// Lets the largest document through at about 250 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

const resources = [RESOURCES.documents];

export const ATTACHMENT_UPLOAD_PATH = '/admin/learning-attachments';

/** @param {string} userId */
export function getPortfolioUploadPath(userId) {
  return `/admin/users/${userId}/documents`;
}

/** @param {string} conferenceId */
export function getHandoutUploadPath(conferenceId) {
  return `/admin/conferences/${conferenceId}/handouts`;
}

/**
 * Data: {@link Document} items, newest first.
 *
 * @param {string} userId
 */
export function getPortfolioQuery(userId) {
  return definePagedQuery({ path: '/documents', params: { userId }, resources, isPersisted: true });
}

/**
 * Data: every {@link Document} of the conference.
 *
 * @param {string} conferenceId
 */
export function getHandoutsQuery(conferenceId) {
  const path = `/conferences/${conferenceId}/handouts`;
  return defineFullListQuery({ path, resources, isPersisted: true });
}

/** Data: {@link import('./apiTypes').ConferenceHandouts} items, earliest conference first. */
export function getUpcomingHandoutsQuery() {
  return defineFullListQuery({
    path: '/upcoming-handouts',
    resources: [RESOURCES.documents, RESOURCES.conferences],
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} path One of the upload paths above.
 * @param {import('../adapters/filePicker').PickedFile} file
 * @param {{ signal: AbortSignal, onProgress: (fraction: number) => void }} options
 * @returns {Promise<Document>}
 */
export function uploadDocument(apiClient, path, file, { signal, onProgress }) {
  const form = new FormData();
  form.append('file', file.formDataPart);

  return apiClient.post(path, form, {
    params: { name: file.name },
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function deleteDocument(apiClient, id) {
  return apiClient.delete(`/admin/documents/${id}`);
}
