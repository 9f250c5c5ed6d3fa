import { dependsOnResources, invalidateMatchingQueries } from './queryClient';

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
    if (canRefetch()) await refetchQueries();

    timeoutId = null;
    scheduleRound();
  }

  function refetchQueries() {
    const resources = [...changedResources];
    // After a gap, queries that are not on screen go stale by age.
    const includesActiveQueries = hasGap;
    changedResources.clear();
    hasGap = false;

    return invalidateMatchingQueries(
      queryClient,
      (query) =>
        (includesActiveQueries && query.isActive()) || dependsOnResources(query, resources),
    );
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
