import { storeQueryData } from './queryClient';
import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').Conference} Conference */
/** @typedef {import('./apiTypes').ManagedConference} ManagedConference */

/** What a change of a conference affects: it also assigns or voids CME evaluations. */
export const CONFERENCE_RESOURCES = [RESOURCES.conferences, RESOURCES.evaluations];

const resources = [RESOURCES.conferences, RESOURCES.attendance];
const ownViewResources = [...resources, RESOURCES.evaluations];

/**
 * Data: {@link Conference}
 *
 * @param {string} id
 */
export function getConferenceQuery(id) {
  return defineQuery({
    path: `/conferences/${id}`,
    resources: ownViewResources,
    isPersisted: true,
  });
}

/**
 * Caches the detail of the program's conferences from yesterday onward, with one request.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @returns {Promise<Conference[]>} Empty if the request fails.
 */
export async function prefetchUpcomingConferences(queryClient) {
  const { items } = await queryClient
    .fetchQuery(defineQuery({ path: '/conferences', resources: ownViewResources }))
    .catch(() => ({ items: [] }));

  for (const conference of items) {
    const query = getConferenceQuery(conference.id);
    // Each stored query is a write to the phone's storage, so unchanged ones are skipped.
    const isCurrent =
      JSON.stringify(queryClient.getQueryData(query.queryKey)) === JSON.stringify(conference);
    if (isCurrent) continue;

    storeQueryData(queryClient, query, conference);
    // The list may predate a check-in, so a screen that shows this copy still refetches it.
    queryClient.invalidateQueries({ queryKey: query.queryKey });
  }
  return items;
}

/**
 * Data: {@link ManagedConference}. It holds the check-in secrets, so it is not persisted.
 *
 * @param {string} id
 */
export function getManagedConferenceQuery(id) {
  return defineQuery({
    path: `/admin/conferences/${id}`,
    resources,
    listReference: { id, listPaths: ['/admin/conferences'] },
  });
}

/**
 * Data: the program's {@link ManagedConference} items.
 *
 * @param {'upcoming' | 'held'} period
 */
export function getManagedConferencesQuery(period) {
  return definePagedQuery({ path: '/admin/conferences', params: { period }, resources });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').CreateConferenceRequest} request
 * @returns {Promise<ManagedConference>}
 */
export function createConference(apiClient, request) {
  return apiClient.post('/admin/conferences', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {import('./apiTypes').UpdateConferenceRequest} request
 * @returns {Promise<ManagedConference>}
 */
export function updateConference(apiClient, id, request) {
  return apiClient.put(`/admin/conferences/${id}`, request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {import('./apiTypes').CancelConferenceRequest} request
 * @returns {Promise<ManagedConference>}
 */
export function cancelConference(apiClient, id, request) {
  return apiClient.post(`/admin/conferences/${id}/cancel`, request);
}
