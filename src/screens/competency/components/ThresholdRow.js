import { StyleSheet } from 'react-native';

import { ThresholdBar } from './ThresholdBar';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/designTokens';
import { useFontScale } from '../../../hooks/useFontScale';
import { competencyStrings } from '../../../i18n/competency';

// The count moves under the name when the name would get less width than this.
const MIN_NAME_WIDTH = 130;

export function ThresholdRow({ report, onPress }) {
  const fontScale = useFontScale();
  const { procedureType, requiredCount, isThresholdMet } = report;
  const verifiedCount = report.verifiedCountsByRole.performed;
  const hasThreshold = requiredCount > 0;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row wrap>
        <Column fill style={{ minWidth: MIN_NAME_WIDTH * fontScale }}>
          <AppText variant="bodyStrong">{procedureType}</AppText>
        </Column>
        <AppText variant="caption" color="textMuted">
          {hasThreshold
            ? competencyStrings.formatFraction(verifiedCount, requiredCount)
            : competencyStrings.formatVerifiedCount(verifiedCount)}
        </AppText>
        {hasThreshold && (
          <Badge
            tone={isThresholdMet ? 'success' : 'neutral'}
            label={isThresholdMet ? competencyStrings.met : competencyStrings.notMet}
          />
        )}
      </Row>
      {hasThreshold && <ThresholdBar report={report} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.sm, paddingVertical: SPACE.md } });
