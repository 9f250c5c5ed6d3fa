import { memo } from 'react';

import { RecordRow, areRecordPropsEqual } from '../../../components/RecordRow';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatShiftSubtitle, formatShiftTitle } from '../../../utils/dutyHours';
import { SHIFT_TYPE_APPEARANCES } from '../shifts';

export const DutyEntryRow = memo(function DutyEntryRow({ record }) {
  return (
    <RecordRow
      {...SHIFT_TYPE_APPEARANCES[record.shiftType]}
      title={formatShiftTitle(record)}
      subtitle={formatShiftSubtitle(record)}
      routeName={ROUTE_NAMES.dutyEntry}
      record={record}
    />
  );
}, areRecordPropsEqual);
