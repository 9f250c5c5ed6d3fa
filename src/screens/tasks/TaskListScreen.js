import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { TaskRow } from './components/TaskRow';
import { TaskTypeFilter } from './components/TaskTypeFilter';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LOG_TYPES } from '../../constants/logTypes';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSelection } from '../../hooks/useSelection';
import { useSession } from '../../hooks/useSession';
import { logReviewStrings } from '../../i18n/logs';
import { taskStrings } from '../../i18n/tasks';
import { getSupervisedPendingLogsQuery } from '../../services/logsApi';
import { getTasksQuery } from '../../services/tasksApi';
import { buildOptions } from '../../utils/collections';
import { DAYS_PER_WEEK, countDaysFromToday } from '../../utils/dates';
import { isTaskOverdue } from '../../utils/tasks';
import { PendingLogReview } from '../logs/components/PendingLogReview';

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

export function TaskListScreen({ navigation, route }) {
  const { isTrainee, isFaculty } = useSession();
  const [status, setStatus] = useState('open');
  const [type, setType] = useState(route.params?.type ?? null);
  const query = useInfiniteQuery(getTasksQuery({ type, status }));
  const pendingLogsQuery = useInfiniteQuery({
    ...getSupervisedPendingLogsQuery(),
    enabled: isFaculty,
  });
  const selection = useSelection(pendingLogsQuery.data);

  if (selection.isSelecting) {
    return (
      <PendingLogReview
        title={logReviewStrings.verifyTitle}
        query={pendingLogsQuery}
        selection={selection}
      />
    );
  }

  const showsLogTasks = status === 'open' && (!type || type in LOG_TYPES);
  const batchReviewLink = showsLogTasks && pendingLogsQuery.data?.length > 1 && (
    <RowGroup>
      <ListRow
        icon="checkmark-done-outline"
        tone="success"
        title={logReviewStrings.verifySeveral}
        subtitle={logReviewStrings.verifySeveralHint}
        onPress={selection.startSelecting}
      />
    </RowGroup>
  );
  const feedbackAction = {
    label: isTrainee ? taskStrings.requestFeedback : taskStrings.giveFeedback,
    onPress: () =>
      navigation.navigate(isTrainee ? ROUTE_NAMES.requestFeedback : ROUTE_NAMES.startFeedback),
  };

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
        header={batchReviewLink}
        renderItem={(task) => <TaskRow task={task} />}
        getSectionTitle={getSectionTitle}
        hasMinorSections
        empty={{ ...EMPTY_STATES[status], action: feedbackAction }}
        onClearFilter={type && (() => setType(null))}
      />
    </Screen>
  );
}
