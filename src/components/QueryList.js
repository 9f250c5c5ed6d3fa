import { EmptyState } from './EmptyState';
import { ItemList } from './ItemList';
import { NoMatchesState } from './NoMatchesState';
import { QueryFallback, RefetchErrorBanner, hasRefetchError } from './QueryView';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from '../hooks/useRefreshControl';

/**
 * An `ItemList` of a query's items, with every state, paging and pull to refresh.
 * `empty` holds the props of `EmptyState`. Pass `onClearFilter` only while a filter is active.
 */
export function QueryList({
  query,
  items = query.data,
  header,
  empty,
  onClearFilter,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const skeletonShape = listProps.hasCardItems ? 'cards' : 'rows';
  const showsRefetchError = items !== undefined && hasRefetchError(query);

  function renderEmptyState() {
    if (!items)
      return <QueryFallback query={query} skeleton={<Skeleton shape={skeletonShape} />} />;
    return onClearFilter ? <NoMatchesState onClear={onClearFilter} /> : <EmptyState {...empty} />;
  }

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ItemList
      items={items ?? []}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      header={
        (showsRefetchError || header) && (
          <>
            {showsRefetchError && <RefetchErrorBanner query={query} />}
            {header}
          </>
        )
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        query.isFetchingNextPage ? <Skeleton shape={skeletonShape} count={1} /> : null
      }
      {...listProps}
    />
  );
}
