import { TaskListScreen } from './TaskListScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { TASK_TYPES } from '../../constants/taskTypes';
import { getThreadsQuery } from '../../services/messagesApi';
import { prefetchOpenTasks } from '../../services/tasksApi';

export const tasksFeature = {
  routes: [{ name: ROUTE_NAMES.tasks, component: TaskListScreen }],

  prefetchData({ queryClient }) {
    [null, ...Object.keys(TASK_TYPES)].forEach((type) => prefetchOpenTasks(queryClient, type));
    queryClient.prefetchInfiniteQuery(getThreadsQuery(true));
  },
};
