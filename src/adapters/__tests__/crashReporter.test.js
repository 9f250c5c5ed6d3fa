import * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(() => Promise.reject(new Error('Crashlytics is unavailable'))),
}));

const ERROR = new Error('Sync of duty_entries failed with code overlapping_entry');

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasCrashlytics = true;
});

test('records a non-fatal error', () => {
  createCrashReporter().recordError(ERROR);

  expect(Crashlytics.recordError).toHaveBeenCalledWith('instance', ERROR);
});

test('clears the user id with the empty string that Crashlytics requires', () => {
  createCrashReporter().setUserId(null);

  expect(Crashlytics.setUserId).toHaveBeenCalledWith('instance', '');
});

test('does not start Crashlytics in a build without it', () => {
  Constants.expoConfig.extra.hasCrashlytics = false;

  createCrashReporter().recordError(ERROR);

  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled();
});
