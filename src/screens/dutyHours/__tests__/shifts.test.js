import dayjs from 'dayjs';

import { formatMeasuredValue } from '../findings';
import { applyTimeChange, findUnloggedUsualShift } from '../shifts';

function buildEntry(start, end, otherFields) {
  return {
    start: dayjs(start).toISOString(),
    end: dayjs(end).toISOString(),
    shiftType: 'regular',
    ...otherFields,
  };
}

const mondayShift = buildEntry('2026-08-03T07:00', '2026-08-03T17:00');
const tuesdayShift = buildEntry('2026-08-04T07:00', '2026-08-04T17:00');
const wednesdayShift = buildEntry('2026-08-05T07:00', '2026-08-05T17:00');
const wednesdayNoon = dayjs('2026-08-05T12:00');

describe('findUnloggedUsualShift', () => {
  test('offers today’s shift once it has started', () => {
    expect(findUnloggedUsualShift([mondayShift], [], wednesdayNoon)).toEqual(wednesdayShift);
  });

  test('offers last night’s shift on the morning after it', () => {
    const mondayNight = buildEntry('2026-08-03T19:00', '2026-08-04T07:00');

    expect(findUnloggedUsualShift([mondayNight], [], wednesdayNoon)).toEqual(
      buildEntry('2026-08-04T19:00', '2026-08-05T07:00'),
    );
  });

  test('offers an earlier day when today is logged', () => {
    expect(findUnloggedUsualShift([wednesdayShift], [], wednesdayNoon)).toEqual(tuesdayShift);
  });

  test('skips a day of leave', () => {
    const leavePeriods = [{ startDate: '2026-08-05', endDate: '2026-08-09' }];

    expect(findUnloggedUsualShift([mondayShift], leavePeriods, wednesdayNoon)).toEqual(
      tuesdayShift,
    );
  });

  test('prefers the most frequent shift to the newest', () => {
    const entries = [buildEntry('2026-08-04T19:00', '2026-08-04T21:00'), tuesdayShift, mondayShift];

    expect(findUnloggedUsualShift(entries, [], wednesdayNoon)).toEqual(wednesdayShift);
  });

  test('ignores a rejected entry', () => {
    expect(
      findUnloggedUsualShift([{ ...mondayShift, status: 'rejected' }], [], wednesdayNoon),
    ).toBeUndefined();
  });
});

describe('applyTimeChange', () => {
  test('moves the end back to the same day when a night becomes a day shift', () => {
    const times = { startTime: '19:00', endTime: '17:00', endDayOffset: 1 };

    expect(applyTimeChange(times, { startTime: '07:00' }).endDayOffset).toBe(0);
  });

  test('keeps the next day when the end of a 28 h call is corrected', () => {
    const times = { startTime: '06:00', endTime: '10:00', endDayOffset: 1 };

    expect(applyTimeChange(times, { endTime: '11:00' }).endDayOffset).toBe(1);
  });

  test('keeps the next day when a 24 h call is extended', () => {
    const times = { startTime: '07:00', endTime: '07:00', endDayOffset: 1 };

    expect(applyTimeChange(times, { endTime: '11:00' }).endDayOffset).toBe(1);
  });
});

test.each([
  [{ rule: 'weekly_average', measuredValue: 80.02, limitValue: 80 }, '80.1\u00a0h'],
  [{ rule: 'short_rest', measuredValue: 7.98, limitValue: 8 }, '7.9\u00a0h'],
])('never rounds a violating value onto its limit: %o', (finding, expectedText) => {
  expect(formatMeasuredValue(finding)).toBe(expectedText);
});
