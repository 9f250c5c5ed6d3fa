import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useQueuedRecord } from './useSyncedRecords';
import { getSyncedListQuery, getSyncedRecordQuery } from '../services/syncApi';
import { mergeRecord } from '../sync/mergeRecords';

/**
 * Returns the `query` of one log, and the `log` with its queued changes. The cached list stands in
 * where it is newer, so a log that was never opened still opens offline.
 */
export function useLog(resource, id) {
  const queuedRecord = useQueuedRecord(id);
  const isOnServer = Boolean(id) && queuedRecord?.baseRevision !== 0;
  const query = useQuery({
    ...getSyncedRecordQuery(resource, id),
    enabled: isOnServer,
    refetchOnMount: 'always',
  });
  const listQuery = useInfiniteQuery({ ...getSyncedListQuery(resource), enabled: false });

  const isListNewer = listQuery.dataUpdatedAt > query.dataUpdatedAt && !query.error?.isRefusal;
  const listedLog = isListNewer ? listQuery.data?.find((log) => log.id === id) : undefined;
  return { query, log: mergeRecord(listedLog ?? query.data ?? undefined, queuedRecord) };
}
