import { Badge } from '../../../components/Badge';
import { LinkRow } from '../../../components/LinkRow';
import { TASK_TYPES } from '../../../constants/taskTypes';
import { useQueuedRecord } from '../../../hooks/useSyncedRecords';
import { commonStrings } from '../../../i18n/common';
import { taskStrings } from '../../../i18n/tasks';
import { mergeRecord } from '../../../sync/mergeRecords';
import { formatTaskSubtitle, formatTaskTitle, isTaskOverdue } from '../../../utils/tasks';

const FINISHED_STATUSES = ['submitted', 'declined'];

function getBadgeProps(task, queuedRecord) {
  const localRecord = mergeRecord(undefined, queuedRecord);
  const isDiscarded = queuedRecord && !localRecord;
  const status = localRecord?.status ?? task.evaluationStatus;

  if (localRecord?.syncFailure) return { label: taskStrings.notSent, tone: 'danger' };
  if (isDiscarded || FINISHED_STATUSES.includes(localRecord?.status))
    return { label: taskStrings.waitingToSend, tone: 'warning' };
  if (task.isWaiting) return { label: taskStrings.pending };
  if (status === 'returned') return { label: taskStrings.returned, tone: 'warning' };
  if (isTaskOverdue(task)) return { label: commonStrings.overdue, tone: 'danger' };
  return status === 'draft' ? { label: taskStrings.draft } : null;
}

export function TaskRow({ task }) {
  const { icon, tone, routeName } = TASK_TYPES[task.type];
  const badgeProps = getBadgeProps(task, useQueuedRecord(task.id));

  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title={formatTaskTitle(task)}
      subtitle={formatTaskSubtitle(task)}
      trailing={badgeProps && <Badge {...badgeProps} />}
      routeName={routeName}
      params={{ id: task.id }}
    />
  );
}
