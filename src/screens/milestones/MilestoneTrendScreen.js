import { LevelRow } from './components/LevelRow';
import { TrendChart } from './components/TrendChart';
import { useMilestoneReport } from './hooks/useMilestoneReport';
import { describeRatingCounts, formatPeriod, listTrendPoints } from './milestoneFigures';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { LevelDescriptionList } from '../../components/questions/LevelDescriptionList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { milestoneStrings } from '../../i18n/milestones';
import { joinDetails } from '../../utils/text';

export function MilestoneTrendScreen({ route }) {
  const { userId, subcompetencyId } = route.params;
  const { query, report, isOwnReport, selfLabel } = useMilestoneReport(userId);
  const subcompetency = report?.subcompetencies.find(({ id }) => id === subcompetencyId);

  function renderTrend() {
    if (subcompetency)
      return <Trend report={report} subcompetency={subcompetency} selfLabel={selfLabel} />;
    return (
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={milestoneStrings.unavailableTitle}
        message={milestoneStrings.unavailableMessage}
      />
    );
  }

  return (
    <Screen
      title={subcompetency?.title ?? milestoneStrings.trend}
      eyebrow={joinDetails(
        subcompetency?.code,
        isOwnReport ? subcompetency?.competency : report?.subject.displayName,
      )}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{renderTrend}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function Trend({ report, subcompetency: { id, levelDescriptions }, selfLabel }) {
  const points = listTrendPoints(report, id);

  return (
    <>
      <TrendChart points={points} selfLabel={selfLabel} />
      <SectionHeader title={milestoneStrings.byPeriod} />
      <RowGroup>
        {[...points].reverse().map((point) => (
          <LevelRow
            key={point.startDate}
            title={formatPeriod(point.startDate)}
            subtitle={describeRatingCounts(point)}
            levels={point}
            selfLabel={selfLabel}
          />
        ))}
      </RowGroup>
      {levelDescriptions.length > 0 && (
        <>
          <SectionHeader title={milestoneStrings.levels} />
          <Card>
            <LevelDescriptionList descriptions={levelDescriptions} />
          </Card>
        </>
      )}
    </>
  );
}
