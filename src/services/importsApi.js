import { RESOURCES } from '../constants/resources';

/**
 * @typedef {import('axios').AxiosInstance} ApiClient
 *
 * @typedef {object} ImportRequest
 * @property {keyof typeof IMPORT_ENDPOINTS} kind
 * @property {import('../adapters/filePicker').PickedFile & { id: string }} file
 * @property {{ dryRun?: boolean, dateOrder?: string, replace?: boolean }} params
 */

const UPLOAD_TIMEOUT_MS = 120_000;

export const IMPORT_ENDPOINTS = {
  roster: { path: '/admin/users/import', resources: [RESOURCES.users] },
  schedule: { path: '/admin/schedule-entries/import', resources: [RESOURCES.scheduleEntries] },
  subcompetencies: {
    path: '/admin/subcompetencies/import',
    resources: [RESOURCES.subcompetencies, RESOURCES.templates],
  },
  procedures: { path: '/admin/procedure-logs/import', resources: [RESOURCES.procedureLogs] },
};

/**
 * @param {ApiClient} apiClient
 * @param {ImportRequest} request
 * @returns {Promise<import('./apiTypes').ImportResult>}
 */
export function importFile(apiClient, { kind, file, params }) {
  const form = new FormData();
  form.append('file', file.formDataPart);

  return apiClient.postForm(IMPORT_ENDPOINTS[kind].path, form, {
    params,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/**
 * Data: the {@link import('./apiTypes').ImportResult} of a dry run.
 *
 * @param {ApiClient} apiClient
 * @param {ImportRequest} request
 */
export function getImportPreviewQuery(apiClient, { kind, file, params }) {
  return {
    queryKey: [IMPORT_ENDPOINTS[kind].path, params, file.id],
    queryFn: () => importFile(apiClient, { kind, file, params: { ...params, dryRun: true } }),
    // Each fetch uploads the file again.
    staleTime: Infinity,
    gcTime: 0,
  };
}

/**
 * @param {ApiClient} apiClient
 * @param {ImportRequest['kind']} kind
 * @returns {Promise<import('./apiTypes').ImportSample>}
 */
export function fetchImportSample(apiClient, kind) {
  return apiClient.get(`/admin/import-samples/${kind}`);
}
