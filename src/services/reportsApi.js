import { defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

const EXPORT_TIMEOUT_MS = 5 * 60_000;

/**
 * Data: {@link import('./apiTypes').TraineeSummary}
 *
 * @param {{ userId?: string, date?: string | null }} filter `date` is any day of the period.
 */
export function getTraineeSummaryQuery(filter) {
  return defineQuery({
    path: '/trainee-summary',
    params: filter,
    resources: [
      RESOURCES.attendance,
      RESOURCES.conferences,
      RESOURCES.dutyEntries,
      RESOURCES.evaluations,
      RESOURCES.procedureLogs,
      RESOURCES.procedureTypes,
      RESOURCES.quizzes,
      RESOURCES.subcompetencies,
      RESOURCES.violations,
    ],
  });
}

// An error body arrives as bytes too, and the client needs its code to renew an expired token.
function parseErrorBody(bytes, headers) {
  const isJson = headers['content-type']?.includes('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

/**
 * Downloads a CSV export as bytes, because decoding it as text would drop the byte-order mark.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {object} request
 * @param {string} request.records The last segment of the path, such as "procedure-logs".
 * @param {boolean} request.isProgramExport
 * @param {{ userId?: string, from?: string, to?: string }} request.params
 * @returns {Promise<Uint8Array>}
 */
export async function downloadExport(apiClient, { records, isProgramExport, params }) {
  const bytes = await apiClient.get(`${isProgramExport ? '/admin' : ''}/exports/${records}`, {
    params,
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: EXPORT_TIMEOUT_MS,
  });
  return new Uint8Array(bytes);
}
