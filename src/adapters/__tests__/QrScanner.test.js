import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Text } from 'react-native';

import { CAMERA_PERMISSIONS, getCameraPermission } from '../../../tests/support/mockCamera';
import { QrScanner } from '../QrScanner';

jest.mock('expo-camera', () => jest.requireActual('../../../tests/support/mockCamera'));

function renderScanner(permission, props) {
  getCameraPermission.mockResolvedValue(permission);
  const renderFallback = (status, recoverCamera) => <Text onPress={recoverCamera}>{status}</Text>;
  render(<QrScanner renderFallback={renderFallback} {...props} />);
}

test('starts no camera while the permission dialog is open', () => {
  renderScanner(new Promise(() => {}));

  expect(screen.getByText('requesting')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('scans for QR codes only', async () => {
  renderScanner(CAMERA_PERMISSIONS.granted);

  const camera = await screen.findByTestId('camera');

  expect(camera).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('reports the text of a scanned code', async () => {
  const onScan = jest.fn();
  renderScanner(CAMERA_PERMISSIONS.granted, { onScan });

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: 'session:1:2' });

  expect(onScan).toHaveBeenCalledWith('session:1:2');
});

test.each(['denied', 'blocked'])('opens the settings when the permission is %s', async (name) => {
  renderScanner(CAMERA_PERMISSIONS[name]);

  fireEvent.press(await screen.findByText('denied'));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('starts the camera when the user returns from the settings with it allowed', async () => {
  renderScanner(CAMERA_PERMISSIONS.blocked);
  await screen.findByText('denied');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  getCameraPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
  act(() => handleAppStateChange('active'));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('can retry a camera that failed to start', async () => {
  renderScanner(CAMERA_PERMISSIONS.granted);
  fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'camera in use' });

  fireEvent.press(await screen.findByText('failed'));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
