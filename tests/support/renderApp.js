import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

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

/** Waits until the phone's storage holds the response of the API `path`. */
export function waitUntilCached(device, path) {
  return waitFor(() =>
    expect([...device.keyValueStore.entries.keys()].join()).toContain(`"${path}"`),
  );
}
