import { formatApiDate, getWeekStart } from '../dates';
import { formatInitials, formatShortName } from '../people';
import { filterBySearch } from '../text';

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

test('a Sunday belongs to the week that started the Monday before', () => {
  expect(formatApiDate(getWeekStart('2027-01-10'))).toBe('2027-01-04');
});
