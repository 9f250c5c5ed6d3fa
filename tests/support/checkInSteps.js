import { enterText, pressButton } from './userSteps';

/** Shows `text` as a QR code to the stand-in camera of the open scanner. */
export async function scanQrCode(text) {
  await pressButton('Simulate the camera');
  await enterText('QR code content', text);
  await pressButton('Scan');
}

export async function typeSessionCode(code) {
  await enterText('Session code', code);
  await pressButton('Check in with code');
}
