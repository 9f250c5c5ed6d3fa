import { RESOURCES } from '../../../constants/resources';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { getEvaluationQuery } from '../../../services/evaluationsApi';
import { storeQueryData } from '../../../services/queryClient';

/** A `useServerMutation` whose response, the changed evaluation, is shown at once. */
export function useEvaluationMutation({ onSuccess, ...options }) {
  const { queryClient } = useServices();

  return useServerMutation({
    resources: [RESOURCES.evaluations],
    onSuccess(evaluation) {
      storeQueryData(queryClient, getEvaluationQuery(evaluation.id), evaluation);
      onSuccess?.();
    },
    ...options,
  });
}
