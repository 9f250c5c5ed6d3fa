import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useQueuedRecords } from '../../../hooks/useSyncedRecords';
import { getLogsQuery } from '../../../services/logsApi';
import { getSyncedListQuery } from '../../../services/syncApi';
import { mergeList } from '../../../sync/mergeRecords';
import { compareLogs, filterLogs } from '../../../utils/logs';

const EMPTY_FILTER = { search: '', status: null, procedureTypeId: null, role: null, setting: null };

function removeDuplicates(logs) {
  return [...new Map(logs.map((log) => [log.id, log])).values()];
}

/**
 * Lists the logs of `userId`, or the user's own with their queued changes. The filter applies to
 * the cached logs at once, and goes to the server only if there are older logs to search.
 * `logs` is undefined while it is not known whether the list is empty.
 */
export function useLogList(resource, userId) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isFiltered = Object.values(filter).some(Boolean);
  const queuedRecords = useQueuedRecords(resource);

  const fullQuery = useInfiniteQuery(
    userId ? getLogsQuery(resource, { userId }) : getSyncedListQuery(resource),
  );
  const searchesServer = isFiltered && fullQuery.hasNextPage;
  const searchQuery = useInfiniteQuery({
    ...getLogsQuery(resource, { userId, ...filter }),
    enabled: searchesServer,
  });
  const query = searchesServer ? searchQuery : fullQuery;

  const olderMatches = searchesServer ? searchQuery.data : undefined;
  const allLogs = useMemo(() => {
    const serverLogs = removeDuplicates([...(olderMatches ?? []), ...(fullQuery.data ?? [])]);
    return (userId ? serverLogs : mergeList(serverLogs, queuedRecords)).sort(compareLogs);
  }, [olderMatches, fullQuery.data, userId, queuedRecords]);
  const logs = filterLogs(allLogs, filter);
  const isSearchOffline = searchesServer && Boolean(searchQuery.error?.isOffline);

  return {
    query,
    logs: logs.length > 0 || query.data || isSearchOffline ? logs : undefined,
    filter,
    isFiltered,
    isSearchOffline,
    changeFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
