import { screen } from '@testing-library/react-native';

import { createMessageProgram } from '../../../../tests/support/messageFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program, device;

beforeEach(async () => {
  program = await createMessageProgram();
  ({ device } = await renderApp(program.admin, { route: ROUTE_NAMES.composeMessage }));
});

async function fillFormForIntern() {
  await pressButton(/^To: /);
  await pressControl('checkbox', 'Trainees');
  await pressControl('checkbox', /Ana Rivera/);
  await pressButton(/^Done/);
  await enterText('Subject', 'Orientation');
  await enterText('Message', 'Bring your badge');
}

async function listSubjects(account) {
  return (await account.api.get('/threads')).items.map((thread) => thread.subject);
}

test('sends a message to the chosen members of a group', async () => {
  await fillFormForIntern();

  await pressButton('Send');

  await screen.findByText('Message sent');
  expect(await listSubjects(program.intern)).toEqual(['Orientation']);
  expect(await listSubjects(program.trainee)).toEqual([]);
});

test('names each missing field', async () => {
  await pressButton('Send');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test('keeps the message when there is no connection', async () => {
  await fillFormForIntern();
  device.networkMonitor.setConnected(false);

  await pressButton('Send');

  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bring your badge');
});
