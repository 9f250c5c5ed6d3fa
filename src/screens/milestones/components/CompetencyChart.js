import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { ChartCard } from './ChartCard';
import { LevelRow } from './LevelRow';
import { Button } from '../../../components/Button';
import { SPACE } from '../../../constants/designTokens';
import { milestoneStrings } from '../../../i18n/milestones';
import { useLevelChartProps } from '../hooks/useLevelChartProps';

const BAR_RADIUS = 4;

/** A card with own and faculty levels for the `competencies` of one review period. */
export function CompetencyChart({ competencies, selfLabel }) {
  const [showsFigures, setShowsFigures] = useState(false);
  const chartProps = useLevelChartProps(competencies, selfLabel);

  return (
    <ChartCard
      title={milestoneStrings.byCompetency}
      chartProps={chartProps}
      chart={<BarChart {...chartProps} barRadius={BAR_RADIUS} labelStrategy="show" />}
    >
      {showsFigures &&
        competencies.map((competency) => (
          <LevelRow
            key={competency.name}
            title={milestoneStrings.formatCompetency(competency)}
            levels={competency}
            selfLabel={selfLabel}
          />
        ))}
      <Button
        variant="text"
        aria-expanded={showsFigures}
        label={showsFigures ? milestoneStrings.hideFigures : milestoneStrings.showFigures}
        onPress={() => setShowsFigures(!showsFigures)}
        style={styles.toggle}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  toggle: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
});
