import { useQuery } from '@tanstack/react-query';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Skeleton } from '../../../components/Skeleton';
import { commonStrings } from '../../../i18n/common';
import { dutyStrings } from '../../../i18n/dutyHours';
import { getDutySummaryQuery } from '../../../services/dutyHoursApi';
import { formatDate } from '../../../utils/dates';
import { roundHours } from '../../../utils/dutyHours';

function getBadgeProps(violationCount, isOutdated) {
  if (violationCount > 0) {
    const label = dutyStrings.formatViolationCount(violationCount);
    return { tone: 'danger', icon: 'warning', label };
  }

  return isOutdated
    ? { icon: 'sync-outline', label: dutyStrings.summaryOutdated }
    : { tone: 'success', icon: 'checkmark-circle', label: dutyStrings.withinLimits };
}

/**
 * The current window of `userId`, or of the signed-in user. `children` go under the average.
 * The server computes it, so pass `isOutdated` while changes are waiting to be sent.
 */
export function DutySummaryCard({ userId, isOutdated = false, children }) {
  const query = useQuery(getDutySummaryQuery(userId));
  const summary = query.data;
  if (query.isPending) return <Skeleton shape="cards" count={1} />;

  return (
    <Card gap="sm">
      {!summary && (
        <Banner
          tone="neutral"
          icon="stats-chart-outline"
          message={dutyStrings.summaryUnavailable}
          detail={commonStrings.retry}
          onPress={() => query.refetch()}
        />
      )}
      {summary && <WeeklyAverage summary={summary} isOutdated={isOutdated} />}
      {children}
      {summary && <FreeDays summary={summary} />}
    </Card>
  );
}

function WeeklyAverage({ summary: { weeklyAverage, violationCount, rules }, isOutdated }) {
  return (
    <>
      <Row wrap justify="space-between">
        <Column gap="none">
          <AppText variant="overline" color="textMuted">
            {dutyStrings.formatAverageTitle(rules.avgWeeks)}
          </AppText>
          <Row gap="xs" align="baseline" wrap>
            <AppText variant="statistic">{roundHours(weeklyAverage)}</AppText>
            <AppText variant="caption" color="textMuted">
              {dutyStrings.formatWeeklyLimit(rules.maxWeeklyAvg)}
            </AppText>
          </Row>
        </Column>
        <Badge {...getBadgeProps(violationCount, isOutdated)} />
      </Row>
      <ProgressBar
        value={weeklyAverage}
        max={rules.maxWeeklyAvg}
        label={dutyStrings.averageProgress}
        color={weeklyAverage > rules.maxWeeklyAvg ? 'danger' : 'success'}
      />
    </>
  );
}

function FreeDays({ summary: { freeDayCount, requiredFreeDayCount, windowStart, rules } }) {
  return (
    <Row gap="xs" wrap justify="space-between">
      <AppText variant="captionStrong">
        {dutyStrings.formatFreeDays(freeDayCount, formatDate(windowStart))}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {dutyStrings.formatRequiredFreeDays(requiredFreeDayCount, rules.avgWeeks)}
      </AppText>
    </Row>
  );
}
