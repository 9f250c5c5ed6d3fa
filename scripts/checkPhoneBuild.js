// Exports the iOS and Android bundles, and checks their contents and the native permissions.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { LOCAL_DIRECTORY } = require('./environment');
const { runExpo } = require('./runExpo');
const { runScript } = require('./runScript');

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'phone');
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
// expo-dev-client adds the local-network key, and a build phase that removes it from releases.
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

function readExportedJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ]);

  for (const [platform, { bundle }] of Object.entries(
    readExportedJson('metadata.json').fileMetadata,
  )) {
    const { sources } = readExportedJson(`${bundle}.map`);
    assert.ok(sources.includes('/App.js'), `the ${platform} source map does not list /App.js`);

    const developmentSources = sources.filter((source) => /^\/(dev|tests|bench)\//.test(source));
    assert.deepEqual(developmentSources, []);

    const megabytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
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
