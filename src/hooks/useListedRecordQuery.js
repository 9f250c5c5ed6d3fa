import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';
import { findListedRecord } from '../services/queryClient';

/**
 * A `useQuery` of a definition with a `listReference`. Until the response arrives, its data is the
 * record's copy in a cached list. Not for a form, which would keep that copy's values.
 */
export function useListedRecordQuery(queryOptions) {
  const { queryClient } = useServices();

  return useQuery({
    ...queryOptions,
    placeholderData: () => findListedRecord(queryClient, queryOptions.meta.listReference),
  });
}
