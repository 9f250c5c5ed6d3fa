import { storeQueryData } from '../services/queryClient';
import { flattenPages, isPagedQuery } from '../services/queryDefinitions';
import { SYNC_PATHS, getSyncedListQuery, getSyncedRecordQuery } from '../services/syncApi';

function containsItem(data, id) {
  return flattenPages(data).some((item) => item.id === id);
}

// Both updaters return undefined for no change, so that the list is not persisted again.
function replaceItem(data, id, record) {
  if (!data || !containsItem(data, id)) return undefined;

  const replaceInPage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === id ? record : item)).filter(Boolean),
  });
  return { ...data, pages: data.pages.map(replaceInPage) };
}

function insertItem(data, record) {
  if (!data || containsItem(data, record.id)) return undefined;

  const [firstPage, ...otherPages] = data.pages;
  return { ...data, pages: [{ ...firstPage, items: [record, ...firstPage.items] }, ...otherPages] };
}

/**
 * Puts the server's answer to a write into the cached record and lists.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {{ resource: string, id: string }} queuedRecord
 * @param {object | null} record Null if the record is deleted.
 */
export async function cacheServerRecord(queryClient, { resource, id }, record) {
  const recordQuery = getSyncedRecordQuery(resource, id);
  const listFilter = { queryKey: [SYNC_PATHS[resource]], predicate: isPagedQuery };

  // A fetch that started before the write would bring the old record back.
  await Promise.all([
    queryClient.cancelQueries(listFilter),
    queryClient.cancelQueries({ queryKey: recordQuery.queryKey }),
  ]);

  storeQueryData(queryClient, recordQuery, record);
  queryClient.setQueriesData(listFilter, (data) => replaceItem(data, id, record));
  if (record)
    queryClient.setQueryData(getSyncedListQuery(resource).queryKey, (data) =>
      insertItem(data, record),
    );
}
