import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Inset } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ReviewCard } from '../../../components/ReviewCard';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { commonStrings } from '../../../i18n/common';
import { violationStrings } from '../../../i18n/dutyHours';
import { joinDetails } from '../../../utils/text';
import { formatFindingLimit, formatFindingPeriod, formatMeasuredValue } from '../findings';

/** The measured value of a violation or warning, beside its limit and above its period. */
export function FindingFigure({ finding, tone }) {
  const { unit } = violationStrings.rules[finding.rule];

  return (
    <Inset gap="none">
      <Row gap="xs" align="baseline" wrap>
        <AppText variant="statistic" color={tone}>
          {formatMeasuredValue(finding)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(unit, formatFindingLimit(finding))}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {formatFindingPeriod(finding)}
      </AppText>
    </Inset>
  );
}

/** A card about someone else's violation or warning. */
export function FindingCard({ finding, tone, actions, children }) {
  const isCompact = useIsCompact();
  const ruleLabel = violationStrings.rules[finding.rule].label;
  const level = finding.pgyLevel && commonStrings.formatPgyLevel(finding.pgyLevel);

  return (
    <ReviewCard
      personName={finding.userName}
      subtitle={joinDetails(level, isCompact && ruleLabel)}
      badge={!isCompact && <Badge tone={tone} label={ruleLabel} />}
      actions={actions}
    >
      <FindingFigure finding={finding} tone={tone} />
      {children}
    </ReviewCard>
  );
}
