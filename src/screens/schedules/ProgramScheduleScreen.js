import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';

import { WeekStrip } from './components/WeekStrip';
import { KIND_OPTIONS } from './entryForm';
import { useSelectedDate } from './hooks/useSelectedDate';
import { filterByDate, isRotation } from './scheduleEntries';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipGroup';
import { Row } from '../../components/Layout';
import { LinkRow } from '../../components/LinkRow';
import { PickerChip } from '../../components/PickerField';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { commonStrings } from '../../i18n/common';
import { programScheduleStrings, rotationStrings, scheduleStrings } from '../../i18n/schedules';
import { getProgramScheduleQuery } from '../../services/schedulesApi';
import { formatDateRange, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const ESTIMATED_HEADER_HEIGHT = 160;
const NO_FILTER = { userId: null, kind: null };

function formatSectionTitle(entry) {
  return joinDetails(scheduleStrings.kinds[entry.kind], entry.title);
}

function formatPeriod(entry) {
  return isRotation(entry)
    ? formatDateRange(entry.startDate, entry.endDate)
    : `${dayjs(entry.start).format('ddd')} ${formatTimeRange(entry.start, entry.end)}`;
}

/** Returns the entries of `date` in sections: call, clinic, then rotations, each by title and start. */
function listDayEntries(entries, date) {
  return filterByDate(entries, date).sort(
    (first, second) =>
      formatSectionTitle(first).localeCompare(formatSectionTitle(second)) ||
      Date.parse(first.start) - Date.parse(second.start) ||
      first.userName.localeCompare(second.userName),
  );
}

export function ProgramScheduleScreen({ navigation }) {
  const { today, selectedDate, selectDate } = useSelectedDate();
  const [filter, setFilter] = useState(NO_FILTER);
  const people = usePeopleOptions({ includesInstitution: true });
  const query = useQuery(getProgramScheduleQuery(selectedDate, filter));
  const isFiltered = Boolean(filter.userId ?? filter.kind);

  const filterChips = (
    <ChipRow>
      <PickerChip
        title={programScheduleStrings.person}
        allLabel={commonStrings.groups.everyone}
        query={people.query}
        options={people.options}
        value={filter.userId}
        onChange={(userId) => setFilter({ ...filter, userId })}
      />
      <PickerChip
        title={programScheduleStrings.kind}
        allLabel={programScheduleStrings.allKinds}
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => setFilter({ ...filter, kind })}
      />
    </ChipRow>
  );

  return (
    <Screen
      title={programScheduleStrings.title}
      toolbar={filterChips}
      headerRight={
        <Button
          variant="text"
          label={programScheduleStrings.import}
          onPress={() => navigation.navigate(ROUTE_NAMES.imports, { kind: 'schedule' })}
        />
      }
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="outlined"
            label={rotationStrings.title}
            onPress={() => navigation.navigate(ROUTE_NAMES.rotations)}
          />
          <Button
            fill
            icon="add"
            label={programScheduleStrings.add}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES.scheduleEntryForm, { date: selectedDate, ...filter })
            }
          />
        </Row>
      }
    >
      <QueryList
        query={query}
        items={query.data && listDayEntries(query.data, selectedDate)}
        header={
          <WeekStrip
            selectedDate={selectedDate}
            today={today}
            entries={query.data}
            onChange={selectDate}
          />
        }
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        hasMinorSections
        getSectionTitle={formatSectionTitle}
        onClearFilter={isFiltered ? () => setFilter(NO_FILTER) : undefined}
        empty={{
          icon: 'calendar-outline',
          title: programScheduleStrings.emptyTitle,
          message: programScheduleStrings.emptyMessage,
        }}
        renderItem={(entry) => (
          <LinkRow
            leading={<Avatar name={entry.userName} />}
            title={entry.userName}
            subtitle={joinDetails(formatPeriod(entry), entry.location)}
            routeName={ROUTE_NAMES.scheduleEntryForm}
            params={{ entry }}
          />
        )}
      />
    </Screen>
  );
}
