import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { VerificationBadges } from '../../../components/VerificationBadges';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFontScale } from '../../../hooks/useFontScale';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { formatTimeRange } from '../../../utils/dates';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { isPending } from '../shifts';

// The status moves under the text when the text would get less width than this.
const MIN_TEXT_WIDTH = 125;

/** An entry of a `DutyWeekCard`, with its status or, while it is pending, Reject. */
export function DutyWeekEntryRow({ entry, onReject }) {
  const navigation = useNavigation();
  const minWidth = MIN_TEXT_WIDTH * useFontScale();

  return (
    <Row wrap gap="none" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate(ROUTE_NAMES.dutyEntry, { id: entry.id })}
        style={[styles.text, { minWidth }]}
      >
        <AppText variant="label">{formatShiftTitle(entry)}</AppText>
        <AppText variant="caption" color="textMuted">
          {entry.shiftType === 'regular'
            ? formatTimeRange(entry.start, entry.end)
            : formatShiftSubtitle(entry)}
        </AppText>
      </Touchable>
      {isPending(entry) ? (
        <Button
          variant="dangerText"
          label={hourVerificationStrings.reject}
          aria-label={`${hourVerificationStrings.reject} ${formatShiftTitle(entry)}`}
          onPress={onReject}
        />
      ) : (
        <VerificationBadges record={entry} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.sm },
  text: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
});
