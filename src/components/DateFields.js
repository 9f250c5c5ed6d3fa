import dayjs from 'dayjs';
import { useState } from 'react';

import { Chip, ChipGroup } from './ChipGroup';
import { FieldButton } from './FieldButton';
import { MIN_DATE } from '../constants/limits';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';
import {
  combineDateAndTime,
  formatApiDate,
  formatFieldTime,
  formatRelativeDate,
  formatTime,
  formatWeekdayDate,
} from '../utils/dates';

const RECENT_DAY_OFFSETS = [0, -1];

/** The platform's date picker for YYYY-MM-DD values. It is open while it is mounted. */
export function DatePicker({ title, value, minDate = MIN_DATE, maxDate, onChange, onClose }) {
  const { DateTimePicker } = useServices().adapters;
  // iOS shows a value before `minDate` as `minDate` without a change event, so Done would keep it.
  const date = value ?? formatApiDate();
  const initialDate = date < minDate ? minDate : date;

  function confirmDate(pickedDate) {
    onClose();
    onChange(formatApiDate(pickedDate));
  }

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={dayjs(initialDate).toDate()}
      minimumDate={dayjs(minDate).toDate()}
      maximumDate={maxDate && dayjs(maxDate).endOf('day').toDate()}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}

/** Chooses a YYYY-MM-DD date: with one tap for the `dayOffsets` from today, else in the picker. */
export function DateChips({ dayOffsets = RECENT_DAY_OFFSETS, minDate, maxDate, ...fieldProps }) {
  const { label, value, onChange } = fieldProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const options = dayOffsets.map((dayOffset) => {
    const date = formatApiDate(dayjs().add(dayOffset, 'day'));
    return {
      value: date,
      label: commonStrings.dueDatePresets[dayOffset] ?? formatRelativeDate(date),
    };
  });
  const isOtherDate = Boolean(value) && !options.some((option) => option.value === value);

  return (
    <>
      <ChipGroup
        wrap
        options={options}
        trailing={
          <Chip
            icon="calendar-outline"
            label={isOtherDate ? formatWeekdayDate(value) : commonStrings.other}
            isSelected={isOtherDate}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A field for a YYYY-MM-DD date. */
export function DateField({ value, onChange, minDate, maxDate, ...buttonProps }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <FieldButton
        icon="calendar-outline"
        text={value && formatWeekdayDate(value)}
        onPress={() => setIsPickerOpen(true)}
        {...buttonProps}
      />
      {isPickerOpen && (
        <DatePicker
          title={buttonProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A field for an HH:mm time of day. */
export function TimeField({ value, onChange, ...buttonProps }) {
  const { DateTimePicker } = useServices().adapters;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // On a fixed date, because today may lack the hour that a clock change skips.
  const time = combineDateAndTime(MIN_DATE, value);

  function confirmTime(date) {
    setIsPickerOpen(false);
    onChange(formatFieldTime(date));
  }

  return (
    <>
      <FieldButton text={formatTime(time)} onPress={() => setIsPickerOpen(true)} {...buttonProps} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={buttonProps.label}
          value={time.toDate()}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
