import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { storeQueryData } from '../../../services/queryClient';
import { getSyncedRecordQuery } from '../../../services/syncApi';

/** A `useServerMutation` whose response, the reviewed log, is shown at once. */
export function useLogMutation(resource, options) {
  const { queryClient } = useServices();

  return useServerMutation({
    resources: [resource],
    onSuccess: (log) => storeQueryData(queryClient, getSyncedRecordQuery(resource, log.id), log),
    ...options,
  });
}
