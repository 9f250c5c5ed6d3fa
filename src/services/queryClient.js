import { QueryCache, QueryClient, noop } from '@tanstack/react-query';

import { ERROR_CODES } from './errors';
import { QUERY_SHAPES, flattenPages, isPagedQuery } from './queryDefinitions';
import { MAX_PAGE_SIZE } from '../constants/limits';

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = 60 * 60_000;
const ACCESS_ERROR_CODES = [ERROR_CODES.notFound, ERROR_CODES.forbidden];

async function fetchQueryData(apiClient, { queryKey: [path, params, shape], pageParam, signal }) {
  const fetchPage = (pageParams) =>
    apiClient.get(path, { params: { ...params, ...pageParams }, signal });
  if (shape !== QUERY_SHAPES.fullList) return fetchPage({ cursor: pageParam });

  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** A record that the user may no longer read must not stay on screen from the cache. */
function dropInaccessibleData(error, query) {
  if (ACCESS_ERROR_CODES.includes(error.code)) query.setState({ data: undefined });
}

/**
 * @param {import('axios').AxiosInstance} apiClient
 * @returns {QueryClient} A client that fetches the queries of `queryDefinitions`.
 */
export function createQueryClient(apiClient) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: dropInaccessibleData }),
    defaultOptions: {
      // With networkMode 'always', an offline request fails at once, and the screen can say so.
      queries: {
        queryFn: (context) => fetchQueryData(apiClient, context),
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * @param {import('@tanstack/react-query').Query} query
 * @param {string[]} resources
 */
export function dependsOnResources(query, resources) {
  return resources.some((resource) => query.meta?.resources.includes(resource));
}

/**
 * Marks every query that matches `predicate` as stale, and refetches those on screen.
 *
 * @param {QueryClient} queryClient
 * @param {(query: import('@tanstack/react-query').Query) => boolean} predicate
 * @returns {Promise<void>}
 */
export function invalidateMatchingQueries(queryClient, predicate) {
  // TanStack does not restart a query's first fetch, whose response may predate the change.
  queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined)
    .forEach(({ promise, queryKey }) => {
      promise.then(() => queryClient.invalidateQueries({ queryKey, exact: true }), noop);
    });

  return queryClient.invalidateQueries({ predicate });
}

/**
 * @param {QueryClient} queryClient
 * @param {string[]} resources
 * @returns {Promise<void>}
 */
export function invalidateResources(queryClient, resources) {
  return invalidateMatchingQueries(queryClient, (query) => dependsOnResources(query, resources));
}

/**
 * Like `setQueryData`, and a query that did not exist yet gets the options of its definition.
 *
 * @param {QueryClient} queryClient
 * @param {{ queryKey: unknown[] }} queryOptions
 * @param {unknown} data
 */
export function storeQueryData(queryClient, queryOptions, data) {
  queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(queryOptions));
  queryClient.setQueryData(queryOptions.queryKey, data);
}

/**
 * Fetches those of `queries` that have no data, one at a time, so that the request of a screen
 * that the user opens does not queue behind them.
 *
 * @param {QueryClient} queryClient
 * @param {{ queryKey: unknown[] }[]} queries
 * @param {AbortSignal} signal Skips the queries that have not started.
 * @returns {Promise<void>}
 */
export async function prefetchUncachedQueries(queryClient, queries, signal) {
  for (const query of queries) {
    if (signal.aborted) return;
    if (queryClient.getQueryData(query.queryKey)) continue;

    if (isPagedQuery(query)) await queryClient.prefetchInfiniteQuery(query);
    else await queryClient.prefetchQuery(query);
  }
}

/**
 * @param {QueryClient} queryClient
 * @param {import('./queryDefinitions').ListReference} reference
 * @returns {object | undefined} The record's copy in the most recently fetched list that has one.
 */
export function findListedRecord(queryClient, { id, listPaths }) {
  const getItems = ({ state: { data } }) => (data.pages ? flattenPages(data) : data);

  return listPaths
    .flatMap((path) => queryClient.getQueryCache().findAll({ queryKey: [path] }))
    .filter((query) => query.state.data)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(getItems)
    .find((item) => item.id === id);
}
