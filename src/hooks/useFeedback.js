import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useMemo } from 'react';

import { useServices } from './useServices';
import { getErrorMessage } from '../services/errors';

export function useFeedback() {
  const { feedbackStore } = useServices();

  return useMemo(
    () => ({
      /** `action` is an optional `{ label, onPress }`, such as Undo. */
      showSuccess(message, action) {
        // A phone without a vibration motor rejects; the snackbar is the feedback that matters.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
        feedbackStore.setState({ snackbar: { message, action, isError: false } });
      },

      /** Takes an error or a message. */
      showError(error) {
        const message = typeof error === 'string' ? error : getErrorMessage(error);
        feedbackStore.setState({ snackbar: { message, isError: true } });
      },

      /**
       * Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }`, and resolves with
       * true if the user confirms.
       */
      requestConfirmation(dialog) {
        return new Promise((resolve) =>
          feedbackStore.setState({ confirmation: { ...dialog, resolve } }),
        );
      },
    }),
    [feedbackStore],
  );
}
