import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { FEATURES } from './features';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { getHomeQuery } from '../services/homeApi';
import { getPeopleQuery } from '../services/peopleApi';

/**
 * Fills the offline cache whenever Home is refreshed: after sign-in, on reconnect, in the
 * foreground and when a task changes. Data that is still fresh is not requested again.
 */
export function usePrefetch() {
  const services = useServices();
  const { user } = useSession();
  const { dataUpdatedAt, isFetchedAfterMount } = useQuery(getHomeQuery());

  useEffect(() => {
    if (!isFetchedAfterMount) return;

    services.queryClient.prefetchQuery(getPeopleQuery());
    FEATURES.forEach((feature) => feature.prefetchData?.(services, user));
  }, [dataUpdatedAt, isFetchedAfterMount, services, user]);
}
