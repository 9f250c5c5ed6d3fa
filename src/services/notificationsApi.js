import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').NotificationPreferences} NotificationPreferences */

const resources = [RESOURCES.notifications];

/** Data: {@link import('./apiTypes').Notification} items, newest first. */
export function getNotificationsQuery() {
  return definePagedQuery({ path: '/notifications', resources, isPersisted: true });
}

/** Data: {@link import('./apiTypes').UnreadNotificationCount} */
export function getUnreadNotificationCountQuery() {
  return defineQuery({ path: '/notifications/unread-count', resources, isPersisted: true });
}

/** Data: {@link NotificationPreferences} */
export function getNotificationPreferencesQuery() {
  return defineQuery({ path: '/notification-preferences', resources, isPersisted: true });
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id
 */
export function markNotificationRead(apiClient, id) {
  return apiClient.post(`/notifications/${id}/read`);
}

/** @param {ApiClient} apiClient */
export function markAllNotificationsRead(apiClient) {
  return apiClient.post('/notifications/read');
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').NotificationToggles} toggles
 * @returns {Promise<NotificationPreferences>}
 */
export function saveNotificationPreferences(apiClient, toggles) {
  return apiClient.put('/notification-preferences', toggles);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} userId The user for whom the device registered.
 * @param {string} token
 */
export function saveDeviceToken(apiClient, userId, token) {
  return apiClient.put('/device-token', { token }, { userId });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').ReminderRequest} request
 * @returns {Promise<import('./apiTypes').ReminderResult>}
 */
export function sendReminders(apiClient, request) {
  return apiClient.post('/admin/reminders', request);
}
