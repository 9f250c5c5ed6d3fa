import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceStorageKey } from '../utils/storageKeys';

export function createPreferencesStore(keyValueStore) {
  return createStore(
    persist(() => ({ theme: 'system' }), {
      name: getDeviceStorageKey('preferences'),
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
