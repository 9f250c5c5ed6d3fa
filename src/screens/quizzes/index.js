import { noop } from '@tanstack/react-query';

import { AssignQuizScreen } from './AssignQuizScreen';
import { ensureDraftLoaded, getDraftStorageKey } from './quizDraft';
import { QuizHistoryScreen } from './QuizHistoryScreen';
import { QuizResultDetailScreen } from './QuizResultDetailScreen';
import { QuizResultsScreen } from './QuizResultsScreen';
import { QuizScreen } from './QuizScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getQuizAttemptQuery } from '../../services/quizzesApi';
import { prefetchOpenTasks } from '../../services/tasksApi';

const requiredRole = USER_ROLES.admin;

export const quizzesFeature = {
  routes: [
    { name: ROUTE_NAMES.quiz, component: QuizScreen },
    { name: ROUTE_NAMES.quizHistory, component: QuizHistoryScreen },
    { name: ROUTE_NAMES.quizResults, component: QuizResultsScreen, requiredRole },
    { name: ROUTE_NAMES.quizResultDetail, component: QuizResultDetailScreen, requiredRole },
    { name: ROUTE_NAMES.assignQuiz, component: AssignQuizScreen, requiredRole },
  ],

  async prefetchData({ adapters, queryClient }, user) {
    for (const task of await prefetchOpenTasks(queryClient, 'quiz')) {
      // An unsubmitted attempt never changes, so a cached one is current.
      const query = getQuizAttemptQuery(task.id);
      if (!queryClient.getQueryData(query.queryKey)) queryClient.prefetchQuery(query);
      ensureDraftLoaded({ adapters, queryClient }, getDraftStorageKey(user.id, task.id)).catch(
        noop,
      );
    }
  },
};
