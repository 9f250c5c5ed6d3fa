import { notifyManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from './useServices';
import { getSyncedListQuery, getSyncedRecordQuery } from '../services/syncApi';
import { mergeList, mergeRecord } from '../sync/mergeRecords';

/** While the queue is sending, `listener` runs in a later task, so the next request leaves first. */
function subscribeToQueue(syncQueueStore, listener) {
  return syncQueueStore.subscribe(({ isSending }) =>
    isSending ? notifyManager.schedule(listener) : listener(),
  );
}

/** Returns the queued records of `resource`, or all of them. */
export function useQueuedRecords(resource) {
  const { syncQueueStore } = useServices();
  const selectRecords = useShallow((state) =>
    Object.values(state.records).filter((record) => !resource || record.resource === resource),
  );

  const subscribe = useCallback(
    (listener) => subscribeToQueue(syncQueueStore, listener),
    [syncQueueStore],
  );
  return useSyncExternalStore(subscribe, () => selectRecords(syncQueueStore.getState()));
}

export function useQueuedRecord(id) {
  return useStore(useServices().syncQueueStore, (state) => state.records[id]);
}

/** Returns the `query` of one record, and the `record` with its queued changes applied. */
export function useSyncedRecord(resource, id, queryOverrides) {
  const query = useQuery({ ...getSyncedRecordQuery(resource, id), ...queryOverrides });
  const queuedRecord = useQueuedRecord(id);

  const record = useMemo(
    () => mergeRecord(query.data ?? undefined, queuedRecord),
    [query.data, queuedRecord],
  );
  return { query, record };
}

/**
 * Returns the `query` of the user's own list, and its `records` with the queued changes applied.
 * `records` is undefined while there is neither server data nor a queued record. Pass a stable
 * `compareRecords`.
 */
export function useSyncedList(
  resource,
  compareRecords,
  queryOptions = getSyncedListQuery(resource),
) {
  const query = useInfiniteQuery(queryOptions);
  const queuedRecords = useQueuedRecords(resource);

  const records = useMemo(() => {
    const mergedRecords = mergeList(query.data ?? [], queuedRecords).sort(compareRecords);
    return query.data || mergedRecords.length > 0 ? mergedRecords : undefined;
  }, [query.data, queuedRecords, compareRecords]);
  return { query, records };
}
