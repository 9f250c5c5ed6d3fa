import { invalidateResources } from './queryClient';

const COALESCING_DELAY_MS = 100;

/**
 * Turns change events and the offline queue's writes into refetches, one round at a time. Events
 * are held while the queue is sending, because each of its writes comes back as one.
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

  const canRefetch = () => !isStopped && !syncQueueStore.getState().isSending;

  // The round's delay lets the event of the queue's last write join the same refetch.
  const unsubscribeFromQueue = syncQueueStore.subscribe((state, previousState) => {
    if (previousState.isSending && !state.isSending) reportChanges(state.sentResources);
  });

  /** @param {string[]} resources */
  function reportChanges(resources) {
    resources.forEach((resource) => changedResources.add(resource));
    scheduleRound();
  }

  function scheduleRound() {
    const hasWork = hasGap || changedResources.size > 0;
    if (hasWork && canRefetch()) timeoutId ??= setTimeout(runRound, COALESCING_DELAY_MS);
  }

  async function runRound() {
    if (hasGap) await waitForInitialLoads(queryClient);
    if (canRefetch()) await refetchQueries();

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
    reportChanges,

    /** Call it when changes may have been missed. */
    reportGap() {
      hasGap = true;
      scheduleRound();
    },

    stopRefetcher() {
      isStopped = true;
      clearTimeout(timeoutId);
      unsubscribeFromQueue();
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
