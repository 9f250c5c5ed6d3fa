import { act, screen } from '@testing-library/react-native';

import { ROUTE_NAMES } from '../../src/constants/routeNames';
import { buildShift, logShift, waitForStoredShifts } from '../support/dutyFixtures';
import { renderApp, waitUntilCached } from '../support/renderApp';
import { createTraineeProgram } from '../support/testProgram';
import { pickFieldValue, pressButton, pressTab } from '../support/userSteps';

test('check 7: 340 h over four weeks appear as a weekly-average violation once they sync', async () => {
  const { admin, trainee } = await createTraineeProgram();
  const workDays = Array.from({ length: 26 }, (_, index) => -index - 1).filter(
    (day) => day % 7 !== -6,
  );
  for (const day of workDays)
    await logShift(trainee, buildShift(day, { startTime: '05:00', hours: 14 }));
  const { device, openRoute } = await renderApp(trainee);
  await waitUntilCached(device, '/duty-entries');
  act(() => device.networkMonitor.setConnected(false));
  openRoute(ROUTE_NAMES.dutyEntryForm);
  // 23 shifts of 14 h, and this one of 18 h.
  await pickFieldValue('End', '23:00');
  await pressButton('Save');
  await screen.findByText(/^Logged/);

  act(() => device.networkMonitor.setConnected(true));
  await waitForStoredShifts(trainee, 24);

  screen.unmount();
  await renderApp(admin);
  await pressTab('Admin');
  await pressButton(/Duty-hour violations/);
  expect(await screen.findByText('85 h')).toBeOnTheScreen();
  expect(screen.getByText('Weekly average')).toBeOnTheScreen();
  expect(screen.getByText('Ana Rivera')).toBeOnTheScreen();
});

test('check 11: saving an entry that overlaps a shift shows "Overlaps an existing entry"', async () => {
  const { trainee } = await createTraineeProgram();
  await logShift(trainee, buildShift(0));
  const { device, openRoute } = await renderApp(trainee);
  await waitUntilCached(device, '/duty-entries');
  openRoute(ROUTE_NAMES.dutyEntryForm);
  await pickFieldValue('Start', '16:00');
  await pickFieldValue('End', '20:00');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Overlaps an existing entry');
  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(0)]);
});
