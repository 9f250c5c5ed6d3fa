import { Badge } from './Badge';
import { Row } from './Layout';
import { SyncBadge } from './SyncBadge';
import { VERIFICATION_STATUSES } from '../constants/verification';
import { verificationStrings } from '../i18n/verification';

const APPEARANCES = {
  [VERIFICATION_STATUSES.pending]: { tone: 'info', icon: 'time-outline' },
  [VERIFICATION_STATUSES.verified]: { tone: 'success', icon: 'lock-closed' },
  [VERIFICATION_STATUSES.rejected]: { tone: 'danger', icon: 'close-circle' },
};

/** Shows `record.syncState`, if any, and the status, which a refused change does not have. */
export function VerificationBadges({ record }) {
  const { status = VERIFICATION_STATUSES.pending, syncState, syncFailure } = record;

  return (
    <Row gap="xs" wrap>
      {!syncFailure && (
        <Badge label={verificationStrings.statuses[status]} {...APPEARANCES[status]} />
      )}
      {syncState && <SyncBadge syncState={syncState} />}
    </Row>
  );
}
