import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { commonStrings } from '../i18n/common';
import { STORAGE_AREAS, getUserStorageKey } from '../utils/storageKeys';

/**
 * A `useLeaveGuard` that also keeps the unsaved values of `form` on the phone. If the app is killed
 * or the session expires, they return when the route next opens with the same params, and
 * `onRestore(values)` is called. The values are stored as plain JSON, so they must hold no secret.
 */
export function useFormDraft(form, hasUnsavedInput, onRestore) {
  const { keyValueStore, crashReporter } = useServices().adapters;
  const { showSuccess } = useFeedback();
  const { name, params = {} } = useRoute();
  const storageKey = getUserStorageKey(
    STORAGE_AREAS.draft,
    useSession().user.id,
    `form:${name}:${JSON.stringify(params)}`,
  );
  const isStoredRef = useRef(false);
  const hasLeftRef = useRef(false);
  const reportError = (error) => crashReporter.recordError(error);

  function removeDraft() {
    if (isStoredRef.current) keyValueStore.removeItem(storageKey).catch(reportError);
    isStoredRef.current = false;
  }

  const updateDraft = useEffectEvent(() => {
    if (!hasUnsavedInput || hasLeftRef.current) return removeDraft();

    isStoredRef.current = true;
    keyValueStore.setItem(storageKey, JSON.stringify(form.getValues())).catch(reportError);
  });

  const restoreDraft = useEffectEvent(async () => {
    try {
      const values = JSON.parse(await keyValueStore.getItem(storageKey));
      // Input that was typed during the read has replaced the draft.
      if (!values || isStoredRef.current) return;

      form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
      onRestore?.(values);
      showSuccess(commonStrings.draftRestored);
    } catch (error) {
      reportError(error);
    }
  });

  useEffect(() => {
    restoreDraft();
  }, [storageKey]);

  const { subscribe } = form;
  useEffect(() => {
    updateDraft();
    return subscribe({ formState: { values: true }, callback: () => updateDraft() });
  }, [subscribe, hasUnsavedInput]);

  return useLeaveGuard(hasUnsavedInput, {
    onLeave() {
      hasLeftRef.current = true;
      removeDraft();
    },
  });
}
