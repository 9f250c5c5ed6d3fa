import { createDocumentAdapters } from './documentAdapters';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { getTestServer } from './testProgram';
import { createFakePush } from '../../dev/fakePush';
import { buildStoredCredentials } from '../../dev/lib/accounts';
import { StandInQrScanner } from '../../dev/standIns/StandInQrScanner';
import { TypedDateTimePicker } from '../../dev/standIns/TypedDateTimePicker';

function createMemoryCredentialStore(initialCredentials) {
  let credentials = initialCredentials;
  return {
    loadCredentials: async () => credentials,
    async saveCredentials(newCredentials) {
      credentials = newCredentials;
    },
    async clearCredentials() {
      credentials = null;
    },
  };
}

function createManualNetworkMonitor() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(newIsConnected) {
      isConnected = newIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/**
 * Returns the adapters of one phone, whose storage outlives an app launch. With `account`, that
 * user has chosen Remember me. `networkMonitor.setConnected(false)` is airplane mode.
 */
export function createTestDevice(account, adapterOverrides) {
  return {
    apiBaseUrl: getTestServer().baseUrl,
    keyValueStore: createMemoryKeyValueStore(),
    credentialStore: createMemoryCredentialStore(account ? buildStoredCredentials(account) : null),
    networkMonitor: createManualNetworkMonitor(),
    pushService: createFakePush(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    filePicker: { pickFile: jest.fn(), removePickedFiles: jest.fn() },
    screenReader: {
      announceMessage: jest.fn(),
      focusView: jest.fn(),
      getActionTimeoutMs: jest.fn(async (defaultTimeoutMs) => defaultTimeoutMs),
    },
    shareSheet: {
      shareContent: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      sharePdf: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(),
      printHtml: jest.fn().mockResolvedValue(),
      removeSharedFiles: jest.fn(),
    },
    DateTimePicker: TypedDateTimePicker,
    QrScanner: StandInQrScanner,
    ...createDocumentAdapters(),
    ...adapterOverrides,
  };
}
