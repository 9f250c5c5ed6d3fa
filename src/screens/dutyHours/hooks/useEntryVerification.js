import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { commonStrings } from '../../../i18n/common';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { unverifyDutyEntries, verifyDutyEntries } from '../../../services/dutyHoursApi';

/** Returns the mutations `verify` and `unverify`. Each takes an array of entries. */
export function useEntryVerification() {
  const { showSuccess } = useFeedback();

  const unverify = useServerMutation({
    sendRequest: unverifyDutyEntries,
    resources: [RESOURCES.dutyEntries],
    successMessage: hourVerificationStrings.unverified,
  });
  const verify = useServerMutation({
    sendRequest: verifyDutyEntries,
    resources: [RESOURCES.dutyEntries],
    onSuccess: ({ items }) =>
      showSuccess(hourVerificationStrings.formatApproved(items.length), {
        label: commonStrings.undo,
        onPress: () => unverify.mutate(items),
      }),
  });

  return { verify, unverify };
}
