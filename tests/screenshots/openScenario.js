/**
 * @typedef {object} Scenario
 * @property {string} name
 * @property {string} [username] The seeded user who is signed in.
 * @property {string} route
 * @property {(account: object, seed: object) => Promise<object>} [getParams] The route's params.
 * @property {'loading' | 'error' | 'offline'} [network] Offline starts once the cache is filled.
 * @property {(page: import('@playwright/test').Page, seed: object) => Promise<void>} [prepare]
 *   Brings the open screen into the state to capture.
 * @property {number} [height] A taller viewport, to show a long screen whole.
 */
const { signInAccount } = require('../../dev/lib/accounts');
const { TAB_ROUTE_NAMES, openApp, openRoute } = require('../browser/appPage');

const QUIET_PERIOD_MS = 200;

const SERVER_ERROR_RESPONSE = {
  status: 503,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'service_unavailable', message: 'Server busy, try again', detail: 'injected' },
};

const ROUTE_HANDLERS = {
  loading: () => {},
  error: (route) => route.fulfill(SERVER_ERROR_RESPONSE),
};

/** Resolves once the document has not changed for the quiet period. */
function waitUntilSettled(page) {
  return page.evaluate(
    (quietPeriodMs) =>
      new Promise((resolve) => {
        let timeoutId = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true });
      }),
    QUIET_PERIOD_MS,
  );
}

/** Returns a function that resolves once no request is pending and the document has settled. */
function trackRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    let hadPendingRequests;
    do {
      hadPendingRequests = pendingRequests.size > 0;
      await waitUntilSettled(page);
    } while (hadPendingRequests || pendingRequests.size > 0);
  };
}

/** @param {Scenario} scenario */
async function openScenario(page, webApp, seed, { username, route, getParams, network, prepare }) {
  const account = username && (await signInAccount(webApp.server, seed.accounts[username]));
  const params = await getParams?.(account, seed);
  const waitUntilIdle = network === 'loading' ? () => waitUntilSettled(page) : trackRequests(page);

  if (ROUTE_HANDLERS[network]) {
    const isDataUrl = (url) =>
      url.origin === webApp.server.baseUrl && !url.pathname.startsWith('/auth/');
    await page.route(isDataUrl, ROUTE_HANDLERS[network]);
  }

  await openApp(page, webApp, account);
  await waitUntilIdle();
  if (network === 'offline') await page.context().setOffline(true);

  await openRoute(page, route, params);
  await waitUntilIdle();
  await prepare?.(page, seed);
  await waitUntilIdle();
}

/** Returns the names of the routes that the app registers, signed out and for each kind of user. */
async function listRouteNames(browser, webApp, { accounts }) {
  const routeNames = new Set(TAB_ROUTE_NAMES);

  for (const account of [undefined, accounts.arivera, accounts.mchen]) {
    const page = await browser.newPage();
    await openApp(page, webApp, account);
    const stackRouteNames = await page.evaluate(
      () => globalThis.precepta.navigationRef.getRootState().routeNames,
    );
    stackRouteNames.forEach((name) => routeNames.add(name));
    await page.close();
  }

  routeNames.delete('Tabs');
  return [...routeNames];
}

module.exports = { listRouteNames, openScenario, trackRequests, waitUntilSettled };
