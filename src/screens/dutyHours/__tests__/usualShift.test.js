import dayjs from 'dayjs';

import { findUnloggedUsualShift } from '../usualShift';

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
