import dayjs from 'dayjs';

import { DateField, TimeField } from '../../../components/DateFields';
import { FieldFrame } from '../../../components/FieldFrame';
import { Grid } from '../../../components/Layout';
import { scheduleStrings } from '../../../i18n/schedules';
import { combineDateAndTime, formatApiDate, formatFieldTime } from '../../../utils/dates';
import { formatDuration } from '../scheduleFormats';

export const TIME_RANGE_RULES = {
  validate: ({ start, end }) => dayjs(end).isAfter(start) || scheduleStrings.endBeforeStart,
};

/** Edits `{ start, end }`, two instants. Moving the start keeps the duration. */
export function TimeRangeField({ value: { start, end }, onChange, error }) {
  const [startDate, endDate] = [start, end].map(formatApiDate);
  const [startTime, endTime] = [start, end].map(formatFieldTime);
  const hint = dayjs(end).isAfter(start) && scheduleStrings.formatLasts(formatDuration(start, end));

  function changeStart(date, time) {
    const newStart = combineDateAndTime(date, time);
    const newEnd = newStart.add(dayjs(end).diff(start), 'millisecond');
    onChange({ start: newStart.toISOString(), end: newEnd.toISOString() });
  }

  function changeEndDate(date) {
    onChange({ start, end: combineDateAndTime(date, endTime).toISOString() });
  }

  /** A time at or before the start means the next day. */
  function changeEndTime(time) {
    const newEnd = combineDateAndTime(endDate, time);
    onChange({ start, end: newEnd.add(newEnd.isAfter(start) ? 0 : 1, 'day').toISOString() });
  }

  return (
    <FieldFrame hint={hint} error={error}>
      <Grid columnCount={2} gap="md">
        <DateField
          icon={null}
          label={scheduleStrings.startDate}
          value={startDate}
          onChange={(date) => changeStart(date, startTime)}
        />
        <TimeField
          label={scheduleStrings.startTime}
          value={startTime}
          onChange={(time) => changeStart(startDate, time)}
        />
        <DateField
          icon={null}
          label={scheduleStrings.endDate}
          value={endDate}
          minDate={startDate}
          onChange={changeEndDate}
        />
        <TimeField label={scheduleStrings.endTime} value={endTime} onChange={changeEndTime} />
      </Grid>
    </FieldFrame>
  );
}
