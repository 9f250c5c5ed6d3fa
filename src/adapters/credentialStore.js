import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { getDeviceStorageKey } from '../utils/storageKeys';

const CREDENTIALS_KEY = 'precepta.v1.credentials';
const INSTALL_MARKER_KEY = getDeviceStorageKey('installed');
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Keeps the Remember me credentials in the device's secure store. */
export const credentialStore = {
  /** @returns {Promise<object | null>} */
  async loadCredentials() {
    // The iOS keychain survives a reinstall and AsyncStorage does not.
    if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
      await credentialStore.clearCredentials();
      return null;
    }
    return JSON.parse(await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS));
  },

  /** @param {object} credentials */
  async saveCredentials(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
};
