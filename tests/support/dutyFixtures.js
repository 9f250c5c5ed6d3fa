import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { getInterval } from '../../dev/lib/relativeDates';
import { createSyncedRecord } from '../../dev/lib/syncedWrites';

export function buildShift(
  daysFromToday,
  { startTime = '07:00', hours = 10, shiftType = 'regular' } = {},
) {
  return { ...getInterval(daysFromToday, startTime, hours), shiftType };
}

export function logShift(trainee, shift) {
  return createSyncedRecord(trainee, '/duty-entries', shift);
}

export function scheduleShift({ admin, trainee }, { start, end, shiftType }) {
  const kind = shiftType === 'call' ? 'call' : 'clinic';
  return admin.api.post('/admin/schedule-entries', {
    userIds: [trainee.id],
    kind,
    title: 'Wards',
    start,
    end,
  });
}

/** Waits until the server holds `expectedCount` entries, and returns them as shifts, oldest first. */
export function waitForStoredShifts({ api }, expectedCount) {
  return waitFor(async () => {
    const { items } = await api.get('/duty-entries');
    expect(items).toHaveLength(expectedCount);
    return items.reverse().map(({ start, end, shiftType }) => ({
      start: dayjs(start).toISOString(),
      end: dayjs(end).toISOString(),
      shiftType,
    }));
  });
}
