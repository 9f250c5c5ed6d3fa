import { CommentSheet } from '../../../components/CommentSheet';
import { RESOURCES } from '../../../constants/resources';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { rejectDutyEntry } from '../../../services/dutyHoursApi';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';

export function RejectEntrySheet({ entry, userName, isOpen, onClose }) {
  const reject = useServerMutation({
    sendRequest: (apiClient, reason) => rejectDutyEntry(apiClient, entry, reason),
    resources: [RESOURCES.dutyEntries],
    successMessage: hourVerificationStrings.rejected,
    isErrorShownInline: true,
  });

  return (
    <CommentSheet
      isOpen={isOpen}
      onClose={onClose}
      title={hourVerificationStrings.rejectTitle}
      message={joinDetails(userName, formatShiftTitle(entry), formatShiftSubtitle(entry))}
      label={hourVerificationStrings.reason}
      requiredMessage={hourVerificationStrings.reasonRequired}
      confirmLabel={hourVerificationStrings.rejectConfirm}
      isDestructive
      mutation={reject}
    />
  );
}
