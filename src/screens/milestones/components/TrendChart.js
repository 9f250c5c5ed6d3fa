import { LineChart } from 'react-native-chart-kit/v2';

import { ChartCard } from './ChartCard';
import { milestoneStrings } from '../../../i18n/milestones';
import { useLevelChartProps } from '../hooks/useLevelChartProps';
import { formatPeriod, formatPeriodStart } from '../milestoneFigures';

const DOT_STYLE = { radius: 5, fill: 'series' };

/** `points` are the result of `listTrendPoints`. */
export function TrendChart({ points, selfLabel }) {
  const labelledPoints = points.map((point) => ({
    ...point,
    name: formatPeriod(point.startDate),
    abbreviation: formatPeriodStart(point.startDate),
  }));
  const chartProps = useLevelChartProps(labelledPoints, selfLabel);

  return (
    <ChartCard
      title={milestoneStrings.trend}
      chartProps={chartProps}
      chart={<LineChart {...chartProps} connectNulls={false} dots={DOT_STYLE} initialIndex="end" />}
    />
  );
}
