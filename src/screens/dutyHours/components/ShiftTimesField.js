import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TimeField } from '../../../components/DateFields';
import { FieldFrame } from '../../../components/FieldFrame';
import { Column, Grid } from '../../../components/Layout';
import { dutyStrings } from '../../../i18n/dutyHours';
import { applyTimeChange } from '../entryForm';

const END_DAY_OPTIONS = dutyStrings.endDayOffsets.map((label, value) => ({ value, label }));

/** Edits `{ startTime, endTime, endDayOffset }`. */
export function ShiftTimesField({ value: times, onChange, error }) {
  return (
    <Column gap="lg">
      <FieldFrame error={error}>
        <Grid columnCount={2} gap="md">
          <TimeField
            label={dutyStrings.start}
            value={times.startTime}
            onChange={(startTime) => onChange(applyTimeChange(times, { startTime }))}
          />
          <TimeField
            label={dutyStrings.end}
            value={times.endTime}
            onChange={(endTime) => onChange(applyTimeChange(times, { endTime }))}
          />
        </Grid>
      </FieldFrame>
      <ChoiceGroup
        label={dutyStrings.endDay}
        options={END_DAY_OPTIONS}
        value={times.endDayOffset}
        onChange={(endDayOffset) => onChange({ ...times, endDayOffset })}
      />
    </Column>
  );
}
