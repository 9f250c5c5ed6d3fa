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
function includesDate(rotation, date) {
  return rotation.startDate <= date && date <= rotation.endDate;
}

export function filterByDate(entries, date) {
  const dayStart = dayjs(date).valueOf();
  const dayEnd = dayjs(date).add(1, 'day').valueOf();

  return entries.filter((entry) =>
    isRotation(entry)
      ? includesDate(entry, date)
      : Date.parse(entry.end) > dayStart && Date.parse(entry.start) < dayEnd,
  );
}

/** Returns the clinic, call and conference entries of `date`. */
export function listTimedEntries(entries, date) {
  return filterByDate(entries, date).filter((entry) => !isRotation(entry));
}

/** Returns the rotations that include at least one of `dates`. */
export function listRotations(entries, dates) {
  return entries.filter(
    (entry) => isRotation(entry) && dates.some((date) => includesDate(entry, date)),
  );
}
