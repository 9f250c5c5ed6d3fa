// Every function takes an instant or a YYYY-MM-DD date, and works in the device's time zone.
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { commonStrings } from '../i18n/common';

export const DAYS_PER_WEEK = 7;

const JULY_INDEX = 6;
const MONTHS_WITHOUT_YEAR = 6;
const TIME_FORMAT = getCalendars()[0]?.uses24hourClock ? 'HH:mm' : 'h:mm\u00a0A';

/** Returns the API's YYYY-MM-DD form of `value`, or of today. */
export function formatApiDate(value) {
  return dayjs(value).format('YYYY-MM-DD');
}

/** Returns the HH:mm form of `value`, which time fields hold. */
export function formatFieldTime(value) {
  return dayjs(value).format('HH:mm');
}

export function combineDateAndTime(date, time) {
  return dayjs(`${date}T${time}`);
}

/** Returns the instants `{ start, end }` of two HH:mm times on a YYYY-MM-DD `date`. */
export function buildTimeRange(date, startTime, endTime) {
  return {
    start: combineDateAndTime(date, startTime).toISOString(),
    end: combineDateAndTime(date, endTime).toISOString(),
  };
}

/** Returns the last second of `date`, the instant at which work due on that date is late. */
export function getDueInstant(date) {
  return dayjs(date).endOf('day').millisecond(0).toISOString();
}

export function countDaysFromToday(value) {
  return dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day');
}

export function isPast(instant) {
  return dayjs().isAfter(instant);
}

/** Returns the Monday of the week that holds `value`. */
export function getWeekStart(value) {
  const date = dayjs(value).startOf('day');
  return date.subtract((date.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK, 'day');
}

/** Returns the YYYY-MM-DD dates from Monday to Sunday of the week that holds `value`. */
export function listWeekDates(value) {
  const weekStart = getWeekStart(value);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatApiDate(weekStart.add(index, 'day')),
  );
}

/** Returns the latest July 1. */
export function getAcademicYearStart() {
  return dayjs().subtract(JULY_INDEX, 'month').startOf('year').month(JULY_INDEX);
}

/** "14:00" or "2:00 PM", as the phone is set. */
export function formatTime(value) {
  return dayjs(value).format(TIME_FORMAT);
}

/** "Jan 5", with the year if it is more than a few months away. */
export function formatDate(value) {
  const date = dayjs(value);
  const isNearToday = Math.abs(date.diff(dayjs(), 'month')) < MONTHS_WITHOUT_YEAR;
  return date.format(isNearToday ? 'MMM D' : 'MMM D, YYYY');
}

/** "Tue, Jan 5" */
export function formatWeekdayDate(value) {
  return `${dayjs(value).format('ddd')}, ${formatDate(value)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Tue, Jan 5" */
export function formatRelativeDate(value) {
  return commonStrings.relativeDays[countDaysFromToday(value)] ?? formatWeekdayDate(value);
}

/** "Jan 5, 14:00" */
export function formatDateTime(value) {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "14:00" for an instant of today, and otherwise "Jan 5". */
export function formatTimeOrDate(value) {
  return countDaysFromToday(value) === 0 ? formatTime(value) : formatDate(value);
}

/** "Tue 07:00" */
export function formatWeekdayTime(value) {
  return `${dayjs(value).format('ddd')}\u00a0${formatTime(value)}`;
}

/** "January 2027" */
export function formatMonth(value) {
  return dayjs(value).format('MMMM YYYY');
}

/** "Jan 4 – Jan 10", or one date if both are the same. A year that they share appears once. */
export function formatDateRange(start, end) {
  if (dayjs(start).isSame(end, 'day')) return formatDate(start);

  const isSameYear = dayjs(start).isSame(end, 'year');
  return `${isSameYear ? dayjs(start).format('MMM D') : formatDate(start)} – ${formatDate(end)}`;
}

/** "06:30–18:30", "1:00–5:00 PM", or "19:00 – Sat 07:00" for an end on another day. */
export function formatTimeRange(start, end) {
  if (!dayjs(start).isSame(end, 'day')) return `${formatTime(start)} – ${formatWeekdayTime(end)}`;

  const endMeridiem = dayjs(end).format('\u00a0A');
  return `${formatTime(start).replace(endMeridiem, '')}–${formatTime(end)}`;
}

/** "due today", "due Mon" within a week, or "due Jan 22" */
export function formatDueDate(value) {
  const dayCount = countDaysFromToday(value);
  const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  const calendarDay = isWithinWeek ? dayjs(value).format('ddd') : formatDate(value);
  return commonStrings.formatDue(
    commonStrings.relativeDays[dayCount]?.toLowerCase() ?? calendarDay,
  );
}
