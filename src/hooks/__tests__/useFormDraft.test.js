import { screen, waitFor } from '@testing-library/react-native';

import { createTemplate } from '../../../tests/support/assessmentFixtures';
import { setPickedFile } from '../../../tests/support/documentFixtures';
import { renderApp, restartApp } from '../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createTraineeProgram();
});

function listDraftKeys(device) {
  return [...device.keyValueStore.entries.keys()].filter((key) => key.includes(':draft:'));
}

async function restartOnRoute(device, route, params) {
  const { openRoute } = await restartApp(device);
  openRoute(route, params);
  await screen.findByText('Restored what you hadn’t saved');
}

async function startMessage() {
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.composeMessage });
  await pressButton(/^To: /);
  await pressControl('checkbox', 'Trainees');
  await pressButton(/^Done/);
  await enterText('Subject', 'Orientation');
  await enterText('Message', 'Bring your badge');
  return device;
}

test('an unsent message is back after a restart', async () => {
  const device = await startMessage();

  await restartOnRoute(device, ROUTE_NAMES.composeMessage);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Bring your badge');
});

test('leaving a restored form asks first', async () => {
  await restartOnRoute(await startMessage(), ROUTE_NAMES.composeMessage);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding removes the draft', async () => {
  const device = await startMessage();

  await pressButton('Close');
  await confirmDialog('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Subject')).toBeNull());
  expect(listDraftKeys(device)).toEqual([]);
});

test('sending removes the draft', async () => {
  const device = await startMessage();

  await pressButton('Send');

  await waitFor(() => expect(screen.queryByLabelText('Subject')).toBeNull());
  expect(listDraftKeys(device)).toEqual([]);
});

test('clearing the input removes the draft', async () => {
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.composeMessage });
  await enterText('Subject', 'Orientation');
  await waitFor(() => expect(listDraftKeys(device)).toHaveLength(1));

  await enterText('Subject', '');

  await waitFor(() => expect(listDraftKeys(device)).toEqual([]));
});

test('a restored template still detects a change that was made meanwhile', async () => {
  const { admin } = program;
  const template = await createTemplate(admin);
  const params = { id: template.id };
  const { device } = await renderApp(admin, { route: ROUTE_NAMES.templateEditor, params });
  await enterText('Name', 'Ward month');
  screen.unmount();
  await admin.api.put(`/admin/templates/${template.id}`, { ...template, name: 'Night float' });
  await restartOnRoute(device, ROUTE_NAMES.templateEditor, params);

  await pressButton('Save');

  expect(await screen.findByTestId('confirmation')).toBeOnTheScreen();
});

test('a restored learning assignment lists its attachment', async () => {
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.learningMaterialForm });
  setPickedFile(device, 'Checklist.txt', 'Read back the plan');
  await pressButton('Add file');
  await screen.findByText('Checklist');

  await restartOnRoute(device, ROUTE_NAMES.learningMaterialForm);

  expect(await screen.findByText('Checklist')).toBeOnTheScreen();
});
