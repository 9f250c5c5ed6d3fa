const { version } = require('./package.json');

const BRAND_COLOR = '#E85D27';
const PANEL_COLOR = '#1A1A1A';
const APPLICATION_ID = process.env.PRECEPTA_APPLICATION_ID ?? 'app.precepta.mobile';
const API_BASE_URL = process.env.PRECEPTA_API_BASE_URL ?? 'http://localhost:8080';

// Crashlytics is built in only when both Firebase configuration files are given.
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
const CRASHLYTICS_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

module.exports = {
  name: 'Precepta',
  slug: 'precepta',
  scheme: 'precepta',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: PANEL_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Precepta uses the camera to scan conference check-in codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    './scripts/withAsyncStorageSize.js',
    ...(hasCrashlytics ? CRASHLYTICS_PLUGINS : []),
  ],
  extra: { apiBaseUrl: API_BASE_URL, hasCrashlytics },
};
