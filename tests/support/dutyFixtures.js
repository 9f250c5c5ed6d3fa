import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { pickDateOrTime, pressButton, pressControl, pressTab } from './renderApp';
import { getInstant } from '../../dev/lib/relativeDates';

export function buildShift(
  daysFromToday,
  { startTime = '07:00', hours = 10, shiftType = 'regular' } = {},
) {
  const start = getInstant(daysFromToday, startTime);
  return { start, end: dayjs(start).add(hours, 'hour').toISOString(), shiftType };
}

export function logShift({ api }, shift) {
  return api.post('/duty-entries', {
    id: randomUUID(),
    writeId: randomUUID(),
    revision: 1,
    ...shift,
  });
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

export async function openDutySegment() {
  await pressTab('Logs');
  await pressControl('tab', 'Duty hours');
}

export async function pickFieldValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await pickDateOrTime(value);
}
