import { useMutation } from '@tanstack/react-query';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { invalidateResources } from '../services/queryClient';

/**
 * A `useMutation` for a write that needs a connection.
 *
 * @param {object} options
 * @param {(apiClient: object, variables: any) => Promise<any>} options.sendRequest
 * @param {string[]} [options.resources] Refetched afterwards, also after a refusal.
 * @param {string | ((result: any, variables: any) => string)} [options.successMessage]
 * @param {object} [options.form] A react-hook-form form that shows errors about its own fields.
 * @param {(result: any, variables: any) => unknown} [options.onSuccess]
 * @param {boolean} [options.isErrorShownInline] The caller renders `error`, so no snackbar appears.
 */
export function useServerMutation({
  sendRequest,
  resources = [],
  successMessage,
  form,
  onSuccess,
  isErrorShownInline = false,
}) {
  const { apiClient, queryClient } = useServices();
  const { showSuccess, showError } = useFeedback();

  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),

    async onSuccess(result, variables) {
      const message =
        typeof successMessage === 'function' ? successMessage(result, variables) : successMessage;
      if (message) showSuccess(message);
      await onSuccess?.(result, variables);
      invalidateResources(queryClient, resources);
    },

    onError(error) {
      if (error.isRefusal) invalidateResources(queryClient, resources);

      const fieldName = error.field?.replace(/\[(\d+)]/g, '.$1');
      if (fieldName && form?.getValues(fieldName) !== undefined) {
        form.setError(fieldName, { message: error.message }, { shouldFocus: true });
      } else if (!isErrorShownInline) {
        showError(error);
      }
    },
  });
}
