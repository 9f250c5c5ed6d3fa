import dayjs from 'dayjs';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { useColor } from '../../../hooks/useDesignTokens';
import { useStyles } from '../../../hooks/useStyles';
import { scheduleStrings } from '../../../i18n/schedules';
import { joinDetails } from '../../../utils/text';
import { KIND_COLORS } from '../scheduleEntries';

// Seven days share one line, which has no room for larger text.
const MAX_DAY_FONT_SCALE = 1.4;
const DOT_SIZE = 5;

/** A day of the week strip, with a dot for each kind among its `entries`. */
export function WeekStripDay({ date, entries, isToday, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const day = dayjs(date);
  const kinds = [
    ...new Set(entries.filter((entry) => !entry.isCancelled).map((entry) => entry.kind)),
  ];
  const kindLabels = kinds.map((kind) => scheduleStrings.kinds[kind]);

  function getTextColor(defaultColor) {
    if (isSelected) return 'onFill';
    return isToday ? 'accent' : defaultColor;
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(day.format('dddd, MMMM D'), ...kindLabels)}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="badge"
        color={getTextColor('textMuted')}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {day.format('ddd')}
      </AppText>
      <AppText
        variant="section"
        color={getTextColor('textPrimary')}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {day.format('D')}
      </AppText>
      <Row style={styles.dots}>
        {kinds.map((kind) => (
          <Dot key={kind} color={isSelected ? 'onFill' : KIND_COLORS[kind]} />
        ))}
      </Row>
    </Touchable>
  );
}

function Dot({ color }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.dot, { backgroundColor: useColor(color) }]} />;
}

const createStyles = ({ colors, tones }) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
  today: { backgroundColor: tones.accent.tint },
  selectedDay: { backgroundColor: colors.buttonFill },
  dots: { gap: 3, height: DOT_SIZE, marginTop: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
});
