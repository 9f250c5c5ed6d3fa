// Replaces expo-secure-store.
export const keychain = new Map();

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = jest.fn(async (key, value) => keychain.set(key, value));
export const deleteItemAsync = async (key) => keychain.delete(key);
