import { useState } from 'react';

import { CompetencyChart } from './components/CompetencyChart';
import { LevelRow } from './components/LevelRow';
import { SelfAssessmentButton } from './components/SelfAssessmentButton';
import { useMilestoneReport } from './hooks/useMilestoneReport';
import {
  describeRatingCounts,
  findDefaultPeriod,
  formatPeriod,
  listPeriodRows,
} from './milestoneFigures';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSession } from '../../hooks/useSession';
import { milestoneStrings } from '../../i18n/milestones';
import { formatRoles, formatShortName } from '../../utils/people';
import { joinDetails } from '../../utils/text';

const ESTIMATED_HEADER_HEIGHT = 370;

export function MilestonesScreen({ navigation, route }) {
  const { user, isAdmin, isTrainee } = useSession();
  const userId = route.params?.userId ?? user.id;
  const { query, report, isOwnReport, selfLabel } = useMilestoneReport(userId);
  const [chosenStartDate, setChosenStartDate] = useState(null);
  if (!report) return <QueryFallbackScreen title={milestoneStrings.title} query={query} />;

  const { subject, periods, unfinishedSelfAssessmentId } = report;
  const period =
    periods.find(({ startDate }) => startDate === chosenStartDate) ?? findDefaultPeriod(periods);
  const periodOptions = periods.map(({ startDate }) => ({
    value: startDate,
    label: formatPeriod(startDate),
  }));
  const hasSubcompetencies = report.subcompetencies.length > 0;

  return (
    <Screen
      title={milestoneStrings.title}
      eyebrow={!isOwnReport && joinDetails(subject.displayName, formatRoles(subject))}
      toolbar={
        hasSubcompetencies && (
          <ChipGroup
            isFilter
            options={periodOptions}
            value={period.startDate}
            onChange={setChosenStartDate}
          />
        )
      }
      footer={
        hasSubcompetencies &&
        isOwnReport &&
        isTrainee && <SelfAssessmentButton unfinishedId={unfinishedSelfAssessmentId} />
      }
    >
      <QueryList
        query={query}
        items={listPeriodRows(report, period)}
        getSectionTitle={(row) => milestoneStrings.formatCompetency(row.competency)}
        header={
          hasSubcompetencies && (
            <PeriodOverview period={period} subject={subject} selfLabel={selfLabel} />
          )
        }
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        renderItem={({ id, title, rating }) => (
          <LevelRow
            title={title}
            subtitle={describeRatingCounts(rating)}
            levels={rating}
            selfLabel={selfLabel}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES.milestoneTrend, { userId, subcompetencyId: id })
            }
          />
        )}
        ListFooterComponent={
          period.selfAssessmentId && (
            <Button
              variant="text"
              label={milestoneStrings.openSelfAssessment}
              onPress={() =>
                navigation.navigate(ROUTE_NAMES.evaluation, { id: period.selfAssessmentId })
              }
            />
          )
        }
        empty={{
          icon: 'stats-chart-outline',
          title: milestoneStrings.emptyTitle,
          message: milestoneStrings.emptyMessage,
          action: isAdmin && {
            label: milestoneStrings.addSubcompetencies,
            onPress: () => navigation.navigate(ROUTE_NAMES.subcompetencies),
          },
        }}
      />
    </Screen>
  );
}

function PeriodOverview({ period, subject, selfLabel }) {
  return (
    <>
      {period.hasAnonymousRatings && (
        <Notice
          tone="violet"
          icon="eye-off-outline"
          title={milestoneStrings.anonymousTitle}
          message={milestoneStrings.formatAnonymousMessage(formatShortName(subject.displayName))}
        />
      )}
      <CompetencyChart competencies={period.competencies} selfLabel={selfLabel} />
    </>
  );
}
