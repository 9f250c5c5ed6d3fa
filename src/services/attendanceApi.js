import { defineFullListQuery, definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */

/** What a change of attendance affects: it also assigns or voids CME evaluations. */
export const ATTENDANCE_RESOURCES = [RESOURCES.attendance, RESOURCES.evaluations];

const resources = [RESOURCES.attendance, RESOURCES.conferences];
const cmeResources = [...resources, RESOURCES.evaluations];

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').CheckInRequest} request
 * @returns {Promise<import('./apiTypes').Attendance>}
 */
export function submitCheckIn(apiClient, request) {
  return apiClient.post('/attendance', request);
}

/**
 * Data: {@link import('./apiTypes').Attendance} items, latest conference first.
 *
 * @param {string} [userId] The signed-in user by default.
 */
export function getAttendanceHistoryQuery(userId) {
  return definePagedQuery({
    path: '/attendance',
    params: { userId },
    resources,
    isPersisted: !userId,
  });
}

/**
 * Data: {@link import('./apiTypes').CmeCredit} items, latest first.
 *
 * @param {string} [userId] The signed-in user by default.
 */
export function getCmeCreditsQuery(userId) {
  return definePagedQuery({
    path: '/cme-credits',
    params: { userId },
    resources: cmeResources,
    isPersisted: !userId,
  });
}

/**
 * Data: a page with every {@link import('./apiTypes').CmeYearTotal}.
 *
 * @param {string} [userId] The signed-in user by default.
 */
export function getCmeTotalsQuery(userId) {
  return defineQuery({
    path: '/cme-totals',
    params: { userId },
    resources: cmeResources,
    isPersisted: !userId,
  });
}

/**
 * Data: every {@link import('./apiTypes').Attendance} of a conference, by name.
 *
 * @param {string} conferenceId
 */
export function getConferenceAttendanceQuery(conferenceId) {
  return defineFullListQuery({ path: `/admin/conferences/${conferenceId}/attendance`, resources });
}

/**
 * Data: {@link import('./apiTypes').AttendanceRate} items, by name.
 *
 * @param {{ from: string, role: string | null }} filter
 */
export function getAttendanceRatesQuery(filter) {
  return definePagedQuery({
    path: '/admin/attendance-rates',
    params: filter,
    resources: [...resources, RESOURCES.users],
  });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} conferenceId
 * @param {string[]} userIds
 */
export function recordAttendance(apiClient, conferenceId, userIds) {
  return apiClient.post(`/admin/conferences/${conferenceId}/attendance`, { userIds });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').Attendance} attendance
 */
export function removeAttendance(apiClient, { sessionId, userId }) {
  return apiClient.delete(`/admin/conferences/${sessionId}/attendance/${userId}`);
}
