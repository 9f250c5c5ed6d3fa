import { defineFullListQuery, definePagedQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/**
 * Data: every {@link import('./apiTypes').OnDemandTemplate} of a program, by name.
 *
 * @param {string} programId
 */
export function getOnDemandTemplatesQuery(programId) {
  return defineFullListQuery({
    path: '/on-demand-templates',
    params: { programId },
    resources: [RESOURCES.templates],
    isPersisted: true,
  });
}

/** Data: each {@link import('./apiTypes').Person} that the user last worked with, latest first. */
export function getFeedbackContactsQuery() {
  return defineFullListQuery({
    path: '/feedback-contacts',
    resources: [RESOURCES.evaluations, RESOURCES.procedureLogs, RESOURCES.users],
    isPersisted: true,
  });
}

/** Data: the user's {@link import('./apiTypes').FeedbackRequest} items, newest first. */
export function getFeedbackRequestsQuery() {
  return definePagedQuery({
    path: '/feedback-requests',
    resources: [RESOURCES.evaluations],
    isPersisted: true,
  });
}

/** Data: the pooled {@link import('./apiTypes').TemplateResults} about the user. */
export function getAnonymousSummariesQuery() {
  // No change event announces a new batch, because its timing could identify an author.
  return definePagedQuery({ path: '/anonymous-summaries', resources: [] });
}

/**
 * @param {import('axios').AxiosInstance} apiClient
 * @param {import('./apiTypes').NewFeedbackRequest} request
 * @returns {Promise<import('./apiTypes').FeedbackRequest>}
 */
export function requestFeedback(apiClient, request) {
  return apiClient.post('/feedback-requests', request);
}
