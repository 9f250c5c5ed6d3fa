import { act, screen, within } from '@testing-library/react-native';

import { buildShift, logShift, waitForStoredShifts } from '../../../../tests/support/dutyFixtures';
import { openDutySegment } from '../../../../tests/support/logSteps';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { pickFieldValue, pressButton, pressControl } from '../../../../tests/support/userSteps';

// Starts at midnight, so that today's occurrence has started whenever the test runs.
const EARLY_SHIFT = { startTime: '00:00', hours: 0.5 };

async function renderSegment(trainee) {
  const { device } = await renderApp(trainee);
  await openDutySegment();
  return {
    setConnected: (isConnected) => act(() => device.networkMonitor.setConnected(isConnected)),
  };
}

test('logs the usual shift in 1 tap', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(-1, EARLY_SHIFT));
  await renderSegment(trainee);

  await pressButton('Add your usual shift');

  expect(await waitForStoredShifts(trainee, 2)).toContainEqual(buildShift(0, EARLY_SHIFT));
});

test('removes the usual shift on Undo, also after it has synced', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(-1, EARLY_SHIFT));
  await renderSegment(trainee);
  await pressButton('Add your usual shift');
  await waitForStoredShifts(trainee, 2);

  await pressButton('Undo');

  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(-1, EARLY_SHIFT)]);
});

test('shows the four-week average, this week’s hours and the free days', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(-10));
  await logShift(trainee, buildShift(0, { hours: 12 }));

  await renderSegment(trainee);

  expect(await screen.findByText('5.5')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Hours this week:.* 12 h/)).toBeOnTheScreen();
  expect(screen.getByText(/^9 free days since/)).toBeOnTheScreen();
});

test('does not call the hours within limits while an entry is unsent', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(-1, EARLY_SHIFT));
  const { setConnected } = await renderSegment(trainee);
  await screen.findByText('Within limits');
  setConnected(false);

  await pressButton('Add your usual shift');

  expect(await screen.findByText('Updates on sync')).toBeOnTheScreen();
});

test('shows the reason on a rejected entry', async () => {
  const { admin, trainee } = await createTraineeProgram();
  const { id, revision } = await logShift(trainee, buildShift(-1));
  await admin.api.post(`/admin/duty-entries/${id}/reject`, { revision, reason: 'Wrong day' });

  await renderSegment(trainee);

  const row = await screen.findByRole('button', { name: /Rejected/ });
  expect(within(row).getByText('Wrong day')).toBeOnTheScreen();
});

test('filters the cached entries while offline', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(-1));
  await logShift(trainee, buildShift(-2, { shiftType: 'call' }));
  const { setConnected } = await renderSegment(trainee);
  await screen.findByText(/^Regular ·/);
  setConnected(false);

  await pressButton('All shifts');
  await pressControl('radio', 'Call');

  expect(screen.getByText(/^Call ·/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Regular ·/)).not.toBeOnTheScreen();
});

test('edits an entry that exists only in the queue, and stores it once', async () => {
  const { trainee } = await createTraineeProgram();
  const { setConnected } = await renderSegment(trainee);
  await screen.findByText('No hours logged yet');
  setConnected(false);
  await pressButton('Log hours');
  await pressButton('Save');

  await pressButton(/local/);
  await pressButton('Edit');
  await pickFieldValue('End', '19:00');
  await pressButton('Save');
  await screen.findByText('Hours saved');
  setConnected(true);

  await screen.findByText('synced');
  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(0, { hours: 12 })]);
});

test('marks an entry as failed when it overlaps one from another device', async () => {
  const { trainee } = await createTraineeProgram();
  const { setConnected } = await renderSegment(trainee);
  await screen.findByText('No hours logged yet');
  setConnected(false);
  await pressButton('Log hours');
  await pressButton('Save');
  await screen.findByText('local');

  await logShift(trainee, buildShift(0));
  setConnected(true);

  const row = await screen.findByRole('button', { name: /failed/ });
  expect(within(row).getByText('Overlaps an existing entry')).toBeOnTheScreen();
});
