import { formatApiDate, formatDateRange, formatTimeRange, getWeekStart } from '../dates';
import { formatInitials, formatShortName } from '../people';
import { filterBySearch, insertNoBreakSpaces } from '../text';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

test.each([
  ['Ana Rivera', 'AR', 'Ana'],
  ['Dr. Maya Chen', 'MC', 'Dr. Chen'],
  ['Omar Haddad, MD', 'OH', 'Omar'],
  ['Drew', 'D', 'Drew'],
])('abbreviates %s', (displayName, expectedInitials, expectedShortName) => {
  expect([formatInitials(displayName), formatShortName(displayName)]).toEqual([
    expectedInitials,
    expectedShortName,
  ]);
});

test('search ignores case, accents and word order', () => {
  expect(filterBySearch(['José Muñoz', 'Jo Park'], 'munoz JO', (name) => name)).toEqual([
    'José Muñoz',
  ]);
});

test('binds a number to its word, and a title to its name', () => {
  expect(insertNoBreakSpaces('Dr. Chen in Room 410')).toBe('Dr.\u00a0Chen in Room\u00a0410');
});

test('a Sunday belongs to the week that started the Monday before', () => {
  expect(formatApiDate(getWeekStart('2027-01-10'))).toBe('2027-01-04');
});

test.each([
  ['2020-01-04', '2020-01-04', 'Jan 4, 2020'],
  ['2020-01-04', '2020-01-31', 'Jan 4 – Jan 31, 2020'],
  ['2019-12-30', '2020-01-05', 'Dec 30, 2019 – Jan 5, 2020'],
])('formats the range from %s to %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  ['2027-01-08T13:00', '2027-01-08T17:00', '1:00–5:00 PM'],
  ['2027-01-08T07:00', '2027-01-08T17:00', '7:00 AM–5:00 PM'],
  ['2027-01-08T07:00', '2027-01-09T07:00', '7:00 AM – Sat 7:00 AM'],
])('formats the times from %s to %s', (start, end, expectedText) => {
  expect(formatTimeRange(start, end).replaceAll('\u00a0', ' ')).toBe(expectedText);
});
