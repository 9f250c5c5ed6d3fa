import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { checkInStrings } from '../../../i18n/conferences';
import { ATTENDANCE_RESOURCES, submitCheckIn } from '../../../services/attendanceApi';
import { ApiError, ERROR_CODES } from '../../../services/errors';
import { parseQrPayload } from '../qrPayload';

/** The content of a foreign QR code never leaves the phone. */
async function sendCheckIn(apiClient, { code, scannedText }) {
  const request = code ? { code } : parseQrPayload(scannedText);
  if (!request) {
    throw new ApiError({
      code: ERROR_CODES.invalidCheckInCode,
      message: checkInStrings.unknownCode,
    });
  }
  return submitCheckIn(apiClient, request);
}

/**
 * Checks in by scan or typed code, one attempt at a time, and then opens the conference.
 * `form` shows a refusal of its `code` field; `error` is any other failure.
 */
export function useCheckIn(form) {
  const navigation = useNavigation();
  // Refs, because the camera reports a code again before the next render.
  const handledTextsRef = useRef(new Set());
  const isLockedRef = useRef(false);

  const mutation = useServerMutation({
    sendRequest: sendCheckIn,
    resources: ATTENDANCE_RESOURCES,
    form,
    isErrorShownInline: true,
    successMessage: checkInStrings.recorded,
  });

  function startAttempt(attempt) {
    if (isLockedRef.current) return;

    isLockedRef.current = true;
    // These callbacks do not run if the user has closed the scanner in the meantime.
    mutation.mutate(attempt, {
      onSuccess: ({ sessionId }) => navigation.popTo(ROUTE_NAMES.conference, { id: sessionId }),
      onError() {
        isLockedRef.current = false;
      },
    });
  }

  function submitScan(scannedText) {
    if (isLockedRef.current || handledTextsRef.current.has(scannedText)) return;

    handledTextsRef.current.add(scannedText);
    startAttempt({ scannedText });
  }

  function clearRefusal() {
    // Resetting a running attempt would drop its callbacks.
    if (!isLockedRef.current) mutation.reset();
  }

  function resetScanner() {
    handledTextsRef.current.clear();
    clearRefusal();
  }

  return {
    submitScan,
    submitCode: ({ code }) => startAttempt({ code }),
    clearRefusal,
    resetScanner,
    isPending: mutation.isPending,
    isScan: mutation.variables?.scannedText !== undefined,
    error: mutation.error?.field === 'code' ? null : mutation.error,
  };
}
