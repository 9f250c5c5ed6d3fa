import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../../hooks/useSession';
import { forecastStrings } from '../../../i18n/dutyHours';
import { joinDetails } from '../../../utils/text';
import { formatFindingLimit, formatFindingPeriod, formatWarning, getWarningKey } from '../findings';

const COLLAPSED_WARNING_COUNT = 5;

/** Lists forecast `warnings`. Without any it renders nothing: a forecast never calls a schedule safe. */
export function ForecastNotice({ warnings = [] }) {
  const { user } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;

  const shownWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  return (
    <Notice tone="warning" icon="trending-up" title={forecastStrings.formatTitle(warnings.length)}>
      {shownWarnings.map((warning) => (
        <Column key={getWarningKey(warning)} gap="none">
          <AppText variant="label">{formatWarning(warning, user.id)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(formatFindingPeriod(warning), formatFindingLimit(warning))}
          </AppText>
        </Column>
      ))}
      {shownWarnings.length < warnings.length && (
        <Button
          variant="outlined"
          isSmall
          label={forecastStrings.formatShowAll(warnings.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AppText variant="caption" color="warning">
        {forecastStrings.caveat}
      </AppText>
    </Notice>
  );
}
