import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import {
  getNotificationPreferencesQuery,
  saveNotificationPreferences,
} from '../../../services/notificationsApi';
import { storeQueryData } from '../../../services/queryClient';
import { createMutex } from '../../../utils/createMutex';

/** `toggles` show a change at once, and revert if it cannot be saved. */
export function usePreferenceToggles() {
  const { queryClient } = useServices();
  const queryOptions = getNotificationPreferencesQuery();
  const query = useQuery(queryOptions);

  // Each request holds all seven toggles, so quick changes must arrive in order.
  const [runExclusively] = useState(createMutex);
  const save = useServerMutation({
    sendRequest: (apiClient, toggles) =>
      runExclusively(() => saveNotificationPreferences(apiClient, toggles)),
    onSuccess: (preferences) => storeQueryData(queryClient, queryOptions, preferences),
  });

  return { query, toggles: save.isPending ? save.variables : query.data, saveToggles: save.mutate };
}
