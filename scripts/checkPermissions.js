const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./environment');
const { runExpo } = require('./runExpo');

const AUTOLINKING_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/autolinking');
const PERMISSION_PATTERN = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];
// expo-dev-client adds the local-network key, and a build phase that removes it from releases.
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

function runAutolinking(command) {
  const commandArguments = [AUTOLINKING_CLI_PATH, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: ROOT_DIRECTORY }));
}

/** Gradle merges these manifests into the app's. Those of Maven artifacts are not in node_modules. */
function listLibraryPermissions() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects = [] }) => projects);
  const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );

  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN),
    ])
    .map(([, permission]) => permission);
}

function listAndroidPermissions(appManifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of appManifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((permission) => permission.replace('android.permission.', '')).sort();
}

/** Fails unless the native projects ask for exactly the expected permissions. */
function checkPermissions() {
  const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;

  const androidPermissions = listAndroidPermissions(android.manifest.manifest);
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);

  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);

  console.log(`Permissions: ${[...androidPermissions, ...iosUsageKeys].join(', ')}`);
}

module.exports = { checkPermissions };
