import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import {
  createLogProgram,
  logPatient,
  logProcedure,
  verifyProcedure,
} from '../../../../tests/support/logFixtures';
import {
  editProcedureNotes,
  fillProcedureForm,
  openLogsTab,
  openLogsTabOffline,
  waitUntilServerHasProcedures,
} from '../../../../tests/support/logSteps';
import { renderApp } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createLogProgram();
});

function logAssistedParacentesis() {
  const procedureTypeId = program.paracentesis.id;
  return logProcedure(program, { procedureTypeId, role: 'assisted', ageBand: '65_plus' });
}

test('a procedure like a recent one takes 3 taps', async () => {
  const { procedureTypeId, role, supervisorId, ageBand } = await logAssistedParacentesis();
  await logProcedure(program, { supervisorId: null });
  await openLogsTab(program.trainee);

  await pressButton('Log a procedure');
  await pressControl('radio', 'Paracentesis');
  await pressButton('Save');

  await waitUntilServerHasProcedures(program.trainee, [
    { procedureTypeId, role, supervisorId, ageBand },
    {},
    {},
  ]);
});

test('choosing a procedure keeps a role that the user has already chosen', async () => {
  await logAssistedParacentesis();
  await openLogsTab(program.trainee);
  await pressButton('Log a procedure');
  await pressControl('radio', 'Observed');

  await pressControl('radio', 'Paracentesis');

  expect(screen.getByRole('radio', { name: 'Observed' })).toBeChecked();
});

test('a future date is refused offline, and the notes are kept', async () => {
  await openLogsTabOffline(program.trainee);
  await fillProcedureForm();
  await enterText('Notes', 'First pass');
  await pressButton('Other');
  await pickDateOrTime(dayjs().add(2, 'day').format('YYYY-MM-DD'));

  await pressButton('Save');

  expect(await screen.findByText('The date can’t be in the future')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('First pass');
});

test('the form offers Retry when the procedure list cannot be loaded', async () => {
  const proxy = await startFaultProxy(getTestServer().baseUrl);
  proxy.chooseFault = ({ url }) => url.startsWith('/procedure-types') && FAULTS.serverError;
  await renderApp(program.trainee, {
    route: ROUTE_NAMES.procedureLogForm,
    adapters: { apiBaseUrl: proxy.baseUrl },
  });

  // A background refetch replaces the banner, so it is found and read in one step.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Retry' })).toHaveTextContent(/Server busy/),
  );
  proxy.stopProxy();
});

test('closing a form with input asks first', async () => {
  await openLogsTab(program.trainee);
  await fillProcedureForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a patient log offers a recent diagnosis and repeats the latest setting', async () => {
  await logPatient(program, { diagnosis: 'Sepsis', setting: 'emergency' });
  await openLogsTab(program.trainee);
  await pressControl('tab', 'Patient logs');
  await pressButton('Log a patient');

  await pressButton('Sepsis');
  await pressControl('radio', '65+');
  await pressButton('Save');

  await waitFor(async () => {
    const { items } = await program.trainee.api.get('/patient-logs');
    expect(items[0]).toMatchObject({
      diagnosis: 'Sepsis',
      setting: 'emergency',
      ageBand: '65_plus',
    });
  });
});

test('editing a rejected log sends it for verification again', async () => {
  const { id } = await logProcedure(program);
  await program.faculty.api.post(`/procedure-logs/${id}/reject`, {
    revision: 1,
    reason: 'Which side?',
  });
  await openLogsTab(program.trainee);
  await screen.findByText('Which side?');

  await editProcedureNotes('Right side');

  await waitUntilServerHasProcedures(program.trainee, [{ status: 'pending', notes: 'Right side' }]);
});

test('a verified log is locked, and opens offline without having been opened before', async () => {
  await verifyProcedure(program, await logProcedure(program));
  await openLogsTabOffline(program.trainee);

  await pressButton(/Central line/);

  expect(await screen.findByText(/Verified by Dr. Omar Haddad/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

test('a log deleted offline is deleted on the server after reconnecting', async () => {
  await logProcedure(program);
  const { device } = await openLogsTabOffline(program.trainee);
  await pressButton(/Central line/);
  await pressButton('Delete');
  await confirmDialog('Delete');
  await screen.findByText('No procedures yet');

  device.networkMonitor.setConnected(true);

  await waitUntilServerHasProcedures(program.trainee, []);
});
