import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { credentialStore } from '../credentialStore';

jest.mock('expo-secure-store', () => jest.requireActual('../../../tests/support/mockSecureStore'));

const CREDENTIALS = { username: 'ana', password: 'secret' };

beforeEach(() => credentialStore.saveCredentials(CREDENTIALS));

test('loads the credentials that it saved', async () => {
  expect(await credentialStore.loadCredentials()).toEqual(CREDENTIALS);
});

test('keeps the credentials out of backups and other devices', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.any(String),
    {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    },
  );
});

test('loads nothing after clearing', async () => {
  await credentialStore.clearCredentials();

  expect(await credentialStore.loadCredentials()).toBeNull();
});

test('ignores credentials that the keychain kept from an earlier install', async () => {
  await AsyncStorage.clear();

  expect(await credentialStore.loadCredentials()).toBeNull();
});
