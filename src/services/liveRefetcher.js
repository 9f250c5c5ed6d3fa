import { invalidateResources } from './queryClient';

const COALESCING_DELAY_MS = 100;

/**
 * Turns change events into refetches, one round at a time. Events are held while the offline queue
 * is sending, because each of its writes comes back as one.
 *
 * @param {object} dependencies
 * @param {import('@tanstack/react-query').QueryClient} dependencies.queryClient
 * @param {import('zustand').StoreApi<object>} dependencies.syncQueueStore
 */
export function createLiveRefetcher({ queryClient, syncQueueStore }) {
  const changedResources = new Set();
  let hasGap = false;
  let isStopped = false;
  let timeoutId = null;

  function scheduleRound() {
    const hasWork = hasGap || changedResources.size > 0;
    if (hasWork && !isStopped) timeoutId ??= setTimeout(runRound, COALESCING_DELAY_MS);
  }

  async function runRound() {
    if (hasGap) await waitForInitialLoads(queryClient);
    if (!isStopped && !syncQueueStore.getState().isSending) await refetchQueries();

    timeoutId = null;
    scheduleRound();
  }

  function refetchQueries() {
    const refetches = [
      invalidateResources(queryClient, [...changedResources]),
      // Queries that are not on screen go stale by age.
      hasGap && queryClient.invalidateQueries({ type: 'active' }),
    ];
    changedResources.clear();
    hasGap = false;
    return Promise.all(refetches);
  }

  return {
    /** @param {string[]} resources */
    reportChanges(resources) {
      resources.forEach((resource) => changedResources.add(resource));
      scheduleRound();
    },

    /** Call it when changes may have been missed. */
    reportGap() {
      hasGap = true;
      scheduleRound();
    },

    stopRefetcher() {
      isStopped = true;
      clearTimeout(timeoutId);
    },
  };
}

/** Invalidation does not restart a query's first fetch, whose response may date from the gap. */
function waitForInitialLoads(queryClient) {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined });
  return Promise.allSettled(loadingQueries.map((query) => query.promise));
}
