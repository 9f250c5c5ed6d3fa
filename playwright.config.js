const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./scripts/chromium');
const { LOCAL_DIRECTORY } = require('./scripts/environment');

module.exports = defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.js',
  globalSetup: './tests/e2e/globalSetup.js',
  outputDir: path.join(LOCAL_DIRECTORY, 'playwright'),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
