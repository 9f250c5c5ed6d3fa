// The development entry: the same App, with a stand-in wherever a real adapter cannot run.
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Dimensions, Platform } from 'react-native';

import { App } from '../App';
import { createFakePush } from './fakePush';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';

const isBrowser = Platform.OS === 'web';

function getApiBaseUrl() {
  // The API runs on the machine that served the bundle.
  const host = isBrowser
    ? globalThis.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  // Browser tests set the global, because their server's port is chosen after the build.
  return globalThis.preceptaApiBaseUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// Required and not imported, because some native modules throw when they load in a browser.
const createPlatformAdapters = isBrowser
  ? require('./standIns/browserAdapters').createBrowserAdapters
  : require('../src/adapters/deviceAdapters').createDeviceAdapters;

const adapters = {
  ...createPlatformAdapters(getApiBaseUrl()),
  crashReporter: consoleCrashReporter,
  pushService: createFakePush(),
};
const navigationRef = createNavigationContainerRef();

// For the screenshot script, the benchmarks and the debugger's console.
globalThis.precepta = { adapters, navigationRef, Dimensions };

function DevelopmentApp() {
  return <App adapters={adapters} navigationRef={navigationRef} />;
}

registerRootComponent(DevelopmentApp);
