const { openApp, tapButton } = require('../browser/appPage');
const { getTestServer } = require('../support/testProgram');

/** Opens the app on its sign-in screen, in a browser context of its own. */
async function openNewDevice(browser) {
  const page = await browser.newPage();
  await openApp(page, { appUrl: process.env.PRECEPTA_TEST_APP_URL, server: getTestServer() });
  return page;
}

async function signInOnNewDevice(browser, { institutionCode, username, password }) {
  const page = await openNewDevice(browser);
  await page.getByLabel('Institution code').fill(institutionCode);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Sign in');
  return page;
}

module.exports = { openNewDevice, signInOnNewDevice };
