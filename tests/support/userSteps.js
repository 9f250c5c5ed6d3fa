// What a user does on any screen. Each step waits for its control.
import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressControl(role, name, container = screen) {
  const control = await container.findByRole(role, { name, disabled: false, busy: false });
  // The press handler's promise is not awaited, because it may wait for a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name, container) {
  return pressControl('button', name, container);
}

export async function pressTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function confirmDialog(buttonName) {
  await pressButton(buttonName, within(await screen.findByTestId('confirmation')));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Completes the open date or time picker with a YYYY-MM-DD or HH:mm `value`. */
export async function pickDateOrTime(value) {
  await enterText(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressButton('Set');
}

export async function pickFieldValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await pickDateOrTime(value);
}

export async function submitSignInForm({ institutionCode, username, password }) {
  await enterText('Institution code', institutionCode);
  await enterText('Username', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function signOutFromHome() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await confirmDialog('Sign out');
  await screen.findByLabelText('Institution code');
}
