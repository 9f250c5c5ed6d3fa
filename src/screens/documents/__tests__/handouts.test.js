import { act, screen, waitFor } from '@testing-library/react-native';

import { uploadFile } from '../../../../dev/lib/sampleFiles';
import { setPickedFile } from '../../../../tests/support/documentFixtures';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createConference } from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;
let id;

beforeEach(async () => {
  program = await createTraineeProgram();
  ({ id } = await createConference(program));
});

function addHandout() {
  return uploadFile(program.admin, `/admin/conferences/${id}/handouts`, 'Cases.txt', 'Case one');
}

function renderConferenceAsAdmin() {
  return renderApp(program.admin, { route: ROUTE_NAMES.conference, params: { id } });
}

test('opens the handout of an upcoming conference offline, without a prior visit', async () => {
  await addHandout();
  const { device } = await renderApp(program.trainee);
  await waitUntilCached(device, `/conferences/${id}`);
  await waitFor(() => expect(device.fileStore.files.size).toBe(1));
  act(() => device.networkMonitor.setConnected(false));

  (await restartApp(device)).openRoute(ROUTE_NAMES.conference, { id });
  await pressButton(/^Cases.*On this phone/);

  expect(await screen.findByText('Case one')).toBeOnTheScreen();
});

test('lets an administrator add a handout', async () => {
  const { device } = await renderConferenceAsAdmin();
  setPickedFile(device, 'Cases.txt', 'Case one');

  await pressButton('Add handout');

  expect(await screen.findByText('Cases')).toBeOnTheScreen();
});

test('lets an administrator delete a handout', async () => {
  await addHandout();
  await renderConferenceAsAdmin();

  await pressButton('Remove Cases');
  await confirmDialog('Delete');

  expect(await screen.findByText('No handouts yet')).toBeOnTheScreen();
});
