import { Agent, globalAgent } from 'node:http';

import { configure } from '@testing-library/react-native';
import axios from 'axios';
import 'react-native-gesture-handler/jestSetup';

import './delayRequests';
import './trackSockets';

// Under the React Native presets, axios would use the mocked XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: jest.requireActual('../../package.json').version, extra: {} },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Each test file loads its own axios, which adds listeners to every socket that it uses. On the
// sockets of Node's global keep-alive agent, they would accumulate from file to file.
axios.defaults.httpAgent = new Agent(globalAgent.options);

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive outside `act`, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @react-navigation/stack reads this deprecated export when it loads. Other warnings still print.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};
