/**
 * @typedef {object} QueryDefinition
 * @property {string} path
 * @property {Record<string, unknown>} [params] Null and undefined values are not sent.
 * @property {string[]} resources A change to any of these refetches the query.
 * @property {boolean} [isPersisted] Keeps the data on the phone for offline reading.
 * @property {ListReference} [listReference] For `useListedRecordQuery`.
 *
 * @typedef {object} ListReference
 * @property {string} id
 * @property {string[]} listPaths The lists whose items have the same fields as the record.
 */

export const QUERY_SHAPES = { single: 'single', paged: 'paged', fullList: 'fullList' };

function buildQueryOptions(shape, definition) {
  const { path, params = {}, resources, isPersisted = false, listReference } = definition;
  const sentParams = Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
  );
  return {
    queryKey: [path, sentParams, shape],
    meta: { resources, isPersisted, listReference },
    ...(isPersisted && { gcTime: Infinity }),
  };
}

/** @param {{ queryKey: unknown[] }} query */
export function isPagedQuery({ queryKey }) {
  return queryKey.at(-1) === QUERY_SHAPES.paged;
}

/** @param {{ pages: { items: object[] }[] }} data */
export function flattenPages(data) {
  return data.pages.flatMap((page) => page.items);
}

/**
 * Returns `useQuery` options whose data is the response body.
 *
 * @param {QueryDefinition} definition
 */
export function defineQuery(definition) {
  return buildQueryOptions(QUERY_SHAPES.single, definition);
}

/**
 * Returns `useInfiniteQuery` options whose data is the items of the pages loaded so far.
 *
 * @param {QueryDefinition} definition
 */
export function definePagedQuery(definition) {
  return {
    ...buildQueryOptions(QUERY_SHAPES.paged, definition),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

/**
 * Returns `useQuery` options whose data is the items of all pages, for pick lists.
 *
 * @param {QueryDefinition} definition
 */
export function defineFullListQuery(definition) {
  return buildQueryOptions(QUERY_SHAPES.fullList, definition);
}
