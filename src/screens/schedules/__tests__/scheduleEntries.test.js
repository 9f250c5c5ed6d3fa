import dayjs from 'dayjs';

import { listWeekDates } from '../../../utils/dates';
import { filterByDate } from '../scheduleEntries';
import { formatEntrySubtitle } from '../scheduleFormats';

// Its instants are the midnights of a program 14 hours ahead of UTC.
const ROTATION = {
  kind: 'rotation',
  startDate: '2027-01-05',
  endDate: '2027-01-06',
  start: '2027-01-04T10:00:00Z',
  end: '2027-01-06T10:00:00Z',
};

function buildCall(localStart, localEnd) {
  return {
    kind: 'call',
    start: dayjs(localStart).toISOString(),
    end: dayjs(localEnd).toISOString(),
  };
}

function listEntryDates(entry) {
  return listWeekDates('2027-01-08').filter((date) => filterByDate([entry], date).length > 0);
}

test('puts a multi-day entry on every day that it touches', () => {
  const call = buildCall('2027-01-08T17:00', '2027-01-10T07:00');

  expect(listEntryDates(call)).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
});

test('keeps an entry from midnight to midnight on one day', () => {
  expect(listEntryDates(buildCall('2027-01-08T00:00', '2027-01-09T00:00'))).toEqual(['2027-01-08']);
});

test('keeps a rotation on its own dates in any time zone', () => {
  expect(listEntryDates(ROTATION)).toEqual(['2027-01-05', '2027-01-06']);
});

test('counts the first and last day of a rotation', () => {
  expect(formatEntrySubtitle(ROTATION, '2027-01-05')).toBe('Rotation · day 1 of 2');
});
