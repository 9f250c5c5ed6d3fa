import { screen, within } from '@testing-library/react-native';

import { createLogProgram, listProcedures } from '../support/logFixtures';
import { openLogsTabOffline, saveNewProcedure } from '../support/logSteps';

const SYNC_TIMEOUT_MS = 30_000;

test('check 4: a procedure saved in airplane mode shows "local", then "synced" after reconnecting', async () => {
  const { trainee } = await createLogProgram();
  const { device } = await openLogsTabOffline(trainee);
  await saveNewProcedure();
  const row = await screen.findByRole('button', { name: /Central line/ });
  expect(within(row).getByText('local')).toBeOnTheScreen();

  device.networkMonitor.setConnected(true);

  expect(await screen.findByText('synced', {}, { timeout: SYNC_TIMEOUT_MS })).toBeOnTheScreen();
  expect(await listProcedures(trainee)).toMatchObject([{ procedureType: 'Central line' }]);
});
