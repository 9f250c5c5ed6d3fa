import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLiveUpdates } from './useLiveUpdates';
import { useNotificationTaps } from './useNotificationTaps';
import { usePrefetch } from './usePrefetch';
import { useServices } from '../hooks/useServices';
import { getCurrentUserQuery } from '../services/authApi';

/** Runs the background work of a signed-in session. It renders nothing. */
export function SessionEffects() {
  useCurrentUserUpdates();
  usePrefetch();
  useLiveUpdates();
  useNotificationTaps();
  return null;
}

/** Applies an administrator's change to the user's name or roles without a new sign-in. */
function useCurrentUserUpdates() {
  const { session } = useServices();
  const { data: latestUser } = useQuery(getCurrentUserQuery());

  useEffect(() => {
    if (latestUser) session.updateUser(latestUser);
  }, [latestUser, session]);
}
