import { fireEvent, screen } from '@testing-library/react-native';

import { QrScanner } from '../../src/adapters/QrScanner';
import { ROUTE_NAMES } from '../../src/constants/routeNames';
import { typeSessionCode } from '../support/checkInSteps';
import { CAMERA_PERMISSIONS, getCameraPermission } from '../support/mockCamera';
import { renderApp } from '../support/renderApp';
import { createConference } from '../support/scheduleFixtures';
import { createTraineeProgram } from '../support/testProgram';
import { pressButton } from '../support/userSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/mockCamera'));

/** Opens a conference that starts in 10 minutes, on a phone with the real scanner adapter. */
async function openConference(cameraPermission) {
  getCameraPermission.mockResolvedValue(cameraPermission);
  const program = await createTraineeProgram();
  const conference = await createConference(program, { minutesFromNow: 10 });
  await renderApp(program.trainee, {
    route: ROUTE_NAMES.conference,
    params: { id: conference.id },
    adapters: { QrScanner },
  });
  return { ...program, conference };
}

async function showToCamera(data) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'qr', data });
}

test('check 5: a scan records attendance, and a second scan shows Already checked in', async () => {
  const { trainee, conference } = await openConference(CAMERA_PERMISSIONS.granted);

  await pressButton('Check in');
  await showToCamera(conference.qrPayload);
  expect(await screen.findByText('Attendance recorded')).toBeOnTheScreen();

  await pressButton('Scan another code');
  await showToCamera(conference.qrPayload);
  expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
  expect((await trainee.api.get('/attendance')).items).toMatchObject([{ method: 'qr' }]);
});

test('check 6: with the camera denied, a typed code records attendance', async () => {
  const { trainee, conference } = await openConference(CAMERA_PERMISSIONS.blocked);

  await pressButton('Check in');
  await screen.findByRole('button', { name: 'Open settings' });
  await typeSessionCode(conference.code);

  expect(await screen.findByText('Attendance recorded')).toBeOnTheScreen();
  expect((await trainee.api.get('/attendance')).items).toMatchObject([{ method: 'code' }]);
});
