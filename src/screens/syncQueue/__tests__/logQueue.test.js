import { screen } from '@testing-library/react-native';

import { signInAccount } from '../../../../dev/lib/accounts';
import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import {
  createLogProgram,
  listProcedures,
  logProcedure,
  verifyProcedure,
} from '../../../../tests/support/logFixtures';
import {
  editProcedureNotes,
  fillProcedureForm,
  openLogsTab,
  saveLogForm,
  saveNewProcedure,
  waitUntilServerHasProcedures,
} from '../../../../tests/support/logSteps';
import { restartApp } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  pressButton,
  pressControl,
  pressTab,
  signOutFromHome,
  submitSignInForm,
} from '../../../../tests/support/userSteps';

let program;
let proxy;

beforeEach(async () => {
  program = await createLogProgram();
  proxy = await startFaultProxy(getTestServer().baseUrl);
});

afterEach(() => proxy.stopProxy());

function openLogsThroughProxy() {
  return openLogsTab(program.trainee, { apiBaseUrl: proxy.baseUrl });
}

function setLogWriteFault(fault) {
  proxy.chooseFault = ({ method, url }) => method === 'POST' && url === '/procedure-logs' && fault;
}

async function editAfterVerification() {
  const log = await logProcedure(program, { notes: 'Original' });
  const { device } = await openLogsThroughProxy();
  device.networkMonitor.setConnected(false);
  await editProcedureNotes('Edited');
  await verifyProcedure(program, log);
  device.networkMonitor.setConnected(true);
}

test('a lost response, then an edit, then a retry gives one row with the edit', async () => {
  await openLogsThroughProxy();
  setLogWriteFault(FAULTS.dropResponse);
  await saveNewProcedure();
  await waitUntilServerHasProcedures(program.trainee, [{ notes: '' }]);
  await editProcedureNotes('Edited');

  setLogWriteFault(undefined);

  await waitUntilServerHasProcedures(program.trainee, [{ notes: 'Edited', revision: 2 }]);
});

test('503 responses never drop a log, even across a restart', async () => {
  const { device } = await openLogsThroughProxy();
  setLogWriteFault(() => ({ status: 503, contentType: 'text/plain', body: 'Service Unavailable' }));
  await saveNewProcedure();
  await screen.findByText('Server busy, try again');
  await restartApp(device);
  await pressButton(/Server busy/);
  await screen.findByText('Waiting to send');

  setLogWriteFault(undefined);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(await listProcedures(program.trainee)).toHaveLength(1);
});

test('a queue is never sent under the next user’s token', async () => {
  const nextUser = await program.addTrainee('Li Wen');
  await openLogsThroughProxy();
  setLogWriteFault(FAULTS.serverError);
  await saveNewProcedure();
  await pressTab('Home');
  await signOutFromHome();
  setLogWriteFault(undefined);

  await submitSignInForm(nextUser);
  await pressTab('Logs');
  await screen.findByText('No procedures yet');
  await pressTab('Home');
  await signOutFromHome();

  await submitSignInForm(program.trainee);
  await waitUntilServerHasProcedures(await signInAccount(getTestServer(), program.trainee), [{}]);
  expect(await listProcedures(nextUser)).toEqual([]);
});

test('an edit that arrives after verification fails visibly, and is kept', async () => {
  await editAfterVerification();

  expect(
    await screen.findByText('This log has been verified and can’t be changed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('failed')).toBeOnTheScreen();
  expect(screen.getByText('Edited')).toBeOnTheScreen();
  expect(await listProcedures(program.trainee)).toMatchObject([{ notes: 'Original' }]);
});

test('the sync screen discards a failed edit', async () => {
  await editAfterVerification();
  await pressButton(/1 item couldn’t be sent/);

  await pressButton('Discard');
  await confirmDialog('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Edit on the sync screen corrects the field that the server refused', async () => {
  const { device } = await openLogsThroughProxy();
  device.networkMonitor.setConnected(false);
  await fillProcedureForm();
  await pressControl('radio', 'Dr. Haddad');
  await saveLogForm();
  await program.admin.api.patch(`/admin/users/${program.faculty.id}`, { isActive: false });
  device.networkMonitor.setConnected(true);
  await pressButton(/1 item couldn’t be sent/);

  await pressButton('Edit');
  await screen.findByRole('alert', { name: /no longer/ });
  await pressControl('radio', 'None');
  await saveLogForm();

  await waitUntilServerHasProcedures(program.trainee, [{ supervisorId: null }]);
});
