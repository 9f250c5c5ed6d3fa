import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { DateTile } from './components/DateTile';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { RefetchErrorBanner, hasRefetchError } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { cmeStrings } from '../../i18n/conferences';
import { getCmeCreditsQuery, getCmeTotalsQuery } from '../../services/attendanceApi';
import { joinDetails } from '../../utils/text';

function getEarnedHours(totals, year) {
  return totals.find((total) => total.year === year)?.earnedHours ?? 0;
}

function renderCredit({ evaluationId, title, topic, date, creditHours, isEarned }) {
  const tone = isEarned ? 'success' : 'warning';
  const credit = cmeStrings.formatCredit(creditHours);

  return (
    <LinkRow
      leading={<DateTile date={date} tone={tone} />}
      title={title}
      subtitle={topic}
      routeName={ROUTE_NAMES.evaluation}
      params={{ id: evaluationId }}
    >
      <AppText variant="captionStrong" color={tone}>
        {joinDetails(credit, isEarned ? cmeStrings.earned : cmeStrings.pending)}
      </AppText>
    </LinkRow>
  );
}

export function CmeHistoryScreen({ route }) {
  const { userId, userName } = route.params ?? {};
  const creditsQuery = useInfiniteQuery(getCmeCreditsQuery(userId));
  const totalsQuery = useQuery(getCmeTotalsQuery(userId));
  const totals = totalsQuery.data?.items;
  const refetchQueries = () => Promise.all([creditsQuery.refetch(), totalsQuery.refetch()]);

  function formatYearTitle(credit) {
    const year = dayjs(credit.date).year();
    return joinDetails(year, totals && cmeStrings.formatEarned(getEarnedHours(totals, year)));
  }

  const header = (
    <>
      {hasRefetchError(totalsQuery) && !creditsQuery.isError && (
        <RefetchErrorBanner query={totalsQuery} />
      )}
      {totals && <CurrentYearCard totals={totals} />}
    </>
  );

  return (
    <Screen eyebrow={userName} title={cmeStrings.title}>
      <QueryList
        query={{ ...creditsQuery, refetch: refetchQueries }}
        header={creditsQuery.data?.length > 0 && header}
        getKey={(credit) => credit.conferenceId}
        getSectionTitle={formatYearTitle}
        renderItem={renderCredit}
        empty={{
          icon: 'school-outline',
          title: cmeStrings.emptyTitle,
          message: cmeStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}

function CurrentYearCard({ totals }) {
  const year = dayjs().year();
  const earnedHours = getEarnedHours(totals, year);
  const pendingHours = totals.reduce((sum, total) => sum + total.pendingHours, 0);

  return (
    <Card gap="xs">
      <AppText variant="overline" color="textMuted">
        {cmeStrings.formatEarnedIn(year)}
      </AppText>
      <Row justify="space-between" wrap>
        <Row gap="xs" align="baseline">
          <AppText variant="statistic">{cmeStrings.formatHours(earnedHours)}</AppText>
          <AppText color="textMuted">{cmeStrings.getCreditNoun(earnedHours)}</AppText>
        </Row>
        {pendingHours > 0 && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={cmeStrings.formatPending(pendingHours)}
          />
        )}
      </Row>
    </Card>
  );
}
