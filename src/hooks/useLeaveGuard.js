import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';
import { commonStrings } from '../i18n/common';

const DISCARD_DIALOG = {
  title: commonStrings.leaveFormTitle,
  message: commonStrings.leaveFormMessage,
  confirmLabel: commonStrings.discard,
  cancelLabel: commonStrings.keepEditing,
  isDestructive: true,
};

/**
 * Asks before a form with unsaved input is left by button, swipe or Android back.
 * Returns `leaveScreen(navigate?)`, which leaves without asking, for use after a save.
 * `onLeave` is called when the screen is left while it has that input, saved or discarded.
 */
export function useLeaveGuard(hasUnsavedInput, { dialog = DISCARD_DIALOG, onLeave } = {}) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave = isSavedRef.current || (await requestConfirmation(dialog));
    if (!canLeave) return;

    onLeave?.();
    navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = navigation.goBack) {
    isSavedRef.current = true;
    navigate();
  };
}
