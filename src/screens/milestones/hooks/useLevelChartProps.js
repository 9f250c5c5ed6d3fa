import { useWindowDimensions } from 'react-native';

import { FONTS, SPACE, TEXT_VARIANTS } from '../../../constants/designTokens';
import { useDesignTokens } from '../../../hooks/useDesignTokens';
import { milestoneStrings } from '../../../i18n/milestones';
import { MAX_MILESTONE_LEVEL } from '../../../utils/answers';
import { formatLevel } from '../milestoneFigures';

const CHART_HEIGHT = 210;
const MAX_VISIBLE_POINT_COUNT = 6;
// The page's padding, and the part of the card's that the chart does not supply itself.
const HORIZONTAL_INSET = SPACE.lg + SPACE.xs;

function describePoint({ name, selfLevel, facultyLevel }, selfLabel) {
  const { faculty, notRated } = milestoneStrings;
  return `${name}: ${selfLabel} ${formatLevel(selfLevel, notRated)}, ${faculty} ${formatLevel(facultyLevel, notRated)}`;
}

/**
 * Returns the chart-kit props that plot own and faculty levels in a full-width card. Each of
 * `points` is `{ name, abbreviation, selfLevel, facultyLevel }`; a null level leaves a gap.
 */
export function useLevelChartProps(points, selfLabel) {
  const { colors, tones } = useDesignTokens();
  const windowWidth = useWindowDimensions().width;

  return {
    data: points,
    xKey: 'name',
    series: [
      { yKey: 'selfLevel', label: selfLabel, color: colors.brand },
      { yKey: 'facultyLevel', label: milestoneStrings.faculty, color: tones.info.text },
    ],
    width: windowWidth - 2 * HORIZONTAL_INSET,
    height: CHART_HEIGHT,
    yDomain: [0, MAX_MILESTONE_LEVEL],
    formatXLabel: (name) => points.find((point) => point.name === name).abbreviation,
    formatYLabel: (level) => (level === 0 ? '' : String(level)),
    scrollable: points.length > MAX_VISIBLE_POINT_COUNT,
    visiblePoints: MAX_VISIBLE_POINT_COUNT,
    showHorizontalGridLines: true,
    legend: false,
    accessibilityLabel: points.map((point) => describePoint(point, selfLabel)).join('; '),
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.textPrimary,
      mutedText: colors.textSecondary,
      typography: { fontFamily: FONTS.semibold, axisLabelSize: TEXT_VARIANTS.badge.fontSize },
    },
  };
}
