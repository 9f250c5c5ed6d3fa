// Opens and steers the browser build in a Playwright page.
const { buildStoredCredentials } = require('../../dev/lib/accounts');

const TAB_ROUTE_NAMES = ['Home', 'Logs', 'Schedules', 'Admin'];

/** Opens the app. With `account`, it starts as if that user had chosen Remember me. */
async function openApp(page, { appUrl, server }, account) {
  await page.addInitScript((apiBaseUrl) => {
    globalThis.preceptaApiBaseUrl = apiBaseUrl;
  }, server.baseUrl);
  const credentialsScript = await page.addInitScript(
    (json) => localStorage.setItem('precepta-dev-credentials', json),
    JSON.stringify(account ? buildStoredCredentials(account) : null),
  );

  await page.goto(appUrl);
  // A reload must find the credentials that the app has stored since.
  await credentialsScript.dispose();
  await page.waitForFunction(() => globalThis.precepta?.navigationRef.isReady());
}

function buildNavigateArguments(routeName, params) {
  return TAB_ROUTE_NAMES.includes(routeName)
    ? ['Tabs', { screen: routeName, params }, { pop: true }]
    : [routeName, params];
}

async function openRoute(page, routeName, params) {
  await page.evaluate(
    (navigateArguments) => globalThis.precepta.navigationRef.navigate(...navigateArguments),
    buildNavigateArguments(routeName, params),
  );
}

/** Taps the control with this role and name: a string is the whole name, a pattern a part of it. */
function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

module.exports = {
  TAB_ROUTE_NAMES,
  buildNavigateArguments,
  openApp,
  openRoute,
  tapButton,
  tapControl,
};
