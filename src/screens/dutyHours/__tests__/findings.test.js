import { formatFindingLimit, formatMeasuredValue } from '../findings';

test.each([
  [{ rule: 'weekly_average', measuredValue: 80.02, limitValue: 80 }, '80.1\u00a0h'],
  [{ rule: 'short_rest', measuredValue: 7.98, limitValue: 8 }, '7.9\u00a0h'],
])('never rounds a violating value onto its limit: %o', (finding, expectedText) => {
  expect(formatMeasuredValue(finding)).toBe(expectedText);
});

test('states a limit in the unit of its rule', () => {
  expect(formatFindingLimit({ rule: 'days_off', limitValue: 4 })).toBe('minimum\u00a04 days');
});
