import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/designTokens';
import { scheduleStrings } from '../../../i18n/schedules';

/** A day on a rotation is not a day off, so its wording differs. */
export function EmptyDayRow({ isOnRotation = false }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={isOnRotation ? 'calendar-clear-outline' : 'cafe-outline'} />
      <AppText color="textMuted">
        {isOnRotation ? scheduleStrings.nothingBesidesRotation : scheduleStrings.nothingScheduled}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md } });
