import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { FEATURES } from './features';
import { listLinkedScreenQueries } from './linkedScreenQueries';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { getHomeQuery } from '../services/homeApi';
import { getPeopleQuery } from '../services/peopleApi';
import { prefetchUncachedQueries } from '../services/queryClient';

/**
 * Fills the cache whenever Home is refreshed: after sign-in, on reconnect, in the
 * foreground and when a task changes. Data that is still fresh is not requested again.
 */
export function usePrefetch() {
  const services = useServices();
  const { user } = useSession();
  const { dataUpdatedAt, isFetchedAfterMount } = useQuery(getHomeQuery());

  useEffect(() => {
    if (!isFetchedAfterMount) return undefined;

    services.queryClient.prefetchQuery(getPeopleQuery());
    FEATURES.forEach((feature) => feature.prefetchData?.(services, user));

    const abortController = new AbortController();
    prefetchUncachedQueries(
      services.queryClient,
      listLinkedScreenQueries(user),
      abortController.signal,
    );
    return () => abortController.abort();
  }, [dataUpdatedAt, isFetchedAfterMount, services, user]);
}
