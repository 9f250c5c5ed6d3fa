import dayjs from 'dayjs';

import {
  attendanceStrings,
  conferenceStrings,
  programConferenceStrings,
} from '../../i18n/conferences';
import { scheduleStrings } from '../../i18n/schedules';
import { formatTime, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../schedules/scheduleFormats';

const MAX_COUNTDOWN_MINUTES = 60;

/** "Starts in 12 min", "In progress" or "Ended"; the duration while the start is far off. */
export function formatProgress({ start, end }, now) {
  if (!now.isBefore(end)) return conferenceStrings.ended;

  const minutesToStart = Math.round(dayjs(start).diff(now, 'minute', true));
  if (minutesToStart > MAX_COUNTDOWN_MINUTES)
    return scheduleStrings.formatLasts(formatDuration(start, end));
  if (minutesToStart > 0) return conferenceStrings.formatStartsIn(minutesToStart);
  if (minutesToStart === 0) return conferenceStrings.startingNow;
  if (-minutesToStart <= MAX_COUNTDOWN_MINUTES)
    return conferenceStrings.formatStartedAgo(-minutesToStart);
  return conferenceStrings.inProgress;
}

/** "Check-in 11:30–13:00" */
export function formatCheckInWindow({ checkInWindow: { opensAt, closesAt } }) {
  return programConferenceStrings.formatWindow(formatTimeRange(opensAt, closesAt));
}

/** "Scanned · 11:52", or "Added by an administrator", whose time says nothing about the arrival. */
export function formatAttendanceMethod({ method, at }) {
  return joinDetails(attendanceStrings.methods[method], method !== 'admin' && formatTime(at));
}
