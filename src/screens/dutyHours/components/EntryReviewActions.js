import { useState } from 'react';

import { RejectEntrySheet } from './RejectEntrySheet';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { useEntryVerification } from '../hooks/useEntryVerification';

/** What an administrator can do with someone else's pending or verified entry. */
export function EntryReviewActions({ entry }) {
  const { verify, unverify } = useEntryVerification();
  const [isRejecting, setIsRejecting] = useState(false);

  if (entry.status === VERIFICATION_STATUSES.verified) {
    return (
      <Button
        variant="outlined"
        icon="lock-open-outline"
        label={hourVerificationStrings.unverify}
        isBusy={unverify.isPending}
        onPress={() => unverify.mutate([entry])}
      />
    );
  }

  return (
    <Row wrap>
      <Button
        variant="outlined"
        label={hourVerificationStrings.reject}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        fill
        icon="checkmark"
        label={hourVerificationStrings.approve}
        isBusy={verify.isPending}
        onPress={() => verify.mutate([entry])}
      />
      <RejectEntrySheet entry={entry} isOpen={isRejecting} onClose={() => setIsRejecting(false)} />
    </Row>
  );
}
