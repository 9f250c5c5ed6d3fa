import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RejectEntrySheet } from './RejectEntrySheet';
import { ViewHoursButton } from './ViewHoursButton';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Inset } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { ReviewCard } from '../../../components/ReviewCard';
import { Touchable } from '../../../components/Touchable';
import { VerificationBadges } from '../../../components/VerificationBadges';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { formatTimeRange } from '../../../utils/dates';
import {
  formatHours,
  formatShiftSubtitle,
  formatShiftTitle,
  formatWeek,
} from '../../../utils/dutyHours';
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
          <EntryLine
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

function EntryLine({ entry, onReject }) {
  const navigation = useNavigation();

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate(ROUTE_NAMES.dutyEntry, { id: entry.id })}
        style={styles.entry}
      >
        <AppText variant="label">{formatShiftTitle(entry)}</AppText>
        <AppText variant="caption" color="textMuted">
          {entry.shiftType === 'regular'
            ? formatTimeRange(entry.start, entry.end)
            : formatShiftSubtitle(entry)}
        </AppText>
      </Touchable>
      {isPending(entry) ? (
        <Button
          variant="dangerText"
          label={hourVerificationStrings.reject}
          aria-label={`${hourVerificationStrings.reject} ${formatShiftTitle(entry)}`}
          onPress={onReject}
        />
      ) : (
        <VerificationBadges record={entry} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  entries: { paddingVertical: SPACE.xs },
  entry: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
});
