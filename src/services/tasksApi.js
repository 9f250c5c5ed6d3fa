import { definePagedQuery, defineQuery, flattenPages } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

const RESOURCES_BY_TASK_TYPE = {
  evaluation: RESOURCES.evaluations,
  signature: RESOURCES.evaluations,
  quiz: RESOURCES.quizzes,
  learning: RESOURCES.learningAssignments,
  procedure: RESOURCES.procedureLogs,
  patient_log: RESOURCES.patientLogs,
};

export const TASK_RESOURCES = Object.values(RESOURCES_BY_TASK_TYPE);

/**
 * Data: {@link import('./apiTypes').Task} items.
 *
 * @param {{ type?: import('./apiTypes').TaskType | null, status?: 'open' | 'completed' }} [filter]
 */
export function getTasksQuery({ type, status = 'open' } = {}) {
  return definePagedQuery({
    path: '/tasks',
    params: { type, status },
    resources: type ? [RESOURCES_BY_TASK_TYPE[type]] : TASK_RESOURCES,
    isPersisted: true,
  });
}

/**
 * Caches the first page of open tasks of `type`, so that their records can be prefetched.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {import('./apiTypes').TaskType | null} type
 * @returns {Promise<import('./apiTypes').Task[]>}
 */
export async function prefetchOpenTasks(queryClient, type) {
  const query = getTasksQuery({ type });
  await queryClient.prefetchInfiniteQuery(query);
  const data = queryClient.getQueryData(query.queryKey);
  return data ? flattenPages(data) : [];
}

/** Data: {@link import('./apiTypes').AdminOverview} */
export function getAdminOverviewQuery() {
  return defineQuery({
    path: '/admin/overview',
    resources: Object.values(RESOURCES),
    isPersisted: true,
  });
}
