import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Layout';
import { VerificationBadges } from './VerificationBadges';
import { SPACE } from '../constants/designTokens';

/** The foot of a logged record's row: its badges, and why it failed or was rejected. */
export function RecordStatus({ record }) {
  const reason = record.syncFailure?.message ?? record.rejectionReason;

  return (
    <Column gap="xs" style={styles.status}>
      <VerificationBadges record={record} />
      {Boolean(reason) && (
        <AppText variant="caption" color="danger" numberOfLines={2}>
          {reason}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: SPACE.xs } });
