// A shift has the instants `start` and `end`. Its `times` are the same without a date:
// `{ startTime, endTime, endDayOffset }`, in the device's time zone.
import dayjs from 'dayjs';

import { VERIFICATION_STATUSES } from '../../constants/verification';
import { dutyStrings } from '../../i18n/dutyHours';
import {
  DAYS_PER_WEEK,
  combineDateAndTime,
  formatApiDate,
  formatFieldTime,
  getWeekStart,
} from '../../utils/dates';
import { getShiftHours } from '../../utils/dutyHours';

const MAX_SHIFT_HOURS = 36;
// Few enough that the usual shift follows a new rotation within its first week.
const RECENT_ENTRY_COUNT = 6;
const DEFAULT_PATTERN = {
  shiftType: 'regular',
  times: { startTime: '07:00', endTime: '17:00', endDayOffset: 0 },
};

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

export function sumHours(entries) {
  return entries.filter(isCounted).reduce((total, entry) => total + getShiftHours(entry), 0);
}

export function hasOverlap(shift, otherShifts) {
  const [start, end] = [Date.parse(shift.start), Date.parse(shift.end)];
  return otherShifts.some(
    (other) => Date.parse(other.start) < end && start < Date.parse(other.end),
  );
}

/** Returns the message for a shift of invalid length, or undefined. */
export function findDurationError(shift) {
  const hours = getShiftHours(shift);
  if (hours <= 0) return dutyStrings.endBeforeStart;
  return hours > MAX_SHIFT_HOURS ? dutyStrings.formatTooLong(MAX_SHIFT_HOURS) : undefined;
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

/**
 * Moves the end to the next day when `change` puts it at or before the start, and back when a
 * night becomes a day shift. A call of 24 h or more keeps its end day when a time is corrected.
 */
export function applyTimeChange(times, change) {
  const newTimes = { ...times, ...change };
  if (newTimes.endTime <= newTimes.startTime) {
    return { ...newTimes, endDayOffset: Math.max(times.endDayOffset, 1) };
  }

  const wasNightShift = times.endTime < times.startTime;
  return wasNightShift ? { ...newTimes, endDayOffset: 0 } : newTimes;
}

/** Returns the most frequent pattern of the recent `entries` (newest first); the newest on a tie. */
export function findUsualPattern(entries) {
  const patterns = entries.filter(isCounted).slice(0, RECENT_ENTRY_COUNT).map(getShiftPattern);
  const keys = patterns.map((pattern) => JSON.stringify(pattern));
  const counts = keys.map((key) => keys.filter((otherKey) => otherKey === key).length);
  return patterns[counts.indexOf(Math.max(...counts))] ?? DEFAULT_PATTERN;
}

/** Returns the usual shift's latest occurrence of the past week that has started and is unlogged. */
export function findUnloggedUsualShift(entries, leavePeriods, now = dayjs()) {
  const countedEntries = entries.filter(isCounted);
  if (countedEntries.length === 0) return undefined;

  const pattern = findUsualPattern(countedEntries);
  const isOnLeave = (date) =>
    leavePeriods.some(({ startDate, endDate }) => startDate <= date && date <= endDate);

  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatApiDate(now.subtract(index, 'day')),
  )
    .filter((date) => !isOnLeave(date))
    .map((date) => buildShift(date, pattern))
    .find((shift) => !now.isBefore(shift.start) && !hasOverlap(shift, entries));
}
