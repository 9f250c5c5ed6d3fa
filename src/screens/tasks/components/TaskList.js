import { useInfiniteQuery } from '@tanstack/react-query';

import { TaskRow } from './TaskRow';
import { QueryList } from '../../../components/QueryList';
import { taskStrings } from '../../../i18n/tasks';
import { getTasksQuery } from '../../../services/tasksApi';
import { moveMatchesLast } from '../../../utils/collections';
import { DAYS_PER_WEEK, countDaysFromToday, formatMonth } from '../../../utils/dates';
import { isTaskOverdue } from '../../../utils/tasks';

function getSectionTitle(task) {
  const { sections } = taskStrings;
  if (task.completedAt) return formatMonth(task.completedAt);
  if (task.isWaiting) return sections.waiting;
  if (isTaskOverdue(task)) return sections.overdue;
  return countDaysFromToday(task.dueAt) <= DAYS_PER_WEEK ? sections.thisWeek : sections.later;
}

function renderTask(task) {
  return <TaskRow task={task} />;
}

/** The user's tasks of `type` and `status`. The other props go to `QueryList`. */
export function TaskList({ type, status, ...listProps }) {
  const query = useInfiniteQuery(getTasksQuery({ type, status }));

  return (
    <QueryList
      query={query}
      items={query.data && moveMatchesLast(query.data, (task) => task.isWaiting)}
      renderItem={renderTask}
      getSectionTitle={getSectionTitle}
      hasMinorSections
      {...listProps}
    />
  );
}
