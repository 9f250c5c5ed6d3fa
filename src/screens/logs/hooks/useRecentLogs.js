import { useDeferredValue } from 'react';

import { useSyncedList } from '../../../hooks/useSyncedRecords';
import { compareLogs } from '../../../utils/logs';

const NO_LOGS = [];

/**
 * Returns the user's newest logs, from which a form takes its suggestions. They are deferred,
 * because a save changes them, and rendering a memoized form again must not delay its closing.
 */
export function useRecentLogs(resource) {
  return useDeferredValue(useSyncedList(resource, compareLogs).records ?? NO_LOGS);
}
