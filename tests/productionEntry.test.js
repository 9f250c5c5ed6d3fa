// Runs index.js and every real adapter against the real server. Only native modules are mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crashlytics from '@react-native-firebase/crashlytics';
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';

import { startThread } from './support/messageFixtures';
import { keychain } from './support/mockSecureStore';
import { createTraineeProgram, getTestServer } from './support/testProgram';
import { signOutFromHome, submitSignInForm } from './support/userSteps';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./support/mockNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./support/mockSecureStore'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setUserId: jest.fn(async () => {}),
}));

let ProductionApp;
let program;

beforeAll(() => {
  Constants.expoConfig.extra = { apiBaseUrl: getTestServer().baseUrl, hasCrashlytics: true };
  // Required and not imported, because the entry reads the configuration when it loads.
  require('../index');
  [ProductionApp] = registerRootComponent.mock.lastCall;
});

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();
  program = await createTraineeProgram();

  render(<ProductionApp />);
  await submitSignInForm(program.trainee);
  await screen.findByText('All tasks');
});

/** Waits for the silent sign-in, which would otherwise store its credentials during the next test. */
async function restartProductionApp() {
  const previousKeychain = new Map(keychain);
  screen.unmount();
  render(<ProductionApp />);
  await waitFor(() => expect(keychain).not.toEqual(previousKeychain));
}

test('hides the splash screen', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('opens Home after a restart, with the credentials of the secure store', async () => {
  await restartProductionApp();

  expect(await screen.findByText('All tasks')).toBeOnTheScreen();
});

test('opens the item of a notification whose tap started the app', async () => {
  await startThread(program.admin, [program.trainee]);
  const { items } = await program.trainee.api.get('/notifications');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: items[0] } } },
  });

  await restartProductionApp();

  expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
});

test('empties the secure store on sign-out', async () => {
  await signOutFromHome();

  await waitFor(() => expect(keychain.size).toBe(0));
});

test('goes from sign-in to sign-out without a crash report', async () => {
  await signOutFromHome();

  expect(Crashlytics.recordError).not.toHaveBeenCalled();
});
