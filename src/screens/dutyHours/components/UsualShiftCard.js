import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { dutyStrings } from '../../../i18n/dutyHours';
import { formatRelativeDate, formatTimeRange } from '../../../utils/dates';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useLeavePeriods } from '../hooks/useDutyRecords';
import { useShiftLogging } from '../hooks/useShiftLogging';
import { findUnloggedUsualShift } from '../usualShift';

export function UsualShiftCard({ entries }) {
  const { records: leavePeriods = [] } = useLeavePeriods();
  const logShifts = useShiftLogging();
  const shift = findUnloggedUsualShift(entries, leavePeriods, useCurrentTime());
  // The card offers an earlier day next, which a double tap must not log too.
  const addShift = useDoubleTapGuard(() => logShifts([shift]));
  if (!shift) return null;

  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        tone="accent"
        title={dutyStrings.usualShifts[shift.shiftType]}
        subtitle={`${formatRelativeDate(shift.start)}, ${formatTimeRange(shift.start, shift.end)}`}
        trailing={
          <Button
            variant="tonal"
            isSmall
            label={dutyStrings.add}
            aria-label={dutyStrings.addUsualShift}
            onPress={addShift}
          />
        }
      />
    </RowGroup>
  );
}
