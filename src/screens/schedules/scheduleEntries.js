// Places schedule entries on the phone's calendar. A `date` is YYYY-MM-DD.
import dayjs from 'dayjs';

export const KIND_COLORS = {
  rotation: 'info',
  clinic: 'success',
  call: 'violet',
  conference: 'brand',
};

export function isRotation(entry) {
  return entry.kind === 'rotation';
}

export function startsBeforeDate(entry, date) {
  return dayjs(entry.start).isBefore(date);
}

export function endsAfterDate(entry, date) {
  return dayjs(entry.end).isAfter(dayjs(date).add(1, 'day'));
}

/** A rotation is compared by its dates, so that it does not shift with the phone's time zone. */
export function overlapsDate(entry, date) {
  if (isRotation(entry)) return entry.startDate <= date && date <= entry.endDate;

  return dayjs(entry.end).isAfter(date) && dayjs(entry.start).isBefore(dayjs(date).add(1, 'day'));
}

/** Returns the clinic, call and conference entries of `date`. */
export function listTimedEntries(entries, date) {
  return entries.filter((entry) => !isRotation(entry) && overlapsDate(entry, date));
}

/** Returns the rotations that include at least one of `dates`. */
export function listRotations(entries, dates) {
  return entries.filter(
    (entry) => isRotation(entry) && dates.some((date) => overlapsDate(entry, date)),
  );
}
