import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { TASK_TYPES } from '../../../constants/taskTypes';
import { useQueuedRecord } from '../../../hooks/useSyncedRecords';
import { commonStrings } from '../../../i18n/common';
import { taskStrings } from '../../../i18n/tasks';
import { getFailure } from '../../../sync/queueRules';
import { formatTaskSubtitle, formatTaskTitle, isTaskOverdue } from '../../../utils/tasks';
import { getQueuedStatus, isFinishedLocally } from '../queuedTasks';

function listBadgeProps(task, queuedRecord) {
  if (getFailure(queuedRecord)) return [{ label: taskStrings.notSent, tone: 'danger' }];
  if (isFinishedLocally(queuedRecord))
    return [{ label: taskStrings.waitingToSend, tone: 'warning' }];

  const status = getQueuedStatus(queuedRecord) ?? task.evaluationStatus;
  return [
    isTaskOverdue(task) && { label: commonStrings.overdue, tone: 'danger' },
    status === 'returned' && { label: taskStrings.returned, tone: 'warning' },
    status === 'draft' && { label: taskStrings.draft },
  ].filter(Boolean);
}

export function TaskRow({ task }) {
  const { icon, tone, routeName } = TASK_TYPES[task.type];
  const badges = listBadgeProps(task, useQueuedRecord(task.id)).map((badgeProps) => (
    <Badge key={badgeProps.label} {...badgeProps} />
  ));

  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title={formatTaskTitle(task)}
      subtitle={formatTaskSubtitle(task)}
      trailing={
        badges.length > 0 && (
          <Column gap="xs" align="flex-end">
            {badges}
          </Column>
        )
      }
      routeName={routeName}
      params={{ id: task.id }}
    />
  );
}
