import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { DutyEntryRow } from './DutyEntryRow';
import { DutyLinks } from './DutyLinks';
import { DutySummaryCard } from './DutySummaryCard';
import { ForecastBanner } from './ForecastBanner';
import { SuggestionsLink } from './SuggestionsLink';
import { UsualShiftCard } from './UsualShiftCard';
import { WeekChart } from './WeekChart';
import { ChipRow } from '../../../components/ChipGroup';
import { PickerChip } from '../../../components/PickerField';
import { QueryList } from '../../../components/QueryList';
import { ESTIMATED_RECORD_ROW_HEIGHT } from '../../../components/RecordRow';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useServices } from '../../../hooks/useServices';
import { useQueuedRecords } from '../../../hooks/useSyncedRecords';
import { dutyStrings } from '../../../i18n/dutyHours';
import { verificationStrings } from '../../../i18n/verification';
import { invalidateResources } from '../../../services/queryClient';
import { getFailure } from '../../../sync/queueRules';
import { buildOptions } from '../../../utils/collections';
import { formatHours, formatWeek } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { useDutyEntries } from '../hooks/useDutyRecords';
import { SHIFT_TYPE_OPTIONS, groupByWeek, sumHours } from '../shifts';

const ESTIMATED_HEADER_HEIGHT = 580;
const NO_FILTER = { status: null, shiftType: null };
const STATUS_OPTIONS = buildOptions(verificationStrings.statuses);

function matchesFilter(entry, { status, shiftType }) {
  return (!status || entry.status === status) && (!shiftType || entry.shiftType === shiftType);
}

function addSectionTitles(entries) {
  return groupByWeek(entries).flatMap(({ weekStart, shifts }) => {
    const sectionTitle = joinDetails(formatWeek(weekStart), formatHours(sumHours(shifts)));
    return shifts.map((entry) => ({ ...entry, sectionTitle }));
  });
}

/** The body of the Logs tab's Duty hours segment. */
export function DutyHoursSegment() {
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const [filter, setFilter] = useState(NO_FILTER);
  const { records: allEntries } = useDutyEntries();
  const { query, records } = useDutyEntries(filter);
  const refreshControl = useRefreshControl(() =>
    invalidateResources(queryClient, [RESOURCES.dutyEntries]),
  );

  // Offline, a filter that was never loaded applies to the cached list.
  const sourceEntries = query.data ? records : allEntries;
  const entries = useMemo(
    () =>
      sourceEntries &&
      addSectionTitles(sourceEntries.filter((entry) => matchesFilter(entry, filter))),
    [sourceEntries, filter],
  );
  const hasEntries = allEntries?.length > 0;
  const hasWaitingChanges = !useQueuedRecords(RESOURCES.dutyEntries).every(getFailure);
  const isFiltered = Boolean(filter.status ?? filter.shiftType);

  const header = (
    <>
      <ForecastBanner />
      {hasEntries && (
        <DutySummaryCard isOutdated={hasWaitingChanges}>
          <WeekChart entries={allEntries} />
        </DutySummaryCard>
      )}
      {hasEntries && <UsualShiftCard entries={allEntries} />}
      <SuggestionsLink />
      <DutyLinks />
      {hasEntries && <FilterChips filter={filter} onChange={setFilter} />}
    </>
  );

  return (
    <QueryList
      query={query}
      items={entries}
      header={header}
      estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
      estimatedItemHeight={ESTIMATED_RECORD_ROW_HEIGHT}
      refreshControl={refreshControl}
      getSectionTitle={(entry) => entry.sectionTitle}
      renderItem={(entry) => <DutyEntryRow record={entry} />}
      onClearFilter={isFiltered ? () => setFilter(NO_FILTER) : undefined}
      empty={{
        icon: 'time-outline',
        title: dutyStrings.emptyTitle,
        message: dutyStrings.emptyMessage,
        action: {
          label: dutyStrings.logHours,
          onPress: () => navigation.navigate(ROUTE_NAMES.dutyEntryForm),
        },
      }}
    />
  );
}

function FilterChips({ filter, onChange }) {
  return (
    <ChipRow>
      <PickerChip
        title={dutyStrings.status}
        allLabel={dutyStrings.allStatuses}
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <PickerChip
        title={dutyStrings.shiftType}
        allLabel={dutyStrings.allShiftTypes}
        options={SHIFT_TYPE_OPTIONS}
        value={filter.shiftType}
        onChange={(shiftType) => onChange({ ...filter, shiftType })}
      />
    </ChipRow>
  );
}
