import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/designTokens';
import { peopleStrings } from '../../../i18n/people';

function getBadgeProps({ isActive, hasPassword, activatedAt, setupCodeExpiresAt }) {
  if (!isActive) return { label: peopleStrings.deactivated, tone: 'neutral' };
  if (hasPassword) return null;
  if (!setupCodeExpiresAt) return { label: peopleStrings.needsCode, tone: 'warning' };
  return { label: activatedAt ? peopleStrings.passwordReset : peopleStrings.invited, tone: 'info' };
}

/** Says why `member` cannot sign in, and renders nothing if they can. */
export function AccountStatusBadge({ member }) {
  const badgeProps = getBadgeProps(member);
  if (!badgeProps) return null;

  return (
    <Row style={styles.row}>
      <Badge {...badgeProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xs },
});
