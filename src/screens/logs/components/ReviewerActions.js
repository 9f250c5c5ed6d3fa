import { useState } from 'react';

import { RejectionSheet } from './RejectionSheet';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { logReviewStrings } from '../../../i18n/logs';
import { rejectLog, verifyLog } from '../../../services/logsApi';

export function ReviewerActions({ resource, log, verifiedRole }) {
  const [isRejecting, setIsRejecting] = useState(false);

  const verification = useRecordMutation(resource, {
    sendRequest: (apiClient) => verifyLog(apiClient, resource, log, verifiedRole),
    successMessage: logReviewStrings.verified,
  });
  const rejection = useRecordMutation(resource, {
    sendRequest: (apiClient, reason) => rejectLog(apiClient, resource, log, reason),
    successMessage: logReviewStrings.rejected,
    isErrorShownInline: true,
  });

  return (
    <Row wrap>
      <Button
        variant="outlined"
        label={logReviewStrings.reject}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        fill
        icon="checkmark"
        label={logReviewStrings.verify}
        isBusy={verification.isPending}
        onPress={verification.mutate}
      />
      <RejectionSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        mutation={rejection}
      />
    </Row>
  );
}
