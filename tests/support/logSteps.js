import { screen, waitFor } from '@testing-library/react-native';

import { listProcedures } from './logFixtures';
import { renderApp, waitUntilCached } from './renderApp';
import { enterText, pressButton, pressControl, pressTab } from './userSteps';

const OFFLINE_PATHS = ['/people', '/procedure-types', '/procedure-logs', '/patient-logs'];

/** Opens the Logs tab once everything that it needs offline is on the phone. */
export async function openLogsTab(account, adapters) {
  const app = await renderApp(account, { adapters });
  for (const path of OFFLINE_PATHS) await waitUntilCached(app.device, path);
  await pressTab('Logs');
  return app;
}

export async function openLogsTabOffline(account) {
  const app = await openLogsTab(account);
  app.device.networkMonitor.setConnected(false);
  return app;
}

export async function openDutySegment() {
  await pressTab('Logs');
  await pressControl('tab', 'Duty hours');
}

export async function saveLogForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

export async function fillProcedureForm() {
  await pressButton('Log a procedure');
  await pressControl('radio', 'Central line');
  await pressControl('radio', 'Performed');
  await pressControl('radio', '18–64');
}

export async function saveNewProcedure() {
  await fillProcedureForm();
  await saveLogForm();
}

/** Edits the listed central line, and ends on its detail screen. */
export async function editProcedureNotes(notes) {
  await pressButton(/Central line/);
  await pressButton(/^Edit/);
  await enterText('Notes', notes);
  await saveLogForm();
}

export function waitUntilServerHasProcedures(account, expectedLogs) {
  return waitFor(async () => expect(await listProcedures(account)).toMatchObject(expectedLogs));
}
