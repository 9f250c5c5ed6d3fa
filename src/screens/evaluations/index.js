import { EvaluationHistoryScreen } from './EvaluationHistoryScreen';
import { EvaluationScreen } from './EvaluationScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getEvaluationQuery } from '../../services/evaluationsApi';
import { prefetchOpenTasks } from '../../services/tasksApi';

async function prefetchOpenEvaluations(queryClient, taskType) {
  for (const task of await prefetchOpenTasks(queryClient, taskType)) {
    const query = getEvaluationQuery(task.id);
    const cached = queryClient.getQueryData(query.queryKey);
    const isCurrent = cached?.revision === task.revision && cached.status === task.evaluationStatus;
    if (!isCurrent) queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }
}

export const evaluationsFeature = {
  routes: [
    { name: ROUTE_NAMES.evaluation, component: EvaluationScreen },
    { name: ROUTE_NAMES.evaluationHistory, component: EvaluationHistoryScreen },
  ],

  prefetchData({ queryClient }) {
    prefetchOpenEvaluations(queryClient, 'evaluation');
    prefetchOpenEvaluations(queryClient, 'signature');
  },
};
