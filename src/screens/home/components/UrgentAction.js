import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ActionPanel } from '../../../components/ActionPanel';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { TASK_TYPES } from '../../../constants/taskTypes';
import { useSession } from '../../../hooks/useSession';
import { adminStrings } from '../../../i18n/admin';
import { commonStrings } from '../../../i18n/common';
import { homeStrings } from '../../../i18n/home';
import { taskStrings } from '../../../i18n/tasks';
import { getAdminOverviewQuery } from '../../../services/tasksApi';
import { formatTaskSubtitle, isTaskOverdue } from '../../../utils/tasks';
import { SetupPanel } from '../../admin/components/SetupPanel';
import { findOpenCheckIn } from '../../conferences/checkInWindow';
import { CheckInPanel } from '../../conferences/components/CheckInPanel';
import { useHomeSchedule } from '../../schedules/hooks/useHomeSchedule';
import { useNextTask } from '../hooks/useNextTask';

/** Shows the one most urgent action for the user's roles. */
export function UrgentAction({ home }) {
  const { isAdmin } = useSession();
  const overviewQuery = useQuery({ ...getAdminOverviewQuery(), enabled: isAdmin });
  const { openViolationCount, inboxCount, otherMemberCount, formCount } =
    (isAdmin && overviewQuery.data) || {};
  const nextTask = useNextTask(home);
  const { entries, now } = useHomeSchedule(home);
  const openCheckIn = findOpenCheckIn(entries, now);

  if (openCheckIn) return <CheckInPanel entry={openCheckIn} now={now} />;
  if (nextTask && isTaskOverdue(nextTask))
    return <TaskPanel task={nextTask} eyebrow={commonStrings.overdue} />;
  if (openViolationCount > 0) {
    return (
      <ReviewPanel
        title={adminStrings.formatViolationCount(openViolationCount)}
        subtitle={homeStrings.violationsHint}
        routeName={ROUTE_NAMES.violations}
      />
    );
  }
  if (inboxCount > 0) {
    return (
      <ReviewPanel
        title={adminStrings.formatInboxCount(inboxCount)}
        subtitle={homeStrings.inboxHint}
        routeName={ROUTE_NAMES.directorInbox}
      />
    );
  }
  if (nextTask) return <TaskPanel task={nextTask} eyebrow={homeStrings.upNext} />;
  if (otherMemberCount === 0 || formCount === 0) return <SetupPanel />;

  return (
    <ActionPanel
      eyebrow={homeStrings.allDoneEyebrow}
      title={homeStrings.allDoneTitle}
      subtitle={homeStrings.allDoneHint}
    />
  );
}

function TaskPanel({ task, eyebrow }) {
  const navigation = useNavigation();
  const openTask = () => navigation.navigate(TASK_TYPES[task.type].routeName, { id: task.id });
  const isStarted = ['draft', 'returned'].includes(task.evaluationStatus);
  const label = isStarted ? taskStrings.continueDraft : taskStrings.actions[task.type];

  return (
    <ActionPanel
      eyebrow={eyebrow}
      title={task.title}
      subtitle={formatTaskSubtitle(task)}
      action={{ label, onPress: openTask }}
    />
  );
}

function ReviewPanel({ title, subtitle, routeName }) {
  const navigation = useNavigation();

  return (
    <ActionPanel
      eyebrow={homeStrings.needsReview}
      title={title}
      subtitle={subtitle}
      action={{ label: commonStrings.review, onPress: () => navigation.navigate(routeName) }}
    />
  );
}
