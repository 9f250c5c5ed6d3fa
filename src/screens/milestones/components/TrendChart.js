import { LineChart } from 'react-native-chart-kit/v2';

import { ChartCard } from './ChartCard';
import { milestoneStrings } from '../../../i18n/milestones';
import { useLevelChartProps } from '../hooks/useLevelChartProps';
import { formatPeriod, formatPeriodStart } from '../milestoneFigures';

// The faculty line is drawn last. Dashes and smaller dots keep an equal own level visible below it.
const LINE_STYLES = {
  selfLevel: { dot: { radius: 6.5, fill: 'series', strokeWidth: 0 } },
  facultyLevel: { dot: { radius: 4, fill: 'series', strokeWidth: 0 }, strokeDasharray: [5, 8] },
};

/** `points` are the result of `listTrendPoints`. */
export function TrendChart({ points, selfLabel }) {
  const labelledPoints = points.map((point) => ({
    ...point,
    name: formatPeriod(point.startDate),
    abbreviation: formatPeriodStart(point.startDate),
  }));
  const chartProps = useLevelChartProps(labelledPoints, selfLabel);
  const series = chartProps.series.map((line) => ({ ...line, ...LINE_STYLES[line.yKey] }));

  return (
    <ChartCard
      title={milestoneStrings.trend}
      chartProps={chartProps}
      chart={<LineChart {...chartProps} series={series} connectNulls={false} initialIndex="end" />}
    />
  );
}
