import { Button } from '../../../components/Button';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { commonStrings } from '../../../i18n/common';
import { logReviewStrings } from '../../../i18n/logs';
import { unverifyLog } from '../../../services/logsApi';

export function UnverifyButton({ resource, log }) {
  const { requestConfirmation } = useFeedback();
  const mutation = useRecordMutation(resource, {
    sendRequest: (apiClient) => unverifyLog(apiClient, resource, log),
    successMessage: logReviewStrings.unverified,
  });

  async function undoVerification() {
    const isConfirmed = await requestConfirmation({
      title: logReviewStrings.unverifyTitle,
      message: logReviewStrings.unverifyMessage,
      confirmLabel: commonStrings.undo,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      variant="dangerText"
      label={logReviewStrings.unverify}
      isBusy={mutation.isPending}
      onPress={undoVerification}
    />
  );
}
