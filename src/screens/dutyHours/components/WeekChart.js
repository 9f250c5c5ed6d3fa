import dayjs from 'dayjs';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { FONTS, SPACE, TEXT_VARIANTS } from '../../../constants/designTokens';
import { useDesignTokens } from '../../../hooks/useDesignTokens';
import { dutyStrings } from '../../../i18n/dutyHours';
import { formatApiDate, getWeekStart, listWeekDates } from '../../../utils/dates';
import { formatHours, roundHours } from '../../../utils/dutyHours';
import { isCounted, sumHours } from '../shifts';

const CHART_HEIGHT = 124;
// The page's padding and the card's, on both sides.
const HORIZONTAL_INSET = 4 * SPACE.lg;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 7;
const BAR_WIDTH_RATIO = 0.75;
const MIN_AXIS_HOURS = 12;
// Leaves room for the value above the tallest bar.
const AXIS_HEADROOM_RATIO = 1.3;

function buildDays(entries) {
  const dates = listWeekDates();
  const weekStart = getWeekStart().valueOf();
  const recentEntries = entries.filter(
    (entry) => isCounted(entry) && Date.parse(entry.start) >= weekStart,
  );

  return dates.map((date) => {
    const dayEntries = recentEntries.filter((entry) => formatApiDate(entry.start) === date);
    return {
      weekday: dayjs(date).format('dddd'),
      hours: roundHours(sumHours(dayEntries)),
      hasCall: dayEntries.some((entry) => entry.shiftType === 'call'),
    };
  });
}

/** This week's hours by the day on which each shift starts, queued entries included. */
export function WeekChart({ entries }) {
  const { colors, tones } = useDesignTokens();
  const { width } = useWindowDimensions();
  const days = buildDays(entries);
  const maxHours = Math.max(MIN_AXIS_HOURS, ...days.map((day) => day.hours));

  function renderBar({ bar }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const workColor = bar.raw.hasCall ? tones.violet.text : colors.brand;
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={bar.value > 0 ? workColor : colors.divider}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <BarChart
        data={days}
        xKey="weekday"
        yKey="hours"
        width={width - HORIZONTAL_INSET - styles.chart.marginLeft - styles.chart.marginRight}
        height={CHART_HEIGHT}
        yDomain={[0, Math.ceil(maxHours * AXIS_HEADROOM_RATIO)]}
        barWidthRatio={BAR_WIDTH_RATIO}
        showValuesOnTopOfBars
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        labelStrategy="show"
        formatXLabel={(weekday) => weekday[0]}
        formatYLabel={(hours) => String(hours || '–')}
        renderBar={renderBar}
        accessibilityLabel={dutyStrings.formatChartLabel(
          days.map((day) => `${day.weekday} ${formatHours(day.hours)}`),
        )}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          text: colors.textPrimary,
          mutedText: colors.textMuted,
          typography: { fontFamily: FONTS.semibold, axisLabelSize: TEXT_VARIANTS.badge.fontSize },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart reserves padding for the axis that is hidden here.
  chart: { marginLeft: -2 * SPACE.lg, marginRight: -SPACE.md, marginVertical: -SPACE.md },
});
