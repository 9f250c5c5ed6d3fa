// Builds and validates the values of the duty entry form.
import { buildShift, getShiftPattern, hasOverlap } from './shifts';
import { findUsualPattern } from './usualShift';
import { dutyStrings } from '../../i18n/dutyHours';
import { formatApiDate, formatWeekdayDate, listWeekDates } from '../../utils/dates';
import { getShiftHours } from '../../utils/dutyHours';

const MAX_SHIFT_HOURS = 36;

export function buildDefaultValues(initialShift, entries) {
  const pattern = initialShift ? getShiftPattern(initialShift) : findUsualPattern(entries);
  return { date: formatApiDate(initialShift?.start), ...pattern, dayIndexes: [] };
}

export function buildShifts({ date, dayIndexes, ...pattern }) {
  if (dayIndexes.length === 0) return [buildShift(date, pattern)];

  return listWeekDates(date)
    .filter((_weekDate, index) => dayIndexes.includes(index))
    .map((weekDate) => buildShift(weekDate, pattern));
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

/** Returns the message for a shift of invalid length, or undefined. */
function findDurationError(shift) {
  const hours = getShiftHours(shift);
  if (hours <= 0) return dutyStrings.endBeforeStart;
  return hours > MAX_SHIFT_HOURS ? dutyStrings.formatTooLong(MAX_SHIFT_HOURS) : undefined;
}

function findOverlappingShift(values, otherEntries) {
  return buildShifts(values).find((shift, index, shifts) =>
    hasOverlap(shift, [...otherEntries, ...shifts.slice(0, index)]),
  );
}

export function findTimesError(values, otherEntries) {
  const durationError = buildShifts(values).map(findDurationError).find(Boolean);
  if (durationError || values.dayIndexes.length > 0) return durationError;

  return findOverlappingShift(values, otherEntries) && dutyStrings.overlap;
}

export function findDaysError(values, otherEntries) {
  if (values.dayIndexes.length === 0) return undefined;

  const shift = findOverlappingShift(values, otherEntries);
  return shift && dutyStrings.formatDayOverlap(formatWeekdayDate(shift.start));
}
