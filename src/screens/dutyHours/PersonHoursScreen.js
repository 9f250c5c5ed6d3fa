import { useInfiniteQuery } from '@tanstack/react-query';

import { DutySummaryCard } from './components/DutySummaryCard';
import { DutyWeekList } from './components/DutyWeekList';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { dutyStrings, hourVerificationStrings } from '../../i18n/dutyHours';
import { getDutyWeeksQuery } from '../../services/dutyHoursApi';
import { formatDate, getWeekStart } from '../../utils/dates';

export function PersonHoursScreen({ navigation, route }) {
  const { userId, until } = route.params;
  const query = useInfiniteQuery(getDutyWeeksQuery({ userId, until }));
  const person = usePeopleOptions().people.find(({ id }) => id === userId);
  // A deactivated person is not in the directory.
  const name = person?.displayName ?? query.data?.[0]?.userName;
  const hidesLaterWeeks = Boolean(until) && getWeekStart().isAfter(until);

  const header = hidesLaterWeeks ? (
    <Banner
      tone="info"
      icon="calendar-outline"
      message={hourVerificationStrings.formatUntil(formatDate(until))}
      detail={hourVerificationStrings.showLaterWeeks}
      onPress={() => navigation.setParams({ until: null })}
    />
  ) : (
    query.data?.length > 0 && <DutySummaryCard userId={userId} />
  );

  return (
    <Screen title={name ?? dutyStrings.entryTitle} eyebrow={name && dutyStrings.entryTitle}>
      <DutyWeekList
        query={query}
        header={header}
        empty={{
          icon: 'time-outline',
          title: hourVerificationStrings.personEmptyTitle,
          message: hourVerificationStrings.personEmptyMessage,
        }}
      />
    </Screen>
  );
}
