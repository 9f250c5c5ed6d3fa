// Exports the iOS and Android bundles, and checks their contents and the native permissions.
const assert = require('node:assert/strict');

const { checkPermissions } = require('./checkPermissions');
const { exportPhoneBundles } = require('./exportPhoneBundles');
const { runScript } = require('./runScript');

function checkBundles() {
  for (const { platform, megabytes, sources } of exportPhoneBundles()) {
    assert.ok(sources.includes('/App.js'), `the ${platform} source map does not list /App.js`);

    const developmentSources = sources.filter((source) => /^\/(dev|tests|bench)\//.test(source));
    assert.deepEqual(developmentSources, []);

    console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB, no development code`);
  }
}

runScript(() => {
  checkBundles();
  checkPermissions();
});
