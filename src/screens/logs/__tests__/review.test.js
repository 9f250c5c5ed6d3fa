import { screen } from '@testing-library/react-native';

import {
  createLogProgram,
  listProcedures,
  logPatient,
  logProcedure,
  verifyProcedure,
} from '../../../../tests/support/logFixtures';
import { waitUntilServerHasProcedures } from '../../../../tests/support/logSteps';
import { renderApp } from '../../../../tests/support/renderApp';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;
let log;

beforeEach(async () => {
  program = await createLogProgram();
  log = await logProcedure(program);
});

function openProcedureAs(account) {
  return renderApp(account, { route: ROUTE_NAMES.procedureLog, params: { id: log.id } });
}

test('a supervisor verifies a procedure from the Task list with a corrected role', async () => {
  await renderApp(program.faculty, { route: ROUTE_NAMES.tasks });
  await pressButton(/Verify: Central line/);

  await pressControl('radio', 'Assisted');
  await pressButton('Verify');

  expect(await screen.findByText('Assisted (logged as performed)')).toBeOnTheScreen();
});

test('a supervisor rejects a patient log with a reason', async () => {
  const { id } = await logPatient(program);
  await renderApp(program.faculty, { route: ROUTE_NAMES.patientLog, params: { id } });

  await pressButton('Reject');
  await enterText('Reason', 'Not my patient');
  await pressButton('Reject log');

  expect(await screen.findByText(/Rejected by Dr. Omar Haddad/)).toBeOnTheScreen();
  expect(screen.getByText('Not my patient')).toBeOnTheScreen();
});

test('a supervisor verifies several logs at once from the Task list', async () => {
  await logPatient(program);
  await renderApp(program.faculty, { route: ROUTE_NAMES.tasks });

  await pressButton(/Verify several logs/);
  await pressButton('Select all');
  await pressButton('Verify 2');

  expect(await screen.findByText('2 logs verified')).toBeOnTheScreen();
  expect((await program.faculty.api.get('/tasks')).items).toEqual([]);
});

test('verifying offline says that it needs a connection', async () => {
  const { device } = await openProcedureAs(program.faculty);
  await screen.findByText('Verify as');
  device.networkMonitor.setConnected(false);

  await pressButton('Verify');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('an administrator rejects only the selected pending logs', async () => {
  await logProcedure(program, { procedureTypeId: program.paracentesis.id, supervisorId: null });
  await renderApp(program.admin, { route: ROUTE_NAMES.pendingLogs });
  await pressButton('Select');
  await pressControl('checkbox', /Paracentesis/);

  await pressButton('Reject selected');
  await enterText('Reason', 'Name a supervisor');
  await pressButton('Reject log');

  await screen.findByText('1 log rejected');
  expect(await listProcedures(program.trainee)).toMatchObject([
    { status: 'rejected' },
    { status: 'pending' },
  ]);
});

test('an administrator undoes a verification', async () => {
  await verifyProcedure(program, log);
  await openProcedureAs(program.admin);

  await pressButton('Undo verification');
  await confirmDialog('Undo');

  await waitUntilServerHasProcedures(program.trainee, [{ status: 'pending' }]);
});

test('after verifying, one tap opens the procedure’s feedback form about the trainee', async () => {
  await program.admin.api.post('/admin/templates', {
    name: 'Central line',
    kind: 'focused',
    isOnDemand: true,
    questions: [{ type: 'text', text: 'Comments', required: true }],
  });
  await openProcedureAs(program.faculty);
  await pressButton('Verify');

  await pressButton('Give feedback');

  expect(await screen.findByLabelText('Comments')).toBeOnTheScreen();
  expect(screen.getByText('Ana Rivera · PGY-2')).toBeOnTheScreen();
});
