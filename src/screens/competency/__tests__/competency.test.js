import { screen } from '@testing-library/react-native';

import {
  createLogProgram,
  logProcedure,
  verifyProcedure,
} from '../../../../tests/support/logFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createLogProgram();
});

async function addProcedureType(name, requiredCount) {
  await renderApp(program.admin, { route: ROUTE_NAMES.procedureTypes });
  await pressButton('Add procedure');
  await enterText('Name', name);
  await enterText('Required count', requiredCount);
  await pressButton('Save');
}

test('a search narrows the people whose report a nurse can open', async () => {
  const nurse = await program.addUser('Kate Neill', ['nurse']);
  await renderApp(nurse, { route: ROUTE_NAMES.competencyReport });

  await enterText('Search', 'haddad');

  expect(await screen.findByRole('button', { name: /Omar Haddad/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ana Rivera/ })).not.toBeOnTheScreen();
});

test('the report lists the progress on every procedure type', async () => {
  await renderApp(program.trainee, { route: ROUTE_NAMES.competencyReport });

  expect(await screen.findByRole('button', { name: /Paracentesis/ })).toHaveTextContent(/0 of 5/);
});

test('a nurse sees in 2 taps that a trainee has met a threshold', async () => {
  await verifyProcedure(program, await logProcedure(program));
  const nurse = await program.addUser('Kate Neill', ['nurse']);
  await renderApp(nurse, { route: ROUTE_NAMES.competencyReport });

  await pressButton(/Ana Rivera/);
  await pressButton(/Central line/);

  expect(screen.getByText('Threshold met')).toBeOnTheScreen();
});

test('a pending procedure does not meet the threshold', async () => {
  await logProcedure(program);
  const params = { procedureTypeId: program.centralLine.id };

  await renderApp(program.trainee, { route: ROUTE_NAMES.competencyReport, params });

  expect(await screen.findByText('Threshold not met')).toBeOnTheScreen();
});

test('an administrator adds a procedure type', async () => {
  await addProcedureType('Thoracentesis', '3');

  expect(await screen.findByRole('button', { name: /Thoracentesis/ })).toHaveTextContent(
    /3 required/,
  );
});

test('a duplicate name is refused beside the field', async () => {
  await addProcedureType('central line', '3');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has a procedure/);
});

test('an archived type is not offered for a new log', async () => {
  const { openRoute } = await renderApp(program.admin, { route: ROUTE_NAMES.procedureTypes });
  await pressButton(/Central line/);
  await pressControl('switch', 'Archived');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Archived' });

  openRoute(ROUTE_NAMES.procedureLogForm);

  expect(await screen.findByRole('radio', { name: 'Paracentesis' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Central line' })).not.toBeOnTheScreen();
});
