import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { createTestDevice } from './testDevice';
import { App } from '../../App';

/** Starts the whole app on `device`. Returns `openRoute(name, params)`. */
export async function launchApp(device) {
  const navigationRef = createNavigationContainerRef();
  render(<App adapters={device} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return { openRoute: (name, params) => act(() => navigationRef.navigate(name, params)) };
}

/** Kills the running app and starts it again. */
export function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

/** Starts the app signed in as `account`, on Home or on `route`. */
export async function renderApp(account, { route, params, adapters } = {}) {
  const device = createTestDevice(account, adapters);
  const { openRoute } = await launchApp(device);
  if (route) openRoute(route, params);
  return { device, openRoute };
}

/** Waits for the control with this role and name, and presses it. */
export async function pressControl(role, name, container = screen) {
  const control = await container.findByRole(role, { name, disabled: false });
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

/** Waits until the phone's storage holds the response of the API `path`. */
export function waitUntilCached(device, path) {
  return waitFor(() =>
    expect([...device.keyValueStore.entries.keys()].join()).toContain(`"${path}"`),
  );
}
