const dayjs = require('dayjs');

/** Returns a YYYY-MM-DD date. */
function getDate(daysFromToday) {
  return dayjs().add(daysFromToday, 'day').format('YYYY-MM-DD');
}

/** `time` is HH:mm, in the machine's time zone. */
function getInstant(daysFromToday, time) {
  return dayjs(`${getDate(daysFromToday)}T${time}`).toISOString();
}

function getEndOfDay(daysFromToday) {
  return dayjs().add(daysFromToday, 'day').endOf('day').toISOString();
}

/** Returns the `{ start, end }` instants of `hours` from the HH:mm `startTime`. */
function getInterval(daysFromToday, startTime, hours) {
  const start = getInstant(daysFromToday, startTime);
  return { start, end: dayjs(start).add(hours, 'hour').toISOString() };
}

module.exports = { getDate, getEndOfDay, getInstant, getInterval };
