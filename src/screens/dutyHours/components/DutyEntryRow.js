import { LinkRow } from '../../../components/LinkRow';
import { RecordStatus } from '../../../components/RecordStatus';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { SHIFT_TYPE_APPEARANCES } from '../shifts';

export function DutyEntryRow({ entry }) {
  return (
    <LinkRow
      {...SHIFT_TYPE_APPEARANCES[entry.shiftType]}
      title={formatShiftTitle(entry)}
      subtitle={formatShiftSubtitle(entry)}
      routeName={ROUTE_NAMES.dutyEntry}
      params={{ id: entry.id }}
    >
      <RecordStatus record={entry} />
    </LinkRow>
  );
}
