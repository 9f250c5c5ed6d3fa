import { useQuery } from '@tanstack/react-query';

import { RESOURCES } from '../../../constants/resources';
import { useSyncedList } from '../../../hooks/useSyncedRecords';
import { getDutyEntriesQuery, getDutySuggestionsQuery } from '../../../services/dutyHoursApi';
import { compareNewestFirst, hasOverlap } from '../shifts';

function compareLeavePeriods(first, second) {
  return second.startDate.localeCompare(first.startDate);
}

export function useDutyEntries(filter) {
  return useSyncedList(RESOURCES.dutyEntries, compareNewestFirst, getDutyEntriesQuery(filter));
}

export function useLeavePeriods() {
  return useSyncedList(RESOURCES.leavePeriods, compareLeavePeriods);
}

/** Leaves out the suggestions that were confirmed on this phone and are not synced yet. */
export function useDutySuggestions() {
  const query = useQuery(getDutySuggestionsQuery());
  const { records: entries = [] } = useDutyEntries();
  return {
    query,
    suggestions: query.data?.filter((suggestion) => !hasOverlap(suggestion, entries)),
  };
}
