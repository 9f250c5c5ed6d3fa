import dayjs from 'dayjs';

import { Chip, ChipRow } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/FieldFrame';
import { dutyStrings } from '../../../i18n/dutyHours';
import { toggleValue } from '../../../utils/collections';
import { formatDate, listWeekDates } from '../../../utils/dates';

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

/** Chooses days of the week that holds `date`, as indexes from Monday. None stands for `date`. */
export function ShiftDaysField({ date, value, onChange, error }) {
  const weekDates = listWeekDates(date);
  const dateIndex = weekDates.indexOf(date);
  const dayIndexes = value.length > 0 ? value : [dateIndex];
  const hasAllWeekdays = MONDAY_TO_FRIDAY.every((index) => dayIndexes.includes(index));

  function toggleDay(index) {
    const newIndexes = toggleValue(dayIndexes, index);
    onChange(newIndexes.every((newIndex) => newIndex === dateIndex) ? [] : newIndexes);
  }

  return (
    <FieldFrame
      label={dutyStrings.days}
      hint={dutyStrings.formatDaysHint(formatDate(weekDates[0]))}
      error={error}
    >
      <ChipRow wrap>
        {weekDates.map((weekDate, index) => (
          <Chip
            key={weekDate}
            role="checkbox"
            aria-checked={dayIndexes.includes(index)}
            aria-label={dayjs(weekDate).format('dddd')}
            label={dayjs(weekDate).format('ddd')}
            isSelected={dayIndexes.includes(index)}
            onPress={() => toggleDay(index)}
          />
        ))}
        <Chip
          role="checkbox"
          aria-checked={hasAllWeekdays}
          label={dutyStrings.weekdays}
          isSelected={hasAllWeekdays}
          onPress={() => onChange(hasAllWeekdays ? [] : MONDAY_TO_FRIDAY)}
        />
      </ChipRow>
    </FieldFrame>
  );
}
