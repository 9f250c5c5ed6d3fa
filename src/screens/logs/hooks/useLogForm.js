import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSupervisorOptions } from './useSupervisorOptions';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { logStrings } from '../../../i18n/logs';

/** An error on a field that the form lacks could never be cleared, and would block every save. */
function buildFieldErrors(syncFailure, formValues) {
  const { field, code, message } = syncFailure ?? {};
  return field in formValues ? { [field]: { type: code, message } } : undefined;
}

/**
 * Holds the form of a new log, or of `editedLog`. It keeps the revision that it opened with, so
 * another device's save in the meantime is a conflict.
 */
export function useLogForm(resource, editedLog, defaultValues) {
  const { user } = useSession();
  const { syncQueue } = useServices();
  const { showSuccess, showError } = useFeedback();
  const supervisors = useSupervisorOptions().people;
  const [baseLog] = useState(() => editedLog ?? { id: randomUUID(), revision: 0 });
  const [errors] = useState(() => buildFieldErrors(baseLog.syncFailure, defaultValues));

  const form = useForm({ defaultValues, errors });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  /** `previewFields` are shown beside `values` until the server's record arrives. */
  async function saveLog(values, previewFields) {
    const change = {
      resource,
      id: baseLog.id,
      baseRevision: baseLog.revision,
      payload: { ...values, timeZone: getCalendars()[0]?.timeZone },
      preview: {
        ...previewFields,
        userId: user.id,
        supervisorName:
          supervisors.find(({ id }) => id === values.supervisorId)?.displayName ?? null,
        status: VERIFICATION_STATUSES.pending,
        rejectionReason: null,
        createdAt: baseLog.createdAt ?? new Date().toISOString(),
      },
    };

    try {
      await syncQueue.saveRecord(change);
      showSuccess(logStrings.saved);
      leaveScreen();
    } catch (error) {
      showError(error);
    }
  }

  return { form, saveLog };
}
