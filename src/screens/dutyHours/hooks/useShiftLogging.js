import { randomUUID } from 'expo-crypto';

import { RESOURCES } from '../../../constants/resources';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { dutyStrings } from '../../../i18n/dutyHours';
import { formatShiftTitle } from '../../../utils/dutyHours';

/** Returns `logShifts(shifts)`, which queues new entries, offers Undo, and tells if it succeeded. */
export function useShiftLogging() {
  const { syncQueue } = useServices();
  const { showSuccess, showError } = useFeedback();

  return async function logShifts(shifts) {
    const changes = shifts.map(({ start, end, shiftType }) => ({
      resource: RESOURCES.dutyEntries,
      id: randomUUID(),
      baseRevision: 0,
      payload: { start, end, shiftType },
      preview: { status: VERIFICATION_STATUSES.pending },
    }));

    function undoChanges() {
      const deletions = changes.map(({ payload, ...change }) =>
        syncQueue.deleteRecord({ ...change, preview: payload }),
      );
      return Promise.all(deletions).catch(showError);
    }

    try {
      await Promise.all(changes.map((change) => syncQueue.saveRecord(change)));
    } catch (error) {
      showError(error);
      return false;
    }

    const description =
      shifts.length === 1
        ? formatShiftTitle(shifts[0])
        : dutyStrings.formatShiftCount(shifts.length);
    showSuccess(dutyStrings.formatLogged(description), {
      label: commonStrings.undo,
      onPress: undoChanges,
    });
    return true;
  };
}
