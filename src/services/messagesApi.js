import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */

const resources = [RESOURCES.messages];

/**
 * Data: {@link import('./apiTypes').ThreadSummary} items.
 *
 * @param {boolean} [isUnreadOnly]
 */
export function getThreadsQuery(isUnreadOnly = false) {
  const params = { isUnreadOnly };
  return definePagedQuery({ path: '/threads', params, resources, isPersisted: true });
}

/**
 * Data: {@link import('./apiTypes').Thread}
 *
 * @param {string} id
 */
export function getThreadQuery(id) {
  return defineQuery({ path: `/threads/${id}`, resources: [RESOURCES.users], isPersisted: true });
}

/**
 * Data: {@link import('./apiTypes').Message} items, newest first.
 *
 * @param {string} threadId
 */
export function getMessagesQuery(threadId) {
  return definePagedQuery({ path: `/threads/${threadId}/messages`, resources, isPersisted: true });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').NewThread} request
 * @returns {Promise<import('./apiTypes').Thread>}
 */
export function createThread(apiClient, request) {
  return apiClient.post('/admin/threads', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} threadId
 * @param {import('./apiTypes').NewMessage} request
 * @returns {Promise<import('./apiTypes').Message>}
 */
export function sendReply(apiClient, threadId, request) {
  return apiClient.post(`/threads/${threadId}/messages`, request);
}

/**
 * Marks `message` and the earlier ones of its thread as read.
 *
 * @param {ApiClient} apiClient
 * @param {{ id: string, threadId: string }} message
 */
export function markThreadRead(apiClient, message) {
  return apiClient.post(`/threads/${message.threadId}/read`, { lastMessageId: message.id });
}

/**
 * Shows a sent message in its thread without waiting for a refetch.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {import('./apiTypes').Message} message
 */
export function cacheSentMessage(queryClient, message) {
  queryClient.setQueryData(getMessagesQuery(message.threadId).queryKey, (data) => {
    if (!data) return undefined;

    const [newestPage, ...olderPages] = data.pages;
    const items = [message, ...newestPage.items.filter(({ id }) => id !== message.id)];
    return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}
