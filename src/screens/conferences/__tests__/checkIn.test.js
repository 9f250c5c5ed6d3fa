import { fireEvent, screen } from '@testing-library/react-native';

import { scanQrCode, typeSessionCode } from '../../../../tests/support/checkInSteps';
import { CAMERA_PERMISSIONS, getCameraPermission } from '../../../../tests/support/mockCamera';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createCmeTemplate, createConference } from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { QrScanner } from '../../../adapters/QrScanner';
import { ROUTE_NAMES } from '../../../constants/routeNames';

jest.mock('expo-camera', () => jest.requireActual('../../../../tests/support/mockCamera'));

async function openScanner({ minutesFromNow, adapters } = {}) {
  getCameraPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
  const program = await createTraineeProgram();
  const conference = await createConference(program, { minutesFromNow });
  const app = await renderApp(program.trainee, { route: ROUTE_NAMES.checkIn, adapters });
  return { ...program, ...app, conference };
}

test('checks in from the panel on Home, and then shows the conference', async () => {
  const program = await createTraineeProgram();
  const conference = await createConference(program, { speaker: 'Dr. Priya Nair' });
  await renderApp(program.trainee);

  await pressButton('Check in');
  await scanQrCode(conference.qrPayload);

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  expect(screen.getByText('Dr. Priya Nair')).toBeOnTheScreen();
});

test('shows success when the camera reports the same code many times', async () => {
  const { conference } = await openScanner({ adapters: { QrScanner } });
  const camera = await screen.findByTestId('camera');

  for (const data of Array(5).fill(conference.qrPayload))
    fireEvent(camera, 'barcodeScanned', { data });

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await openScanner({ adapters: { QrScanner } });

  await pressControl('switch', 'Torch');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('says that check-in is not open for a conference two hours away', async () => {
  const { conference } = await openScanner({ minutesFromNow: 120 });

  await scanQrCode(conference.qrPayload);

  expect(await screen.findByText('Check-in is not open')).toBeOnTheScreen();
});

test('refuses a foreign QR code without asking the server', async () => {
  const { device } = await openScanner();
  device.networkMonitor.setConnected(false);

  await scanQrCode('session:cafeteria:menu');

  expect(await screen.findByRole('alert')).toHaveTextContent('This is not one of our codes');
});

test('says offline that check-in needs a connection', async () => {
  const { device } = await openScanner();

  device.networkMonitor.setConnected(false);

  expect(await screen.findByText('Check-in needs a connection')).toBeOnTheScreen();
});

test('accepts a code that failed offline once there is a connection', async () => {
  const { device, conference } = await openScanner();
  device.networkMonitor.setConnected(false);
  await scanQrCode(conference.qrPayload);
  await screen.findByRole('button', { name: 'Scan again' });

  device.networkMonitor.setConnected(true);
  await pressButton('Scan again');
  await scanQrCode(conference.qrPayload);

  expect(await screen.findByText('Attendance recorded')).toBeOnTheScreen();
});

test.each([
  ['ABC', 'Enter the 6-character code'],
  ['000000', 'This is not one of our codes'],
])('keeps the typed code %s and says why it was refused', async (code, expectedMessage) => {
  await openScanner();

  await typeSessionCode(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Session code')).toHaveDisplayValue(code);
});

describe('after a repeated scan', () => {
  beforeEach(async () => {
    const { trainee, conference } = await openScanner();
    await trainee.api.post('/attendance', { code: conference.code });
    await scanQrCode(conference.qrPayload);
    await screen.findByText('Already checked in');
  });

  test('Done closes the scanner', async () => {
    await pressButton('Done');

    expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
  });

  test('another code can still be typed', async () => {
    await typeSessionCode('000000');

    expect(await screen.findByText('This is not one of our codes')).toBeOnTheScreen();
  });
});

test('lists a check-in in the attendance history', async () => {
  const { conference, openRoute } = await openScanner();
  await typeSessionCode(conference.code.toLowerCase());
  await screen.findByText('You’re checked in');

  openRoute(ROUTE_NAMES.attendanceHistory);

  expect(await screen.findByText(/^Typed the code/)).toBeOnTheScreen();
});

test('opens an upcoming conference offline that was never opened before', async () => {
  const program = await createTraineeProgram();
  const { id } = await createConference(program, { topic: 'Early sepsis' });
  const { device, openRoute } = await renderApp(program.trainee);
  await waitUntilCached(device, `/conferences/${id}`);

  device.networkMonitor.setConnected(false);
  openRoute(ROUTE_NAMES.conference, { id });

  expect(await screen.findByText('Early sepsis')).toBeOnTheScreen();
});

test('earns CME credit by checking in and submitting the evaluation', async () => {
  const program = await createTraineeProgram();
  const cmeFields = { cmeTemplateId: (await createCmeTemplate(program)).id, cmeCreditHours: 1.5 };
  const conference = await createConference(program, cmeFields);
  const { openRoute } = await renderApp(await program.addFaculty(), { route: ROUTE_NAMES.checkIn });
  await scanQrCode(conference.qrPayload);

  await pressButton('Complete CME evaluation');
  await pressControl('radio', 'Yes');
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Tasks' });
  openRoute(ROUTE_NAMES.cmeHistory);

  expect(await screen.findByText(/· 1.5 earned$/)).toBeOnTheScreen();
});
