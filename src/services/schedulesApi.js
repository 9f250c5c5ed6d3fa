import { defineFullListQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';
import { formatApiDate, getWeekStart } from '../utils/dates';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('dayjs').ConfigType} DateValue */

// The server reads dates in the program's time zone, which can be a day away from the phone's.
const TIME_ZONE_MARGIN_DAYS = 1;

const resources = [RESOURCES.scheduleEntries];

function buildDateRange(firstWeekStart, lastWeekStart) {
  return {
    from: formatApiDate(firstWeekStart.subtract(TIME_ZONE_MARGIN_DAYS, 'day')),
    to: formatApiDate(lastWeekStart.add(1, 'week').add(TIME_ZONE_MARGIN_DAYS, 'day')),
  };
}

/**
 * Data: the user's {@link import('./apiTypes').ScheduleEntry} items for at least the week of
 * `date`. The weeks that start in one month share a query.
 *
 * @param {DateValue} date
 */
export function getScheduleQuery(date) {
  const weekStart = getWeekStart(date);
  return defineFullListQuery({
    path: '/schedule-entries',
    params: buildDateRange(weekStart.startOf('month'), weekStart.endOf('month')),
    resources: [...resources, RESOURCES.conferences, RESOURCES.attendance],
    isPersisted: true,
  });
}

/**
 * Data: every {@link import('./apiTypes').ProgramScheduleEntry} of the week of `date`.
 *
 * @param {DateValue} date
 * @param {{ userId: string | null, kind: import('./apiTypes').ScheduleKind | null }} filter
 */
export function getProgramScheduleQuery(date, filter) {
  const weekStart = getWeekStart(date);
  return defineFullListQuery({
    path: '/admin/schedule-entries',
    params: { ...buildDateRange(weekStart, weekStart), ...filter },
    resources,
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').CreateScheduleEntriesRequest} request
 */
export function createScheduleEntries(apiClient, request) {
  return apiClient.post('/admin/schedule-entries', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 * @param {import('./apiTypes').ScheduleEntryRequest} request
 */
export function updateScheduleEntry(apiClient, id, request) {
  return apiClient.put(`/admin/schedule-entries/${id}`, request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function deleteScheduleEntry(apiClient, id) {
  return apiClient.delete(`/admin/schedule-entries/${id}`);
}

/** Data: every {@link import('./apiTypes').RotationSummary} of the program. */
export function getRotationsQuery() {
  return defineFullListQuery({ path: '/admin/rotations', resources });
}

/**
 * Renames the rotation `id`, or without one creates a rotation.
 *
 * @param {ApiClient} apiClient
 * @param {{ id?: string, name: string }} rotation
 * @returns {Promise<import('./apiTypes').Rotation>}
 */
export function saveRotation(apiClient, { id, name }) {
  return id
    ? apiClient.put(`/admin/rotations/${id}`, { name })
    : apiClient.post('/admin/rotations', { name });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function deleteRotation(apiClient, id) {
  return apiClient.delete(`/admin/rotations/${id}`);
}

/** Data: {@link import('./apiTypes').CalendarFeed}. The address is a secret, so it is not persisted. */
export function getCalendarFeedQuery() {
  return defineQuery({ path: '/calendar-feed', resources });
}

/**
 * Turns the feed on at a new address.
 *
 * @param {ApiClient} apiClient
 * @returns {Promise<import('./apiTypes').CalendarFeed>}
 */
export function createCalendarFeed(apiClient) {
  return apiClient.post('/calendar-feed');
}

/** @param {ApiClient} apiClient */
export function revokeCalendarFeed(apiClient) {
  return apiClient.delete('/calendar-feed');
}
