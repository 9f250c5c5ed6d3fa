import { applyTimeChange } from '../entryForm';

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
