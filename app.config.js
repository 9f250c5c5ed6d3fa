const { version } = require('./package.json');
const { BLOCKED_PERMISSIONS } = require('./scripts/blockedPermissions');
const {
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
  hasCrashlytics,
} = require('./scripts/firebaseFiles');

// The stores refuse an upload unless this is higher than that of the last one.
const BUILD_NUMBER = 1;
const PANEL_COLOR = '#1A1A1A';
const APPLICATION_ID = process.env.PRECEPTA_APPLICATION_ID ?? 'app.precepta.mobile';
const CRASHLYTICS_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

// There is no default, so that no release points at localhost. Releases also block plain HTTP.
function readApiBaseUrl() {
  const url = process.env.PRECEPTA_API_BASE_URL ?? '';
  if (!url.startsWith('https://')) {
    throw new Error(
      `PRECEPTA_API_BASE_URL must be the server's https:// address, and is "${url}". See docs/phone-builds.md.`,
    );
  }
  return url.replace(/\/$/, '');
}

/** `config` is the content of app.json. */
module.exports = ({ config }) => ({
  ...config,
  version,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: config.primaryColor,
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: config.primaryColor }],
    './scripts/withAsyncStorageSize.js',
    ...(hasCrashlytics ? CRASHLYTICS_PLUGINS : []),
  ],
  extra: { apiBaseUrl: readApiBaseUrl(), hasCrashlytics },
});
