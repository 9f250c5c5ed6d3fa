import { FindingCard } from './FindingCard';
import { ViewHoursButton } from './ViewHoursButton';
import { AppText } from '../../../components/AppText';
import { QueryList } from '../../../components/QueryList';
import { forecastStrings } from '../../../i18n/dutyHours';
import { formatWarning, getWarningKey } from '../findings';

/** The program's forecast warnings that match `filter`, a `{ userId, rule }`. */
export function AtRiskList({ query, filter: { userId, rule }, onClearFilter }) {
  const warnings = query.data?.filter(
    (warning) => (!userId || warning.userId === userId) && (!rule || warning.rule === rule),
  );

  return (
    <QueryList
      query={query}
      items={warnings}
      hasCardItems
      getKey={getWarningKey}
      header={
        warnings?.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {forecastStrings.caveat}
          </AppText>
        )
      }
      renderItem={(warning) => (
        <FindingCard
          finding={warning}
          tone="warning"
          actions={<ViewHoursButton userId={warning.userId} userName={warning.userName} />}
        >
          <AppText color="textSecondary">{formatWarning(warning)}</AppText>
        </FindingCard>
      )}
      onClearFilter={onClearFilter}
      empty={{
        icon: 'trending-up',
        tone: 'neutral',
        title: forecastStrings.emptyTitle,
        message: forecastStrings.caveat,
      }}
    />
  );
}
