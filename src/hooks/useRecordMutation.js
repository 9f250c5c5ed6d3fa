import { useServerMutation } from './useServerMutation';
import { useServices } from './useServices';
import { storeQueryData } from '../services/queryClient';
import { getSyncedRecordQuery } from '../services/syncApi';

/** A `useServerMutation` whose response, the changed record of `resource`, is shown at once. */
export function useRecordMutation(resource, { onSuccess, ...options }) {
  const { queryClient } = useServices();

  return useServerMutation({
    resources: [resource],
    onSuccess(record) {
      storeQueryData(queryClient, getSyncedRecordQuery(resource, record.id), record);
      onSuccess?.();
    },
    ...options,
  });
}
