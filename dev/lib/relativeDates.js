const dayjs = require('dayjs');

/** Returns a YYYY-MM-DD date. */
function getDate(daysFromToday) {
  return dayjs().add(daysFromToday, 'day').format('YYYY-MM-DD');
}

/** `time` is HH:mm, in the machine's time zone. */
function getInstant(daysFromToday, time) {
  return dayjs(`${getDate(daysFromToday)}T${time}`).toISOString();
}

module.exports = { getDate, getInstant };
