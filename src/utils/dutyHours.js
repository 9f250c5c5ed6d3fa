import {
  formatDateRange,
  formatTime,
  formatTimeRange,
  formatWeekdayDate,
  getWeekStart,
} from './dates';
import { joinDetails } from './text';
import { dutyStrings } from '../i18n/dutyHours';

const MS_PER_HOUR = 3_600_000;

export function getShiftHours({ start, end }) {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_HOUR;
}

export function roundHours(hours) {
  return Number(hours.toFixed(1));
}

/** "12.5 h" */
export function formatHours(hours) {
  return dutyStrings.formatHours(roundHours(hours));
}

/** "Thu, Jan 7, 06:30" */
export function formatShiftInstant(instant) {
  return `${formatWeekdayDate(instant)}, ${formatTime(instant)}`;
}

/** "Fri, Jan 8, 19:00 – Sat 07:00" */
export function formatShiftSpan(shift) {
  return `${formatWeekdayDate(shift.start)}, ${formatTimeRange(shift.start, shift.end)}`;
}

/** "Thu, Jan 7 · 16 h" */
export function formatShiftTitle(shift) {
  return joinDetails(formatWeekdayDate(shift.start), formatHours(getShiftHours(shift)));
}

/** "Call · 06:30–22:30" */
export function formatShiftSubtitle(shift) {
  return joinDetails(
    dutyStrings.shiftTypes[shift.shiftType],
    formatTimeRange(shift.start, shift.end),
  );
}

/** "This week", "Last week" or "Dec 21 – Dec 27", for the week that holds `value`. */
export function formatWeek(value) {
  const weekStart = getWeekStart(value);
  const weekEnd = weekStart.add(1, 'week').subtract(1, 'day');
  const weekOffset = weekStart.diff(getWeekStart(), 'week');
  return dutyStrings.relativeWeeks[weekOffset] ?? formatDateRange(weekStart, weekEnd);
}
