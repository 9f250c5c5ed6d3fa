import { RecordRow } from '../../../components/RecordRow';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { SHIFT_TYPE_APPEARANCES } from '../shifts';

export function DutyEntryRow({ entry }) {
  return (
    <RecordRow
      {...SHIFT_TYPE_APPEARANCES[entry.shiftType]}
      title={formatShiftTitle(entry)}
      subtitle={formatShiftSubtitle(entry)}
      routeName={ROUTE_NAMES.dutyEntry}
      record={entry}
    />
  );
}
