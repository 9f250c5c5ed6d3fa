const KEY_PREFIX = 'precepta:v1';

export const STORAGE_AREAS = {
  // Copies of server data. Sign-out removes them.
  cache: 'cache',
  documents: 'documents',
  profile: 'profile',
  // The user's own unsent work. It stays for their next sign-in.
  queue: 'queue',
  draft: 'draft',
};

export function getDeviceStorageKey(name) {
  return `${KEY_PREFIX}:device:${name}`;
}

export function getAreaPrefix(area) {
  return `${KEY_PREFIX}:${area}:`;
}

/** Without `name`, returns the prefix of all of the user's keys in `area`. */
export function getUserStorageKey(area, userId, name = '') {
  return `${getAreaPrefix(area)}${userId}:${name}`;
}

export async function listStorageKeys(keyValueStore, prefix) {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
