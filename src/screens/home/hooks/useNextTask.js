import { useInfiniteQuery } from '@tanstack/react-query';

import { RESOURCES } from '../../../constants/resources';
import { useQueuedRecords } from '../../../hooks/useSyncedRecords';
import { getTasksQuery } from '../../../services/tasksApi';
import { isFinishedLocally } from '../../tasks/queuedTasks';

/** Returns the open task that is due first, skipping those whose completion is waiting to be sent. */
export function useNextTask(home) {
  const finishedRecords = useQueuedRecords(RESOURCES.evaluations).filter(isFinishedLocally);
  const isFinished = (task) => finishedRecords.some((record) => record.id === task?.id);
  const openTasks = useInfiniteQuery({ ...getTasksQuery(), enabled: false }).data;

  return isFinished(home.nextTask) ? openTasks?.find((task) => !isFinished(task)) : home.nextTask;
}
