import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { homeStrings } from '../../../i18n/home';

export function RecordLinks() {
  const { isTrainee } = useSession();

  return (
    <>
      <SectionHeader title={homeStrings.records} />
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          title={homeStrings.evaluations}
          subtitle={homeStrings.evaluationsHint}
          routeName={ROUTE_NAMES.evaluationHistory}
        />
        <LinkRow
          icon="checkbox-outline"
          title={homeStrings.attendance}
          subtitle={homeStrings.attendanceHint}
          routeName={ROUTE_NAMES.attendanceHistory}
        />
        <LinkRow
          icon="help-circle-outline"
          title={homeStrings.quizzes}
          subtitle={homeStrings.quizzesHint}
          routeName={ROUTE_NAMES.quizHistory}
        />
        {isTrainee && (
          <LinkRow
            icon="reader-outline"
            title={homeStrings.summary}
            subtitle={homeStrings.summaryHint}
            routeName={ROUTE_NAMES.traineeSummary}
          />
        )}
        {isTrainee && (
          <LinkRow
            icon="share-outline"
            title={homeStrings.exports}
            subtitle={homeStrings.exportsHint}
            routeName={ROUTE_NAMES.ownExports}
          />
        )}
      </RowGroup>
    </>
  );
}
