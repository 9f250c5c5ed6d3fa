import dayjs from 'dayjs';

import { buildShift, getShiftPattern, hasOverlap, isCounted } from './shifts';
import { DAYS_PER_WEEK, formatApiDate } from '../../utils/dates';

// Few enough that the usual shift follows a new rotation within its first week.
const RECENT_ENTRY_COUNT = 6;
const DEFAULT_PATTERN = {
  shiftType: 'regular',
  times: { startTime: '07:00', endTime: '17:00', endDayOffset: 0 },
};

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
