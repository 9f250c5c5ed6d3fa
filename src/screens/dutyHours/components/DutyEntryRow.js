import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { VerificationBadges } from '../../../components/VerificationBadges';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { SHIFT_TYPE_APPEARANCES } from '../shifts';

export function DutyEntryRow({ entry }) {
  const problem = entry.syncFailure?.message ?? entry.rejectionReason;

  return (
    <LinkRow
      {...SHIFT_TYPE_APPEARANCES[entry.shiftType]}
      title={formatShiftTitle(entry)}
      subtitle={formatShiftSubtitle(entry)}
      routeName={ROUTE_NAMES.dutyEntry}
      params={{ id: entry.id }}
    >
      <Column gap="xs" style={styles.status}>
        <VerificationBadges record={entry} />
        {Boolean(problem) && (
          <AppText variant="caption" color="danger" numberOfLines={2}>
            {problem}
          </AppText>
        )}
      </Column>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: SPACE.xs },
});
