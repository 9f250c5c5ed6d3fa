// Converts between schedule entries and the values of their form.
import dayjs from 'dayjs';

import { isRotation } from './scheduleEntries';
import { scheduleStrings } from '../../i18n/schedules';
import { buildTimeRange, formatApiDate } from '../../utils/dates';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_END_TIME = '12:00';
const DEFAULT_ROTATION_DAY_COUNT = 28;

/** Conferences have a form of their own. */
export const KIND_OPTIONS = ['rotation', 'clinic', 'call'].map((kind) => ({
  value: kind,
  label: scheduleStrings.kinds[kind],
}));

export function buildNewValues({ date = formatApiDate(), kind, userId }) {
  return {
    kind: kind ?? 'rotation',
    userIds: userId ? [userId] : [],
    title: '',
    location: '',
    times: buildTimeRange(date, DEFAULT_START_TIME, DEFAULT_END_TIME),
    rotationId: null,
    startDate: date,
    endDate: formatApiDate(dayjs(date).add(DEFAULT_ROTATION_DAY_COUNT - 1, 'day')),
  };
}

export function buildEditValues(entry) {
  const { kind, userId, title, location, start, end, rotationId, startDate, endDate } = entry;
  return {
    ...buildNewValues({ date: formatApiDate(startDate ?? start), kind, userId }),
    ...(isRotation(entry) ? { rotationId, startDate, endDate } : { title, times: { start, end } }),
    location: location ?? '',
  };
}

export function buildEntryRequest(values) {
  const { kind, userIds, title, location, times, rotationId, startDate, endDate } = values;
  const kindFields = isRotation(values) ? { rotationId, startDate, endDate } : { title, ...times };
  return { kind, userIds, location, ...kindFields };
}
