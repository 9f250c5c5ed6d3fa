import { defineFullListQuery, definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').DutyEntry} DutyEntry */

const HISTORY_RESOURCES = [
  RESOURCES.dutyEntries,
  RESOURCES.leavePeriods,
  RESOURCES.dutyRules,
  RESOURCES.violations,
];
const FORECAST_RESOURCES = [...HISTORY_RESOURCES, RESOURCES.scheduleEntries];

/**
 * Data: the user's own {@link DutyEntry} items, newest first.
 *
 * @param {{ status?: string, shiftType?: string }} [filter]
 */
export function getDutyEntriesQuery(filter) {
  return definePagedQuery({
    path: '/duty-entries',
    params: filter,
    resources: [RESOURCES.dutyEntries],
    isPersisted: true,
  });
}

/**
 * Data: {@link import('./apiTypes').DutySummary}
 *
 * @param {string} [userId] The signed-in user by default.
 */
export function getDutySummaryQuery(userId) {
  return defineQuery({
    path: '/duty-summary',
    params: { userId },
    resources: HISTORY_RESOURCES,
    isPersisted: !userId,
  });
}

/** Data: the user's own {@link import('./apiTypes').ForecastWarning} items, soonest first. */
export function getOwnForecastQuery() {
  return defineFullListQuery({
    path: '/duty-forecast',
    resources: FORECAST_RESOURCES,
    isPersisted: true,
  });
}

/** Data: the program's {@link import('./apiTypes').ForecastWarning} items, soonest first. */
export function getProgramForecastQuery() {
  return defineFullListQuery({ path: '/admin/duty-forecast', resources: FORECAST_RESOURCES });
}

/**
 * Data: the {@link import('./apiTypes').ForecastWarning} items that a schedule entry would cause.
 *
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').ForecastPreviewRequest} request
 */
export function getForecastPreviewQuery(apiClient, request) {
  const path = '/admin/duty-forecast/preview';
  return {
    ...defineQuery({ path, params: request, resources: HISTORY_RESOURCES }),
    queryFn: async ({ signal }) => (await apiClient.post(path, request, { signal })).items,
    gcTime: 0,
  };
}

/** Data: {@link import('./apiTypes').DutySuggestion} items, oldest first. */
export function getDutySuggestionsQuery() {
  return defineFullListQuery({
    path: '/duty-suggestions',
    resources: FORECAST_RESOURCES,
    isPersisted: true,
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function dismissSuggestion(apiClient, id) {
  return apiClient.put(`/duty-suggestions/${id}/dismissal`);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function restoreSuggestion(apiClient, id) {
  return apiClient.delete(`/duty-suggestions/${id}/dismissal`);
}

/** Data: the user's own {@link import('./apiTypes').Violation} items, newest first. */
export function getOwnViolationsQuery() {
  return definePagedQuery({ path: '/violations', resources: HISTORY_RESOURCES, isPersisted: true });
}

/**
 * Data: the program's {@link import('./apiTypes').Violation} items, newest first.
 *
 * @param {{ reviewed: boolean, userId?: string, rule?: string }} filter
 */
export function getProgramViolationsQuery(filter) {
  return definePagedQuery({
    path: '/admin/violations',
    params: filter,
    resources: HISTORY_RESOURCES,
  });
}

/**
 * Data: {@link import('./apiTypes').Violation}
 *
 * @param {string} id
 */
export function getViolationQuery(id) {
  return defineQuery({
    path: `/violations/${id}`,
    resources: HISTORY_RESOURCES,
    listReference: { id, listPaths: ['/violations', '/admin/violations'] },
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {string} explanation Blank text removes the explanation.
 */
export function explainViolation(apiClient, id, explanation) {
  return apiClient.put(`/violations/${id}/explanation`, { explanation });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function reviewViolation(apiClient, id) {
  return apiClient.post(`/admin/violations/${id}/review`);
}

/**
 * Data: {@link import('./apiTypes').DutyWeek} items, by name and then newest first.
 *
 * @param {{ status?: string, userId?: string, until?: string }} filter
 */
export function getDutyWeeksQuery(filter) {
  return definePagedQuery({
    path: '/admin/duty-weeks',
    params: filter,
    resources: HISTORY_RESOURCES,
  });
}

/** Data: {@link import('./apiTypes').TraineeWithoutHours} items, by name. */
export function getMissingHoursQuery() {
  return definePagedQuery({
    path: '/admin/missing-duty-hours',
    resources: [...HISTORY_RESOURCES, RESOURCES.users],
  });
}

function buildReviewRequest(entries) {
  return { entries: entries.map(({ id, revision }) => ({ id, revision })) };
}

/**
 * @param {ApiClient} apiClient
 * @param {DutyEntry[]} entries
 */
export function verifyDutyEntries(apiClient, entries) {
  return apiClient.post('/admin/duty-entries/verify', buildReviewRequest(entries));
}

/**
 * @param {ApiClient} apiClient
 * @param {DutyEntry[]} entries
 */
export function unverifyDutyEntries(apiClient, entries) {
  return apiClient.post('/admin/duty-entries/unverify', buildReviewRequest(entries));
}

/**
 * @param {ApiClient} apiClient
 * @param {DutyEntry} entry
 * @param {string} reason
 */
export function rejectDutyEntry(apiClient, { id, revision }, reason) {
  return apiClient.post(`/admin/duty-entries/${id}/reject`, { revision, reason });
}

/** Data: {@link import('./apiTypes').DutyRules} */
export function getDutyRulesQuery() {
  return defineQuery({ path: '/duty-rules', resources: [RESOURCES.dutyRules] });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').DutyRules} rules
 */
export function updateDutyRules(apiClient, rules) {
  return apiClient.put('/admin/duty-rules', rules);
}
