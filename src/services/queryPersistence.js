import { hydrate } from '@tanstack/react-query';

import { createMutex } from '../utils/createMutex';
import {
  STORAGE_AREAS,
  getAreaPrefix,
  getUserStorageKey,
  listStorageKeys,
} from '../utils/storageKeys';

const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const MAX_QUERY_COUNT = 400;
const MAX_PAGE_COUNT = 4;
// Android cannot read back a value of more than about 2 MB, and a character takes up to 3 bytes.
const MAX_VALUE_LENGTH = 600_000;

function serializeQuery({ queryKey, queryHash, queryType, meta, state }) {
  const { pages, pageParams } = state.data;
  const data = pageParams
    ? { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
    : state.data;
  // Restored as invalidated, because changes are missed while the app is closed.
  const storedState = { ...state, data, isInvalidated: true };
  return JSON.stringify({ queryKey, queryHash, queryType, meta, state: storedState });
}

/**
 * Keeps each `isPersisted` query under a storage key of its own. All of them are restored before
 * the first screen renders, so cached screens never show a skeleton.
 *
 * @param {{ queryClient: import('@tanstack/react-query').QueryClient, keyValueStore: object, crashReporter: object }} dependencies
 */
export function createQueryPersistence({ queryClient, keyValueStore, crashReporter }) {
  const runExclusively = createMutex();
  let unsubscribe = null;

  // The cache is a copy of server data, so a storage failure loses nothing.
  function runStorageTask(task) {
    return runExclusively(task).catch((error) => crashReporter.recordError(error));
  }

  function persistQuery(userId, query) {
    const key = getUserStorageKey(STORAGE_AREAS.cache, userId, query.queryHash);
    const value = query.state.data && serializeQuery(query);
    const isStorable = value && value.length <= MAX_VALUE_LENGTH;
    runStorageTask(() =>
      isStorable ? keyValueStore.setItem(key, value) : keyValueStore.removeItem(key),
    );
  }

  async function removeCacheKeys(keptKeys = []) {
    const keys = await listStorageKeys(keyValueStore, getAreaPrefix(STORAGE_AREAS.cache));
    await keyValueStore.multiRemove(keys.filter((key) => !keptKeys.includes(key)));
  }

  async function restoreQueries(userId) {
    const keys = await listStorageKeys(
      keyValueStore,
      getUserStorageKey(STORAGE_AREAS.cache, userId),
    );
    const entries = (await keyValueStore.multiGet(keys))
      .map(([key, value]) => ({ key, ...JSON.parse(value) }))
      .filter((entry) => Date.now() - entry.state.dataUpdatedAt < MAX_AGE_MS)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(0, MAX_QUERY_COUNT);

    hydrate(
      queryClient,
      { queries: entries },
      { defaultOptions: { queries: { gcTime: Infinity } } },
    );
    await removeCacheKeys(entries.map((entry) => entry.key));
  }

  return {
    /** Restores the user's queries, and removes expired ones and those of other users. */
    async openCache(userId) {
      await runStorageTask(() => restoreQueries(userId));

      unsubscribe?.();
      unsubscribe = queryClient.getQueryCache().subscribe(({ query, action }) => {
        const hasDataChanged = action?.type === 'success' || action?.type === 'setState';
        if (hasDataChanged && query.meta?.isPersisted) persistQuery(userId, query);
      });
    },

    closeCache() {
      unsubscribe?.();
      queryClient.clear();
    },

    eraseCache: () => runStorageTask(() => removeCacheKeys()),

    /** Resolves when every change made so far has been written. */
    flushCache: () => runExclusively(() => {}),
  };
}
