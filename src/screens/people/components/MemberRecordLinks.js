import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { USER_ROLES } from '../../../constants/roles';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { peopleStrings } from '../../../i18n/people';
import { holdsRole } from '../../../utils/people';

export function MemberRecordLinks({ member }) {
  // Graduates who stay on as faculty no longer hold the trainee role, and still have records.
  const hasTrainingRecords = holdsRole(member, USER_ROLES.trainee) || Boolean(member.graduatedAt);
  const params = { userId: member.id };

  return (
    <>
      <SectionHeader title={peopleStrings.records} />
      <RowGroup>
        {hasTrainingRecords && (
          <LinkRow
            tone="accent"
            icon="reader-outline"
            title={peopleStrings.summary}
            subtitle={peopleStrings.summaryHint}
            routeName={ROUTE_NAMES.traineeSummary}
            params={params}
          />
        )}
        {hasTrainingRecords && (
          <LinkRow
            tone="violet"
            icon="stats-chart-outline"
            title={peopleStrings.milestones}
            routeName={ROUTE_NAMES.milestones}
            params={params}
          />
        )}
        {hasTrainingRecords && (
          <LinkRow
            tone="success"
            icon="ribbon-outline"
            title={peopleStrings.competencyReport}
            routeName={ROUTE_NAMES.competencyReport}
            params={params}
          />
        )}
        {hasTrainingRecords && (
          <LinkRow
            tone="info"
            icon="medkit-outline"
            title={peopleStrings.logs}
            routeName={ROUTE_NAMES.personLogs}
            params={{ ...params, displayName: member.displayName }}
          />
        )}
        <LinkRow
          tone="warning"
          icon="folder-open-outline"
          title={peopleStrings.portfolio}
          routeName={ROUTE_NAMES.portfolio}
          params={params}
        />
      </RowGroup>
    </>
  );
}
