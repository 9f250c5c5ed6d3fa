// A shift has the instants `start` and `end`. Its `times` are the same without a date:
// `{ startTime, endTime, endDayOffset }`, in the device's time zone.
import dayjs from 'dayjs';

import { VERIFICATION_STATUSES } from '../../constants/verification';
import { dutyStrings } from '../../i18n/dutyHours';
import { buildOptions } from '../../utils/collections';
import {
  combineDateAndTime,
  formatApiDate,
  formatFieldTime,
  getWeekStart,
} from '../../utils/dates';
import { getShiftHours } from '../../utils/dutyHours';

export const SHIFT_TYPE_OPTIONS = buildOptions(dutyStrings.shiftTypes);

export const SHIFT_TYPE_APPEARANCES = {
  regular: { icon: 'sunny-outline', tone: 'accent' },
  call: { icon: 'moon-outline', tone: 'violet' },
  moonlighting: { icon: 'briefcase-outline', tone: 'info' },
};

export function compareNewestFirst(first, second) {
  return Date.parse(second.start) - Date.parse(first.start);
}

export function isCounted(entry) {
  return entry.status !== VERIFICATION_STATUSES.rejected && !entry.syncFailure;
}

export function isPending(entry) {
  return entry.status === VERIFICATION_STATUSES.pending;
}

export function sumHours(entries) {
  return entries.filter(isCounted).reduce((total, entry) => total + getShiftHours(entry), 0);
}

export function hasOverlap(shift, otherShifts) {
  const [start, end] = [Date.parse(shift.start), Date.parse(shift.end)];
  return otherShifts.some(
    (other) => Date.parse(other.start) < end && start < Date.parse(other.end),
  );
}

/** Returns `{ weekStart, shifts }` for each week, in the order of `shifts`. */
export function groupByWeek(shifts) {
  const weeks = new Map();
  for (const shift of shifts) {
    const weekStart = formatApiDate(getWeekStart(shift.start));
    if (!weeks.has(weekStart)) weeks.set(weekStart, { weekStart, shifts: [] });
    weeks.get(weekStart).shifts.push(shift);
  }
  return [...weeks.values()];
}

/** Returns what repeats of a shift from day to day: its `shiftType` and `times`. */
export function getShiftPattern({ start, end, shiftType }) {
  const times = {
    startTime: formatFieldTime(start),
    endTime: formatFieldTime(end),
    endDayOffset: dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day'),
  };
  return { shiftType, times };
}

export function buildShift(date, { shiftType, times }) {
  const endDate = formatApiDate(dayjs(date).add(times.endDayOffset, 'day'));
  return {
    start: combineDateAndTime(date, times.startTime).toISOString(),
    end: combineDateAndTime(endDate, times.endTime).toISOString(),
    shiftType,
  };
}
