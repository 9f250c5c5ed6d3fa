import { useState } from 'react';

import { RejectionSheet } from './RejectionSheet';
import { Button } from '../../../components/Button';
import { SelectionFooter } from '../../../components/SelectionControls';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { logReviewStrings } from '../../../i18n/logs';
import { LOG_RESOURCES, rejectLogs, verifyLogs } from '../../../services/logsApi';

export function BatchReviewActions({ selection }) {
  const [isRejecting, setIsRejecting] = useState(false);
  const logs = selection.selectedItems;

  // The requests resolve with the count, because a live update can empty the selection first.
  const verification = useServerMutation({
    sendRequest: (apiClient) => verifyLogs(apiClient, logs).then(() => logs.length),
    resources: LOG_RESOURCES,
    successMessage: logReviewStrings.formatVerifiedCount,
    onSuccess: selection.stopSelecting,
  });
  const rejection = useServerMutation({
    sendRequest: (apiClient, reason) => rejectLogs(apiClient, logs, reason).then(() => logs.length),
    resources: LOG_RESOURCES,
    successMessage: logReviewStrings.formatRejectedCount,
    onSuccess: selection.stopSelecting,
    isErrorShownInline: true,
  });

  return (
    <>
      <SelectionFooter
        selection={selection}
        icon="checkmark"
        label={logReviewStrings.formatVerifyCount(logs.length)}
        isBusy={verification.isPending}
        onPress={verification.mutate}
      />
      <Button
        variant="dangerText"
        label={logReviewStrings.rejectSelected}
        disabled={logs.length === 0}
        onPress={() => setIsRejecting(true)}
      />
      <RejectionSheet
        logCount={logs.length}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        mutation={rejection}
      />
    </>
  );
}
