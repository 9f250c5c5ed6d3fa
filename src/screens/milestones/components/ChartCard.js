import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { milestoneStrings } from '../../../i18n/milestones';
import { hasLevel } from '../milestoneFigures';

/** Frames `chart`, drawn from `chartProps`, with a title and legend. `children` go below it. */
export function ChartCard({ title, chartProps, chart, children }) {
  if (!chartProps.data.some(hasLevel)) {
    return (
      <Notice
        icon="stats-chart-outline"
        title={milestoneStrings.noRatingsTitle}
        message={milestoneStrings.noRatingsMessage}
      />
    );
  }

  return (
    <Card gap="none">
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <Row gap="md" aria-hidden>
          {chartProps.series.map(({ label, color }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </Row>
          ))}
        </Row>
      </Row>
      <Column align="center">{chart}</Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
