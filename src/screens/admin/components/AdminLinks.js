import dayjs from 'dayjs';

import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { adminStrings } from '../../../i18n/admin';
import { formatDate } from '../../../utils/dates';

export function DailyLinks({ overview }) {
  return (
    <RowGroup>
      <LinkRow
        tone="accent"
        icon="send-outline"
        title={adminStrings.assignEvaluations}
        subtitle={adminStrings.assignEvaluationsHint}
        routeName={ROUTE_NAMES.assignEvaluations}
      />
      <LinkRow
        tone="accent"
        icon="hourglass-outline"
        title={adminStrings.outstanding}
        subtitle={adminStrings.formatOutstanding(overview.outstandingCount, overview.overdueCount)}
        routeName={ROUTE_NAMES.outstandingEvaluations}
      />
      <LinkRow
        tone="accent"
        icon="checkbox-outline"
        title={adminStrings.attendance}
        subtitle={adminStrings.attendanceHint}
        routeName={ROUTE_NAMES.programAttendance}
      />
      <LinkRow
        tone="accent"
        icon="medkit-outline"
        title={adminStrings.pendingLogs}
        subtitle={adminStrings.formatPendingLogs(overview.pendingLogCount)}
        routeName={ROUTE_NAMES.pendingLogs}
      />
      <LinkRow
        tone="accent"
        icon="chatbubbles-outline"
        title={adminStrings.sendMessage}
        subtitle={adminStrings.sendMessageHint}
        routeName={ROUTE_NAMES.composeMessage}
      />
    </RowGroup>
  );
}

function describeScheduleEnd(scheduleEnd) {
  if (!scheduleEnd) return adminStrings.noSchedule;
  // An entry that ends at midnight covers the day before.
  return adminStrings.formatScheduleEnd(formatDate(dayjs(scheduleEnd).subtract(1, 'minute')));
}

export function ProgramLinks({ overview }) {
  return (
    <>
      <SectionHeader title={adminStrings.program} />
      <RowGroup>
        <LinkRow
          icon="people-outline"
          title={adminStrings.people}
          subtitle={adminStrings.formatPeople(overview.traineeCount, overview.facultyCount)}
          routeName={ROUTE_NAMES.people}
        />
        <LinkRow
          icon="stats-chart-outline"
          title={adminStrings.milestones}
          subtitle={adminStrings.milestonesHint}
          routeName={ROUTE_NAMES.traineeMilestones}
        />
        <LinkRow
          icon="documents-outline"
          title={adminStrings.templates}
          subtitle={adminStrings.formatTemplates(overview.formCount, overview.quizCount)}
          routeName={ROUTE_NAMES.templates}
        />
        <LinkRow
          icon="easel-outline"
          title={adminStrings.conferences}
          subtitle={adminStrings.formatConferences(overview.upcomingConferenceCount)}
          routeName={ROUTE_NAMES.programConferences}
        />
        <LinkRow
          icon="calendar-outline"
          title={adminStrings.schedules}
          subtitle={describeScheduleEnd(overview.scheduleEnd)}
          routeName={ROUTE_NAMES.programSchedule}
        />
        <LinkRow
          icon="book-outline"
          title={adminStrings.learning}
          subtitle={adminStrings.formatOpenCount(overview.openLearningCount)}
          routeName={ROUTE_NAMES.learningMaterials}
        />
        <LinkRow
          icon="help-circle-outline"
          title={adminStrings.quizResults}
          subtitle={adminStrings.quizResultsHint}
          routeName={ROUTE_NAMES.quizResults}
        />
      </RowGroup>
    </>
  );
}

export function DataLinks() {
  return (
    <>
      <SectionHeader title={adminStrings.data} />
      <RowGroup>
        <LinkRow
          icon="cloud-upload-outline"
          title={adminStrings.imports}
          subtitle={adminStrings.importsHint}
          routeName={ROUTE_NAMES.imports}
        />
        <LinkRow
          icon="share-outline"
          title={adminStrings.exports}
          subtitle={adminStrings.exportsHint}
          routeName={ROUTE_NAMES.programExports}
        />
        <LinkRow
          icon="options-outline"
          title={adminStrings.programSettings}
          subtitle={adminStrings.programSettingsHint}
          routeName={ROUTE_NAMES.programSettings}
        />
      </RowGroup>
    </>
  );
}
