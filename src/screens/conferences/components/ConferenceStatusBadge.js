import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/designTokens';
import { checkInStrings, conferenceStrings } from '../../../i18n/conferences';
import { isCheckInOpen } from '../checkInWindow';

/** Returns the props of the badge, or null for a conference with nothing to point out. */
export function getStatusBadge(conference, now) {
  if (conference.isCancelled)
    return { tone: 'danger', icon: 'close', label: conferenceStrings.cancelled };
  if (conference.attendedAt)
    return { tone: 'success', icon: 'checkmark', label: conferenceStrings.attended };
  if (isCheckInOpen(conference, now)) return { tone: 'accent', label: checkInStrings.isOpen };
  return null;
}

/** Takes a conference or its schedule entry. `isInRow` spaces it for a line of a `ListRow`. */
export function ConferenceStatusBadge({ conference, now, isInRow = false }) {
  const status = getStatusBadge(conference, now);
  if (!status) return null;

  return (
    <Row style={isInRow && styles.rowLine}>
      <Badge {...status} />
    </Row>
  );
}

const styles = StyleSheet.create({ rowLine: { marginTop: SPACE.xs } });
