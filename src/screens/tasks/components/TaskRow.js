import { Badge } from '../../../components/Badge';
import { LinkRow } from '../../../components/LinkRow';
import { TASK_TYPES } from '../../../constants/taskTypes';
import { useQueuedRecord } from '../../../hooks/useSyncedRecords';
import { commonStrings } from '../../../i18n/common';
import { taskStrings } from '../../../i18n/tasks';
import { getFailure } from '../../../sync/queueRules';
import { formatTaskSubtitle, formatTaskTitle, isTaskOverdue } from '../../../utils/tasks';
import { getQueuedStatus, isFinishedLocally } from '../queuedTasks';

function getBadgeProps(task, queuedRecord) {
  const status = getQueuedStatus(queuedRecord) ?? task.evaluationStatus;

  if (getFailure(queuedRecord)) return { label: taskStrings.notSent, tone: 'danger' };
  if (isFinishedLocally(queuedRecord)) return { label: taskStrings.waitingToSend, tone: 'warning' };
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
