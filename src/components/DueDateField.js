import dayjs from 'dayjs';

import { ControlledField } from './ControlledField';
import { DateChips } from './DateFields';
import { assignmentStrings } from '../i18n/assignments';
import { formatApiDate } from '../utils/dates';

const DUE_DAY_OFFSETS = [7, 14];

export function getDefaultDueDate() {
  return formatApiDate(dayjs().add(DUE_DAY_OFFSETS[0], 'day'));
}

/** The form's `dueAt`, as a YYYY-MM-DD date. */
export function DueDateField(fieldProps) {
  return (
    <ControlledField
      name="dueAt"
      component={DateChips}
      label={assignmentStrings.dueDate}
      dayOffsets={DUE_DAY_OFFSETS}
      {...fieldProps}
    />
  );
}
