import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserCredentialStore } from './browserCredentialStore';
import { BrowserDocumentViewer } from './BrowserDocumentViewer';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserScreenReader } from './browserScreenReader';
import { browserShareSheet } from './browserShareSheet';
import { StandInQrScanner } from './StandInQrScanner';
import { TypedDateTimePicker } from './TypedDateTimePicker';

export function createBrowserAdapters(apiBaseUrl) {
  return {
    apiBaseUrl,
    keyValueStore: AsyncStorage,
    networkMonitor: browserNetworkMonitor,
    credentialStore: browserCredentialStore,
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    screenReader: browserScreenReader,
    shareSheet: browserShareSheet,
    DateTimePicker: TypedDateTimePicker,
    DocumentViewer: BrowserDocumentViewer,
    QrScanner: StandInQrScanner,
  };
}
