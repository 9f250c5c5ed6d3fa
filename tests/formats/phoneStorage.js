// A phone whose real storage adapters run on mocked native modules, so that their keys count too.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { credentialStore } from '../../src/adapters/credentialStore';
import { createTestDevice } from '../support/testDevice';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../support/memoryKeyValueStore').createMemoryKeyValueStore(),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

function replaceEntries(map, valuesByKey) {
  map.clear();
  for (const [key, value] of Object.entries(valuesByKey)) map.set(key, value);
}

export function restorePhone({ asyncStorage = {}, secureStore = {} } = {}, adapterOverrides) {
  replaceEntries(AsyncStorage.entries, asyncStorage);
  replaceEntries(mockKeychain, secureStore);
  return createTestDevice(null, {
    keyValueStore: AsyncStorage,
    credentialStore,
    ...adapterOverrides,
  });
}

export function capturePhone() {
  return {
    capturedAt: new Date().toISOString(),
    asyncStorage: Object.fromEntries(AsyncStorage.entries),
    secureStore: Object.fromEntries(mockKeychain),
  };
}

export async function updateCredentials(changes) {
  await credentialStore.saveCredentials({
    ...(await credentialStore.loadCredentials()),
    ...changes,
  });
}
