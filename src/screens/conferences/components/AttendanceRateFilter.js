import { ChipRow } from '../../../components/ChipGroup';
import { PickerChip } from '../../../components/PickerField';
import { USER_ROLES } from '../../../constants/roles';
import { commonStrings } from '../../../i18n/common';
import { attendanceStrings } from '../../../i18n/conferences';
import { buildOptions } from '../../../utils/collections';

const PERIOD_OPTIONS = buildOptions(attendanceStrings.periods);
const ROLE_OPTIONS = Object.values(USER_ROLES).map((role) => ({
  value: role,
  label: commonStrings.groups[role],
}));

/** Edits `{ role, period }`. A null `period` is the academic year. */
export function AttendanceRateFilter({ filter, onChange }) {
  return (
    <ChipRow>
      <PickerChip
        title={attendanceStrings.role}
        allLabel={commonStrings.groups.everyone}
        options={ROLE_OPTIONS}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      <PickerChip
        title={attendanceStrings.period}
        allLabel={attendanceStrings.academicYear}
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
    </ChipRow>
  );
}
