import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useColor } from '../../../hooks/useDesignTokens';
import { formatTime } from '../../../utils/dates';
import { ConferenceStatusBadge } from '../../conferences/components/ConferenceStatusBadge';
import { KIND_COLORS } from '../scheduleEntries';
import { formatEntrySubtitle, formatTimeLines } from '../scheduleFormats';

// Every row reserves the width of the longest time, so that the bars line up.
const TIME_CHARACTER_WIDTH = 8.5;
const TIME_COLUMN_WIDTH = formatTime(dayjs().endOf('day')).length * TIME_CHARACTER_WIDTH;
const MAX_TIME_FONT_SCALE = 1.4;

/** One entry in the list of `date`. A conference opens its detail. */
export function ScheduleEntryRow({ entry, date, now }) {
  const navigation = useNavigation();
  const barColor = useColor(entry.isCancelled ? 'controlBorder' : KIND_COLORS[entry.kind]);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  const [firstLine, secondLine] = formatTimeLines(entry, date);
  const isConference = entry.kind === 'conference';
  const openConference = () => navigation.navigate(ROUTE_NAMES.conference, { id: entry.sessionId });

  return (
    <ListRow
      title={entry.title}
      subtitle={formatEntrySubtitle(entry, date)}
      onPress={isConference ? openConference : undefined}
      leading={
        <Row style={styles.leading}>
          <Column gap="none" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
              {firstLine}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
            >
              {secondLine}
            </AppText>
          </Column>
          <View style={[styles.bar, { backgroundColor: barColor }]} />
        </Row>
      }
    >
      {isConference && <ConferenceStatusBadge conference={entry} now={now} isInRow />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'stretch' },
  bar: { alignSelf: 'stretch', width: SPACE.xs, borderRadius: RADIUS.full },
});
