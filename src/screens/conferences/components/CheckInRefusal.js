import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { checkInStrings } from '../../../i18n/conferences';
import { ERROR_CODES, getErrorMessage } from '../../../services/errors';

export const OFFLINE_NOTICE = {
  tone: 'warning',
  icon: 'cloud-offline-outline',
  title: checkInStrings.needsConnection,
  message: checkInStrings.needsConnectionHint,
};

const NOTICES_BY_ERROR_CODE = {
  [ERROR_CODES.alreadyCheckedIn]: {
    tone: 'success',
    icon: 'checkmark-circle',
    message: checkInStrings.alreadyCheckedInHint,
  },
  [ERROR_CODES.checkInNotOpen]: {
    tone: 'warning',
    icon: 'time-outline',
    message: checkInStrings.notOpenHint,
  },
  [ERROR_CODES.invalidCheckInCode]: { message: checkInStrings.unknownCodeHint },
  [ERROR_CODES.noResponse]: OFFLINE_NOTICE,
};

/** Says why an attempt recorded nothing. Pass `onScanAgain` if the attempt was a scan. */
export function CheckInRefusal({ error, onScanAgain }) {
  const notice = {
    tone: 'danger',
    icon: 'alert-circle',
    title: getErrorMessage(error),
    ...NOTICES_BY_ERROR_CODE[error.code],
  };
  // `Notice` announces only its danger tone.
  useAnnouncement(notice.tone !== 'danger' && notice.title);

  return (
    <Notice {...notice}>
      {onScanAgain && (
        <Button isSmall variant="outlined" label={checkInStrings.scanAgain} onPress={onScanAgain} />
      )}
    </Notice>
  );
}
