import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createCrashReporter } from './src/adapters/crashReporter';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { createPushService } from './src/adapters/pushService';

const adapters = {
  ...createDeviceAdapters(Constants.expoConfig.extra.apiBaseUrl),
  crashReporter: createCrashReporter(),
  pushService: createPushService(),
};

function ProductionApp() {
  return <App adapters={adapters} />;
}

SplashScreen.preventAutoHideAsync();
registerRootComponent(ProductionApp);
