import dayjs from 'dayjs';

import { endsAfterDate, isRotation, startsBeforeDate } from './scheduleEntries';
import { commonStrings } from '../../i18n/common';
import { scheduleStrings } from '../../i18n/schedules';
import { countDaysFromToday, formatDate, formatTime, formatWeekdayTime } from '../../utils/dates';
import { insertNoBreakSpaces, joinDetails } from '../../utils/text';

const MINUTES_PER_HOUR = 60;

/** "Today", "Tomorrow" or "Sunday, Jan 10" */
export function formatDayHeading(value) {
  const relativeDay = commonStrings.relativeDays[countDaysFromToday(value)];
  return relativeDay ?? `${dayjs(value).format('dddd')}, ${formatDate(value)}`;
}

/** "24 h" or "1 h 15 min" */
export function formatDuration(start, end) {
  const minutes = dayjs(end).diff(start, 'minute');
  return scheduleStrings.formatDuration(
    Math.floor(minutes / MINUTES_PER_HOUR),
    minutes % MINUTES_PER_HOUR,
  );
}

/** Returns the two lines that stand before `entry` in the list of `date`. */
export function formatTimeLines(entry, date) {
  if (isRotation(entry)) return scheduleStrings.allDayLines;

  const endsLater = endsAfterDate(entry, date);
  if (startsBeforeDate(entry, date)) {
    return endsLater ? scheduleStrings.allDayLines : [scheduleStrings.until, formatTime(entry.end)];
  }
  return [
    formatTime(entry.start),
    endsLater ? dayjs(entry.end).format('ddd') : formatTime(entry.end),
  ];
}

export function formatEntrySubtitle(entry, date) {
  return joinDetails(
    scheduleStrings.kinds[entry.kind],
    formatMultiDayDetail(entry, date),
    entry.location && insertNoBreakSpaces(entry.location),
  );
}

function formatMultiDayDetail(entry, date) {
  if (isRotation(entry)) {
    const getDayNumber = (value) => dayjs(value).diff(entry.startDate, 'day') + 1;
    return scheduleStrings.formatRotationDay(getDayNumber(date), getDayNumber(entry.endDate));
  }
  if (endsAfterDate(entry, date)) {
    return scheduleStrings.formatUntil(
      formatDuration(entry.start, entry.end),
      formatWeekdayTime(entry.end),
    );
  }
  return startsBeforeDate(entry, date)
    ? scheduleStrings.formatSince(formatWeekdayTime(entry.start))
    : null;
}
