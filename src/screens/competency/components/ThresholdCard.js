import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card, Inset } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { useTintStyle } from '../../../hooks/useTintStyle';
import { competencyStrings } from '../../../i18n/competency';
import { logStrings } from '../../../i18n/logs';

function describeOutcome({ requiredCount, verifiedCountsByRole: { performed }, isThresholdMet }) {
  if (requiredCount === 0) {
    const message = competencyStrings.formatVerifiedCount(performed);
    return {
      tone: 'neutral',
      icon: 'information-circle',
      title: competencyStrings.noThreshold,
      message,
    };
  }

  const message = competencyStrings.formatRequirement(performed, requiredCount);
  return isThresholdMet
    ? { tone: 'success', icon: 'checkmark-circle', title: competencyStrings.thresholdMet, message }
    : { tone: 'warning', icon: 'alert-circle', title: competencyStrings.thresholdNotMet, message };
}

export function ThresholdCard({ report }) {
  const { tone, icon, title, message } = describeOutcome(report);
  const tintStyle = useTintStyle(tone);

  return (
    <Card>
      <Row accessible gap="md" style={[styles.outcome, tintStyle]}>
        <Icon name={icon} size={42} color={tone} />
        <Column gap="none" fill>
          <AppText variant="stackTitle" color={tone}>
            {title}
          </AppText>
          <AppText color={tone}>{message}</AppText>
        </Column>
      </Row>

      <Row wrap align="stretch">
        {Object.entries(logStrings.roles).map(([role, label]) => (
          <Inset key={role} accessible gap="none" style={styles.roleCount}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="statistic">{report.countsByRole[role]}</AppText>
            <AppText variant="caption" color="textMuted">
              {competencyStrings.formatVerifiedCount(report.verifiedCountsByRole[role])}
            </AppText>
          </Inset>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { padding: SPACE.lg, borderRadius: RADIUS.tile },
  roleCount: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.xs },
});
