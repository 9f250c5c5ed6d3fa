const { openApp, tapButton, tapControl } = require('../browser/appPage');
const { getTestServer } = require('../support/testProgram');

/** Opens the app in a browser context of its own: signed in as `account`, or on Sign-in. */
async function openNewDevice(browser, { account, timezoneId } = {}) {
  const page = await browser.newPage({ timezoneId });
  const webApp = { appUrl: process.env.PRECEPTA_TEST_APP_URL, server: getTestServer() };
  await openApp(page, webApp, account);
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

/** Completes the open Assign evaluations form. `subject` and `evaluator` match people's names. */
async function submitAssignmentForm(page, { subject, evaluator }) {
  await tapButton(page, /^About:/);
  await tapControl(page, 'radio', subject);
  await tapButton(page, /^Evaluators:/);
  await tapControl(page, 'checkbox', evaluator);
  await tapButton(page, /^Done/);
  await tapButton(page, 'Assign');
}

module.exports = { openNewDevice, signInOnNewDevice, submitAssignmentForm };
