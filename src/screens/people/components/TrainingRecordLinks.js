import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { peopleStrings } from '../../../i18n/people';

export function TrainingRecordLinks({ member }) {
  const params = { userId: member.id };

  return (
    <>
      <SectionHeader title={peopleStrings.training} />
      <RowGroup>
        <LinkRow
          tone="accent"
          icon="reader-outline"
          title={peopleStrings.summary}
          subtitle={peopleStrings.summaryHint}
          routeName={ROUTE_NAMES.traineeSummary}
          params={params}
        />
        <LinkRow
          tone="violet"
          icon="stats-chart-outline"
          title={peopleStrings.milestones}
          routeName={ROUTE_NAMES.milestones}
          params={params}
        />
        <LinkRow
          tone="success"
          icon="ribbon-outline"
          title={peopleStrings.competencyReport}
          routeName={ROUTE_NAMES.competencyReport}
          params={params}
        />
        <LinkRow
          tone="warning"
          icon="medkit-outline"
          title={peopleStrings.logs}
          routeName={ROUTE_NAMES.personLogs}
          params={{ ...params, displayName: member.displayName }}
        />
        <LinkRow
          tone="info"
          icon="time-outline"
          title={peopleStrings.dutyHours}
          routeName={ROUTE_NAMES.personHours}
          params={params}
        />
      </RowGroup>
    </>
  );
}
