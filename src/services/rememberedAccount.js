import { createMutex } from '../utils/createMutex';
import {
  STORAGE_AREAS,
  getAreaPrefix,
  getUserStorageKey,
  listStorageKeys,
} from '../utils/storageKeys';

/**
 * Stores what Remember me keeps: the credentials in the secure store, and beside them the user
 * record with which the app starts offline.
 *
 * A storage failure, such as a locked keychain, is reported and otherwise ignored: the session in
 * memory goes on, and the worst outcome is one more sign-in.
 *
 * @param {{ credentialStore: object, keyValueStore: object, crashReporter: object }} adapters
 */
export function createRememberedAccount({ credentialStore, keyValueStore, crashReporter }) {
  const runExclusively = createMutex();

  function runStorageTask(task) {
    return runExclusively(task).catch((error) => {
      crashReporter.recordError(error);
      return null;
    });
  }

  function loadAccount() {
    return runStorageTask(async () => {
      const credentials = await credentialStore.loadCredentials();
      if (!credentials) return null;

      const userJson = await keyValueStore.getItem(
        getUserStorageKey(STORAGE_AREAS.profile, credentials.userId),
      );
      return { credentials, user: JSON.parse(userJson) };
    });
  }

  function saveCredentials(credentials) {
    return runStorageTask(() => credentialStore.saveCredentials(credentials));
  }

  function saveUser(user) {
    const key = getUserStorageKey(STORAGE_AREAS.profile, user.id);
    return runStorageTask(() => keyValueStore.setItem(key, JSON.stringify(user)));
  }

  function clearAccount() {
    return runStorageTask(async () => {
      await credentialStore.clearCredentials();
      await keyValueStore.multiRemove(
        await listStorageKeys(keyValueStore, getAreaPrefix(STORAGE_AREAS.profile)),
      );
    });
  }

  return { loadAccount, saveCredentials, saveUser, clearAccount };
}
