import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { TaskRow } from './components/TaskRow';
import { TaskTypeFilter } from './components/TaskTypeFilter';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { taskStrings } from '../../i18n/tasks';
import { getTasksQuery } from '../../services/tasksApi';
import { buildOptions } from '../../utils/collections';
import { DAYS_PER_WEEK, countDaysFromToday } from '../../utils/dates';
import { isTaskOverdue } from '../../utils/tasks';

const STATUS_OPTIONS = buildOptions(taskStrings.statuses);

const EMPTY_STATES = {
  open: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: taskStrings.emptyTitle,
    message: taskStrings.emptyMessage,
  },
  completed: {
    icon: 'time-outline',
    title: taskStrings.noCompletedTitle,
    message: taskStrings.noCompletedMessage,
  },
};

function getSectionTitle(task) {
  const { sections } = taskStrings;
  if (task.completedAt) return null;
  if (task.isWaiting) return sections.waiting;
  if (isTaskOverdue(task)) return sections.overdue;
  return countDaysFromToday(task.dueAt) <= DAYS_PER_WEEK ? sections.thisWeek : sections.later;
}

function moveWaitingTasksLast(tasks) {
  return (
    tasks && [...tasks].sort((first, second) => Number(first.isWaiting) - Number(second.isWaiting))
  );
}

export function TaskListScreen({ route }) {
  const [status, setStatus] = useState('open');
  const [type, setType] = useState(route.params?.type ?? null);
  const query = useInfiniteQuery(getTasksQuery({ type, status }));

  return (
    <Screen
      title={taskStrings.title}
      toolbar={
        <>
          <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          <TaskTypeFilter value={type} onChange={setType} showsCounts={status === 'open'} />
        </>
      }
    >
      <QueryList
        query={query}
        items={moveWaitingTasksLast(query.data)}
        renderItem={(task) => <TaskRow task={task} />}
        getSectionTitle={getSectionTitle}
        hasMinorSections
        empty={EMPTY_STATES[status]}
        onClearFilter={type && (() => setType(null))}
      />
    </Screen>
  );
}
