import { AssignQuizScreen } from './AssignQuizScreen';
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

  async prefetchData({ queryClient }) {
    for (const task of await prefetchOpenTasks(queryClient, 'quiz')) {
      // An unsubmitted attempt never changes, so a cached one is current.
      const query = getQuizAttemptQuery(task.id);
      if (!queryClient.getQueryData(query.queryKey)) queryClient.prefetchQuery(query);
    }
  },
};
