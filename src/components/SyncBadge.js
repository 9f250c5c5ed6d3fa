import { Badge } from './Badge';
import { commonStrings } from '../i18n/common';
import { SYNC_STATES } from '../sync/queueRules';

const APPEARANCES = {
  [SYNC_STATES.local]: { tone: 'warning', icon: 'phone-portrait-outline' },
  [SYNC_STATES.synced]: { tone: 'neutral', icon: 'cloud-done-outline' },
  [SYNC_STATES.failed]: { tone: 'danger', icon: 'alert-circle' },
};

export function SyncBadge({ syncState }) {
  return <Badge label={commonStrings.sync.states[syncState]} {...APPEARANCES[syncState]} />;
}
