// A finding is what a violation and a forecast warning share: a rule, a period and a value.
import dayjs from 'dayjs';

import { commonStrings } from '../../i18n/common';
import { forecastStrings, violationStrings } from '../../i18n/dutyHours';
import { DAYS_PER_WEEK, countDaysFromToday, formatDate, formatDateRange } from '../../utils/dates';
import { formatShiftSpan } from '../../utils/dutyHours';

const WINDOW_RULES = ['weekly_average', 'days_off', 'call_frequency'];
const TENTHS_PER_UNIT = 10;

/** Rounds to one decimal, but never onto the limit: 80.02 reads as 80.1, not as a legal 80. */
export function formatMeasuredValue({ rule, measuredValue, limitValue }) {
  const tenths = Math.round(measuredValue * TENTHS_PER_UNIT);
  const isOnLimit = tenths === limitValue * TENTHS_PER_UNIT;
  const shownTenths = isOnLimit ? tenths + Math.sign(measuredValue - limitValue) : tenths;
  return violationStrings.rules[rule].formatValue(shownTenths / TENTHS_PER_UNIT);
}

/** "limit 28 h" or "minimum 4 days" */
export function formatFindingLimit({ rule, limitValue }) {
  const { formatLimit, formatValue } = violationStrings.rules[rule];
  return formatLimit(formatValue(limitValue));
}

export function formatFindingPeriod({ rule, periodStart, periodEnd, start, end }) {
  if (WINDOW_RULES.includes(rule)) return formatDateRange(periodStart, periodEnd);
  return formatShiftSpan({ start, end });
}

function formatScheduledShift({ kind, start }) {
  const kindLabel = forecastStrings.kinds[kind];
  const dayCount = countDaysFromToday(start);
  if (dayCount >= DAYS_PER_WEEK)
    return forecastStrings.formatDistantShift(formatDate(start), kindLabel);

  const day = commonStrings.relativeDays[dayCount] ?? dayjs(start).format('dddd');
  return forecastStrings.formatNearShift(day, kindLabel);
}

/** "Sunday’s call would put you at 82 h a week", or with a name if `readerId` is someone else. */
export function formatWarning(warning, readerId) {
  const person = warning.userId === readerId ? forecastStrings.you : warning.userName;
  const outcome = forecastStrings.outcomes[warning.rule](person, formatMeasuredValue(warning));
  return `${formatScheduledShift(warning.shift)} ${outcome}`;
}

export function getWarningKey({ userId, rule, start }) {
  return [userId, rule, start].join();
}
