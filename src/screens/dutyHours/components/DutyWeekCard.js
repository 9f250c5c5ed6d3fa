import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DutyWeekEntryRow } from './DutyWeekEntryRow';
import { RejectEntrySheet } from './RejectEntrySheet';
import { ViewHoursButton } from './ViewHoursButton';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Inset } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ReviewCard } from '../../../components/ReviewCard';
import { SPACE } from '../../../constants/designTokens';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { formatHours, formatWeek } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { useEntryVerification } from '../hooks/useEntryVerification';
import { isPending } from '../shifts';

/** One person's week, for an administrator. Without `showsPerson`, the week is its title. */
export function DutyWeekCard({ week, showsPerson = false }) {
  const isCompact = useIsCompact();
  const { verify } = useEntryVerification();
  const [rejection, setRejection] = useState({ entryId: null, isOpen: false });
  const entryToReject = week.entries.find((entry) => entry.id === rejection.entryId);
  const pendingEntries = week.entries.filter(isPending);
  const hasPendingEntries = pendingEntries.length > 0;

  const weekTitle = joinDetails(formatWeek(week.weekStart), formatHours(week.totalHours));
  const heading = showsPerson
    ? { personName: week.userName, subtitle: weekTitle }
    : { title: weekTitle, leading: <IconTile icon="calendar-outline" /> };

  const actions = (showsPerson || hasPendingEntries) && (
    <>
      {showsPerson && <ViewHoursButton userId={week.userId} userName={week.userName} />}
      {hasPendingEntries && (
        <Button
          variant="tonal"
          isSmall
          fill
          icon={isCompact ? undefined : 'checkmark'}
          label={hourVerificationStrings.formatApproveCount(pendingEntries.length)}
          accessibilityHint={joinDetails(week.userName, weekTitle)}
          isBusy={verify.isPending}
          onPress={() => verify.mutate(pendingEntries)}
        />
      )}
    </>
  );

  return (
    <ReviewCard
      {...heading}
      badge={week.hasViolation && <Badge tone="danger" label={hourVerificationStrings.violation} />}
      actions={actions}
    >
      <Inset gap="none" style={styles.entries}>
        {week.entries.map((entry) => (
          <DutyWeekEntryRow
            key={entry.id}
            entry={entry}
            onReject={() => setRejection({ entryId: entry.id, isOpen: true })}
          />
        ))}
      </Inset>
      {entryToReject && (
        <RejectEntrySheet
          key={entryToReject.id}
          entry={entryToReject}
          userName={week.userName}
          isOpen={rejection.isOpen}
          onClose={() => setRejection({ ...rejection, isOpen: false })}
        />
      )}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  entries: { paddingVertical: SPACE.xs },
});
