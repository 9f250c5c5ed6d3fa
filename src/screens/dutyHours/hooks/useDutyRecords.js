import { useQuery } from '@tanstack/react-query';

import { RESOURCES } from '../../../constants/resources';
import { useServices } from '../../../hooks/useServices';
import { useSyncedList, useSyncedRecord } from '../../../hooks/useSyncedRecords';
import { getDutyEntriesQuery, getDutySuggestionsQuery } from '../../../services/dutyHoursApi';
import { getSyncedListQuery } from '../../../services/syncApi';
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

/** Like `useSyncedRecord`, and starts from the cached list, so that a listed record opens offline. */
export function useListedRecord(resource, id) {
  const { queryClient } = useServices();

  function findListedRecord() {
    const pages = queryClient.getQueryData(getSyncedListQuery(resource).queryKey)?.pages ?? [];
    return pages.flatMap((page) => page.items).find((record) => record.id === id);
  }

  return useSyncedRecord(resource, id, { initialData: findListedRecord, initialDataUpdatedAt: 0 });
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
