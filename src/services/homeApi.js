import { defineQuery } from './queryDefinitions';
import { TASK_RESOURCES } from './tasksApi';
import { RESOURCES } from '../constants/resources';

/** Data: {@link import('./apiTypes').Home} */
export function getHomeQuery() {
  return defineQuery({
    path: '/home',
    resources: [
      ...TASK_RESOURCES,
      RESOURCES.messages,
      RESOURCES.scheduleEntries,
      RESOURCES.conferences,
      RESOURCES.attendance,
    ],
    isPersisted: true,
  });
}
