import dayjs from 'dayjs';

import { Chip, ChipRow } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/FieldFrame';
import { dutyStrings } from '../../../i18n/dutyHours';
import { toggleValue } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { listWeekDates } from '../shifts';

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

/** Chooses further days of the week that holds `date`, as indexes from Monday. */
export function RepeatDaysField({ date, value: dayIndexes, onChange, error }) {
  const weekDates = listWeekDates(date);
  const isChosen = (index) => weekDates[index] === date || dayIndexes.includes(index);
  const hasAllWeekdays = MONDAY_TO_FRIDAY.every(isChosen);

  return (
    <FieldFrame
      label={dutyStrings.repeat}
      hint={dutyStrings.formatRepeatHint(formatDate(weekDates[0]))}
      error={error}
    >
      <ChipRow wrap>
        <Chip
          role="checkbox"
          aria-checked={hasAllWeekdays}
          label={dutyStrings.weekdays}
          isSelected={hasAllWeekdays}
          onPress={() =>
            onChange(hasAllWeekdays ? [] : [...new Set([...dayIndexes, ...MONDAY_TO_FRIDAY])])
          }
        />
        {weekDates.map((weekDate, index) => (
          <Chip
            key={weekDate}
            role="checkbox"
            aria-checked={isChosen(index)}
            aria-label={dayjs(weekDate).format('dddd')}
            label={dayjs(weekDate).format('ddd')}
            isSelected={isChosen(index)}
            disabled={weekDate === date}
            onPress={() => onChange(toggleValue(dayIndexes, index))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
