import { screen, waitFor } from '@testing-library/react-native';

import {
  createLogProgram,
  logProcedure,
  verifyProcedure,
} from '../../../../tests/support/logFixtures';
import { openLogsTab, openLogsTabOffline } from '../../../../tests/support/logSteps';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

const PAGE_SIZE = 50;

let program;

beforeEach(async () => {
  program = await createLogProgram();
  await logProcedure(program, { procedureTypeId: program.paracentesis.id, notes: 'Albumin given' });
  await verifyProcedure(program, await logProcedure(program));
});

test('search matches the notes of cached logs offline', async () => {
  await openLogsTabOffline(program.trainee);

  await enterText('Search procedures', 'albumin');

  expect(screen.getByText('Paracentesis')).toBeOnTheScreen();
  expect(screen.queryByText('Central line')).not.toBeOnTheScreen();
});

test('the status filter works offline', async () => {
  await openLogsTabOffline(program.trainee);

  await pressButton('Any status');
  await pressControl('radio', 'Verified');

  expect(screen.getByText('Central line')).toBeOnTheScreen();
  expect(screen.queryByText('Paracentesis')).not.toBeOnTheScreen();
});

test('a search outlasts a visit to another segment', async () => {
  await openLogsTab(program.trainee);
  await enterText('Search procedures', 'albumin');

  await pressControl('tab', 'Patient logs');
  await pressControl('tab', 'Procedures');

  expect(screen.getByLabelText('Search procedures')).toHaveDisplayValue('albumin');
});

test('a segment shows the log that was synced while it was hidden', async () => {
  await openLogsTab(program.trainee);
  await pressControl('tab', 'Patient logs');
  await logProcedure(program);

  await pressControl('tab', 'Procedures');

  await waitFor(() => expect(screen.getAllByText('Central line')).toHaveLength(2));
});

test('search finds a log that is older than the cached page', async () => {
  for (let index = 0; index < PAGE_SIZE; index++) await logProcedure(program);
  await openLogsTab(program.trainee);

  await enterText('Search procedures', 'albumin');

  expect(await screen.findByText('Paracentesis')).toBeOnTheScreen();
});

test('Clear shows the logs that a search has hidden', async () => {
  await openLogsTab(program.trainee);
  await enterText('Search procedures', 'thoracentesis');

  await pressButton('Clear');

  expect(screen.getByText('Central line')).toBeOnTheScreen();
});

test('an administrator opens a trainee’s logs from the competency report', async () => {
  const params = { userId: program.trainee.id };
  await renderApp(program.admin, { route: ROUTE_NAMES.competencyReport, params });

  await pressButton('View logs');

  expect(await screen.findByRole('button', { name: /Pending/ })).toHaveTextContent(/Paracentesis/);
});
