import { definePagedQuery, defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('axios').AxiosInstance} ApiClient */
/** @typedef {import('./apiTypes').QuizAttempt} QuizAttempt */
/** @typedef {import('./apiTypes').QuizAttemptSummary} QuizAttemptSummary */

const resources = [RESOURCES.quizzes];
const resultResources = [RESOURCES.quizzes, RESOURCES.templates];

/**
 * Data: {@link QuizAttempt}
 *
 * @param {string} id
 */
export function getQuizAttemptQuery(id) {
  return defineQuery({ path: `/quiz-attempts/${id}`, resources, isPersisted: true });
}

/** Data: the user's {@link QuizAttemptSummary} items, unsubmitted ones first. */
export function getOwnQuizAttemptsQuery() {
  return definePagedQuery({ path: '/quiz-attempts', resources, isPersisted: true });
}

/**
 * Data: the program's {@link QuizAttemptSummary} items, by learner name.
 *
 * @param {{ templateId?: string, userId?: string, isSubmitted?: boolean }} filter
 */
export function getProgramQuizAttemptsQuery(filter) {
  return definePagedQuery({ path: '/admin/quiz-attempts', params: filter, resources });
}

/** Data: {@link import('./apiTypes').QuizTotals} items. */
export function getQuizTotalsQuery() {
  return definePagedQuery({ path: '/admin/quiz-results', resources: resultResources });
}

/**
 * Data: {@link import('./apiTypes').QuizResults}
 *
 * @param {string} templateId
 */
export function getQuizResultsQuery(templateId) {
  return defineQuery({ path: `/admin/quiz-results/${templateId}`, resources: resultResources });
}

/**
 * Sending the same answers again returns the same result.
 *
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').SubmitQuizRequest & { id: string }} submission
 * @returns {Promise<QuizAttempt>}
 */
export function submitQuizAttempt(apiClient, { id, answers }) {
  return apiClient.post(`/quiz-attempts/${id}/submit`, { answers });
}

/**
 * @param {ApiClient} apiClient
 * @param {import('./apiTypes').AssignQuizRequest} request
 * @returns {Promise<{ items: QuizAttemptSummary[] }>}
 */
export function assignQuiz(apiClient, request) {
  return apiClient.post('/admin/quiz-attempts', request);
}

/**
 * @param {ApiClient} apiClient
 * @param {string} id Of an unsubmitted attempt.
 */
export function deleteQuizAttempt(apiClient, id) {
  return apiClient.delete(`/admin/quiz-attempts/${id}`);
}
