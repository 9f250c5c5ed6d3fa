import { storeQueryData } from '../services/queryClient';
import { flattenPages, isPagedQuery } from '../services/queryDefinitions';
import { SYNC_PATHS, getSyncedListQuery, getSyncedRecordQuery } from '../services/syncApi';

// Both updaters return undefined for no change, so that the list is not persisted again.
function replaceItems(data, recordsById) {
  const isReplaced = (item) => recordsById.has(item.id);
  if (!data || !flattenPages(data).some(isReplaced)) return undefined;

  const replaceInPage = (page) => ({
    ...page,
    items: page.items
      .map((item) => (isReplaced(item) ? recordsById.get(item.id) : item))
      .filter(Boolean),
  });
  return { ...data, pages: data.pages.map(replaceInPage) };
}

function insertItems(data, recordsById) {
  if (!data) return undefined;

  const listedIds = new Set(flattenPages(data).map((item) => item.id));
  const newItems = [...recordsById.values()].filter((item) => item && !listedIds.has(item.id));
  if (newItems.length === 0) return undefined;

  const [firstPage, ...otherPages] = data.pages;
  const items = [...newItems.reverse(), ...firstPage.items];
  return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
}

async function cacheResourceRecords(queryClient, resource, recordsById) {
  const listFilter = { queryKey: [SYNC_PATHS[resource]], predicate: isPagedQuery };
  const recordFilters = [...recordsById.keys()].map((id) => ({
    queryKey: getSyncedRecordQuery(resource, id).queryKey,
  }));

  // A fetch that started before the write would bring the old record back.
  await Promise.all(
    [listFilter, ...recordFilters].map((filter) => queryClient.cancelQueries(filter)),
  );

  for (const [id, record] of recordsById)
    storeQueryData(queryClient, getSyncedRecordQuery(resource, id), record);
  queryClient.setQueriesData(listFilter, (data) => replaceItems(data, recordsById));
  queryClient.setQueryData(getSyncedListQuery(resource).queryKey, (data) =>
    insertItems(data, recordsById),
  );
}

/**
 * Puts the server's answers to writes into the cached records and lists.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {{ record: import('./queueRules').QueuedRecord, serverRecord: object | null }[]} acceptedWrites
 *   In the order sent. `serverRecord` is null if the record is deleted.
 */
export async function cacheServerRecords(queryClient, acceptedWrites) {
  for (const resource of new Set(acceptedWrites.map(({ record }) => record.resource))) {
    const entries = acceptedWrites
      .filter(({ record }) => record.resource === resource)
      .map(({ record, serverRecord }) => [record.id, serverRecord]);
    await cacheResourceRecords(queryClient, resource, new Map(entries));
  }
}
