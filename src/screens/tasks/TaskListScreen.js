import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { MessageTaskList } from './components/MessageTaskList';
import { TaskList } from './components/TaskList';
import { TaskTypeFilter } from './components/TaskTypeFilter';
import { useEmptyTaskState } from './hooks/useEmptyTaskState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LOG_TYPES } from '../../constants/logTypes';
import { useSelection } from '../../hooks/useSelection';
import { useSession } from '../../hooks/useSession';
import { logReviewStrings } from '../../i18n/logs';
import { taskStrings } from '../../i18n/tasks';
import { getSupervisedPendingLogsQuery } from '../../services/logsApi';
import { buildOptions } from '../../utils/collections';
import { PendingLogReview } from '../logs/components/PendingLogReview';

const STATUS_OPTIONS = buildOptions(taskStrings.statuses);

export function TaskListScreen({ route }) {
  const { isFaculty } = useSession();
  const [status, setStatus] = useState('open');
  const [type, setType] = useState(route.params?.type ?? null);
  const emptyState = useEmptyTaskState({ type, status, onClearFilter: () => setType(null) });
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
      {type === 'message' ? (
        <MessageTaskList status={status} empty={emptyState} />
      ) : (
        <TaskList type={type} status={status} header={batchReviewLink} empty={emptyState} />
      )}
    </Screen>
  );
}
