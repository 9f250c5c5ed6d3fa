import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Agenda } from './components/Agenda';
import { WeekStrip } from './components/WeekStrip';
import { useSelectedDate } from './hooks/useSelectedDate';
import { LinkRow } from '../../components/LinkRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useIsCompact } from '../../hooks/useIsCompact';
import { commonStrings } from '../../i18n/common';
import { calendarFeedStrings, scheduleStrings } from '../../i18n/schedules';
import { getScheduleQuery } from '../../services/schedulesApi';
import { buildOptions } from '../../utils/collections';
import { formatMonth, listWeekDates } from '../../utils/dates';
import { ScannerLinkRow } from '../conferences/components/ScannerLinkRow';

const VIEW_OPTIONS = buildOptions(scheduleStrings.views);

export function SchedulesScreen() {
  const isCompact = useIsCompact();
  const [view, setView] = useState('week');
  const { now, today, selectedDate, selectDate } = useSelectedDate();
  const query = useQuery(getScheduleQuery(selectedDate));

  // The week list starts at the selected day, so that today comes first.
  const weekDates = listWeekDates(selectedDate);
  const dates = view === 'week' ? weekDates.filter((date) => date >= selectedDate) : [selectedDate];
  const hidesEarlierDays = view === 'week' && selectedDate !== weekDates[0];
  const wholeWeekAction = {
    label: scheduleStrings.wholeWeek,
    onPress: () => selectDate(weekDates[0]),
  };

  const viewControl = (
    <SegmentedControl
      options={VIEW_OPTIONS}
      value={view}
      onChange={setView}
      style={!isCompact && styles.headerControl}
    />
  );

  return (
    <Screen
      isTab
      eyebrow={formatMonth(selectedDate)}
      title={commonStrings.tabs.schedules}
      headerRight={!isCompact && viewControl}
    >
      <ScrollBody onRefresh={query.refetch}>
        {isCompact && viewControl}
        <WeekStrip
          selectedDate={selectedDate}
          today={today}
          entries={query.data}
          onChange={selectDate}
        />
        <QueryView query={query}>
          {(entries) => (
            <Agenda
              entries={entries}
              dates={dates}
              now={now}
              action={hidesEarlierDays && wholeWeekAction}
            />
          )}
        </QueryView>
        <SectionHeader isMinor title={scheduleStrings.more} />
        <RowGroup>
          <ScannerLinkRow />
          <LinkRow
            tone="info"
            icon="calendar-outline"
            title={calendarFeedStrings.link}
            subtitle={calendarFeedStrings.linkHint}
            routeName={ROUTE_NAMES.calendarFeed}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ headerControl: { width: 140 } });
