import AsyncStorage from '@react-native-async-storage/async-storage';

import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { DocumentViewer } from './DocumentViewer';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { createNetworkMonitor } from './networkMonitor';
import { QrScanner } from './QrScanner';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';

/**
 * Returns the real adapters, except for push and crash reports: their native modules are missing
 * from Expo Go, so each entry point adds its own.
 *
 * @param {string} apiBaseUrl
 */
export function createDeviceAdapters(apiBaseUrl) {
  return {
    apiBaseUrl,
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(apiBaseUrl),
    credentialStore,
    filePicker,
    fileStore,
    screenReader,
    shareSheet,
    DateTimePicker,
    DocumentViewer,
    QrScanner,
  };
}
