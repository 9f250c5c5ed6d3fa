// Exports the iOS and Android bundles, and checks their contents and the native permissions.
const assert = require('node:assert/strict');

const { exportPhoneBundles } = require('./exportPhoneBundles');
const { runExpo } = require('./runExpo');
const { runScript } = require('./runScript');

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
// expo-dev-client adds the local-network key, and a build phase that removes it from releases.
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

function checkBundles() {
  for (const { platform, megabytes, sources } of exportPhoneBundles()) {
    assert.ok(sources.includes('/App.js'), `the ${platform} source map does not list /App.js`);

    const developmentSources = sources.filter((source) => /^\/(dev|tests|bench)\//.test(source));
    assert.deepEqual(developmentSources, []);

    console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB, no development code`);
  }
}

function checkPermissions() {
  const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);

  console.log(`Permissions: ${[...androidPermissions, ...iosUsageKeys].join(', ')}`);
}

runScript(() => {
  checkBundles();
  checkPermissions();
});
