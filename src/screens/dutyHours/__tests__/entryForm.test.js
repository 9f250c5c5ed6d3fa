import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { getDate, getInstant } from '../../../../dev/lib/relativeDates';
import { buildShift, logShift, waitForStoredShifts } from '../../../../tests/support/dutyFixtures';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  pickDateOrTime,
  pickFieldValue,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function openOffline(trainee, route, params) {
  const { device, openRoute } = await renderApp(trainee);
  await waitUntilCached(device, '/duty-entries');
  await waitUntilCached(device, '/leave-periods');
  act(() => device.networkMonitor.setConnected(false));
  openRoute(route, params);
  return { reconnect: () => act(() => device.networkMonitor.setConnected(true)) };
}

test('moves an end before the start to the next day, and says so', async () => {
  const { trainee } = await createTraineeProgram();
  await renderApp(trainee, { route: ROUTE_NAMES.dutyEntryForm });

  await pickFieldValue('Start', '16:00');
  await pickFieldValue('End', '06:00');

  expect(screen.getByRole('radio', { name: 'Next day' })).toBeChecked();
  await pressButton('Save');
  expect(await waitForStoredShifts(trainee, 1)).toMatchObject([{ end: getInstant(1, '06:00') }]);
});

test('logs a week of equal shifts in one form, without the Sunday on which it is entered', async () => {
  const { trainee } = await createTraineeProgram();
  await renderApp(trainee, { route: ROUTE_NAMES.dutyEntryForm });
  await pressButton('Other');
  await pickDateOrTime('2026-08-09');

  await pressControl('checkbox', 'Mon–Fri');
  await pressButton('Save');

  const shifts = await waitForStoredShifts(trainee, 5);
  expect(shifts.map((shift) => dayjs(shift.start).date())).toEqual([3, 4, 5, 6, 7]);
});

test.each([
  ['Same day', 'The end must be after the start'],
  ['In 2 days', 'A shift can’t be longer than 36 h'],
  ['Next day', 'Overlaps an existing entry'],
])('offline, an end at 06:00 on "%s" shows "%s" and keeps the input', async (endDay, message) => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(0));
  await openOffline(trainee, ROUTE_NAMES.dutyEntryForm);
  await pickFieldValue('End', '06:00');
  await pressControl('radio', endDay);

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^End: 0?6:00/ })).toBeOnTheScreen();
});

test('names the repeated day that overlaps an entry', async () => {
  const { trainee } = await createTraineeProgram();
  const [start, end] = ['07:00', '17:00'].map((time) => dayjs(`2026-08-04T${time}`).toISOString());
  await logShift(trainee, { start, end, shiftType: 'regular' });
  await openOffline(trainee, ROUTE_NAMES.dutyEntryForm);
  await pressButton('Other');
  await pickDateOrTime('2026-08-03');
  await pressControl('checkbox', 'Mon–Fri');

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /Tue, Aug 4.* overlaps/ })).toBeOnTheScreen();
});

test('edits offline an entry that was never opened before', async () => {
  const { trainee } = await createTraineeProgram();
  const { id } = await logShift(trainee, buildShift(-1));
  const { reconnect } = await openOffline(trainee, ROUTE_NAMES.dutyEntry, { id });

  await pressButton('Edit');
  await pressControl('radio', 'Call');
  await pressButton('Save');
  await screen.findByText('local');
  reconnect();

  await screen.findByText('synced');
  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(-1, { shiftType: 'call' })]);
});

test('shows the failure of an edit that arrives after verification', async () => {
  const { admin, trainee } = await createTraineeProgram();
  const entry = await logShift(trainee, buildShift(-1));
  const { reconnect } = await openOffline(trainee, ROUTE_NAMES.dutyEntry, { id: entry.id });
  await pressButton('Edit');
  await pickFieldValue('End', '19:00');
  await pressButton('Save');
  await screen.findByText('local');

  await admin.api.post('/admin/duty-entries/verify', { entries: [entry] });
  reconnect();

  expect(
    await screen.findByText('This entry was verified and can no longer be changed'),
  ).toBeOnTheScreen();
});

test('shows a verified entry as locked', async () => {
  const { admin, trainee } = await createTraineeProgram();
  const entry = await logShift(trainee, buildShift(-1));
  await admin.api.post('/admin/duty-entries/verify', { entries: [entry] });

  await renderApp(trainee, { route: ROUTE_NAMES.dutyEntry, params: { id: entry.id } });

  expect(await screen.findByText(/^Verified by Dana Brooks/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('deletes an entry after confirmation', async () => {
  const { trainee } = await createTraineeProgram();
  const { id } = await logShift(trainee, buildShift(-1));
  await renderApp(trainee, { route: ROUTE_NAMES.dutyEntry, params: { id } });

  await pressButton('Delete');
  await confirmDialog('Delete');

  expect(await waitForStoredShifts(trainee, 0)).toEqual([]);
});

test('edits leave that exists only in the queue', async () => {
  const { trainee } = await createTraineeProgram();
  const { reconnect } = await openOffline(trainee, ROUTE_NAMES.leavePeriods);
  await pressButton('Log leave');
  await pressButton('Save');

  await pressButton(/1 day/);
  await pickFieldValue('Last day', getDate(6));
  await pressButton('Save');
  await screen.findByText('7 days');
  reconnect();

  await waitFor(async () =>
    expect((await trainee.api.get('/leave-periods')).items).toMatchObject([
      { startDate: getDate(0), endDate: getDate(6) },
    ]),
  );
});

test('moves the last day of leave along with a later first day', async () => {
  const { trainee } = await createTraineeProgram();
  await renderApp(trainee, { route: ROUTE_NAMES.leaveForm });

  await pickFieldValue('First day', getDate(10));

  const expectedDate = dayjs(getDate(10)).format('ddd, MMM D');
  expect(screen.getByRole('button', { name: `Last day: ${expectedDate}` })).toBeOnTheScreen();
});

test('refuses leave that ends before it starts', async () => {
  const { trainee } = await createTraineeProgram();
  await renderApp(trainee, { route: ROUTE_NAMES.leaveForm });
  await pickFieldValue('Last day', getDate(-1));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The last day can’t be before the first day',
  );
});
