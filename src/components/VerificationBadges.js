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

/** Shows `record.status`, and `record.syncState` if it has one. */
export function VerificationBadges({ record }) {
  const { status = VERIFICATION_STATUSES.pending, syncState } = record;

  return (
    <Row gap="xs" wrap>
      <Badge label={verificationStrings.statuses[status]} {...APPEARANCES[status]} />
      {syncState && <SyncBadge syncState={syncState} />}
    </Row>
  );
}
