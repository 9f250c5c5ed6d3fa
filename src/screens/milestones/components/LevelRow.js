import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/designTokens';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { milestoneStrings } from '../../../i18n/milestones';
import { formatLevel } from '../milestoneFigures';

/** A `ListRow` with the `selfLevel` and `facultyLevel` of `levels` as badges. */
export function LevelRow({ levels, selfLabel, ...rowProps }) {
  const isCompact = useIsCompact();
  const badges = (
    <Row gap="xs" wrap={isCompact} style={isCompact && styles.badgesBelowTitle}>
      <Badge tone="accent" label={`${selfLabel} ${formatLevel(levels.selfLevel)}`} />
      <Badge
        tone="info"
        label={`${milestoneStrings.faculty} ${formatLevel(levels.facultyLevel)}`}
      />
    </Row>
  );

  return isCompact ? (
    <ListRow {...rowProps}>{badges}</ListRow>
  ) : (
    <ListRow {...rowProps} trailing={badges} />
  );
}

const styles = StyleSheet.create({
  badgesBelowTitle: { paddingTop: SPACE.xs },
});
