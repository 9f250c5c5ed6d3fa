/**
 * @typedef {object} Scenario
 * @property {string} name
 * @property {string} [username] The seeded user who is signed in.
 * @property {string} route
 * @property {(account: object, seed: object) => Promise<object>} [getParams] The route's params.
 * @property {'loading' | 'error' | 'offline'} [network] Offline starts once the cache is filled.
 * @property {(page: import('@playwright/test').Page, seed: object) => Promise<void>} [prepare]
 *   Brings the open screen into the state to capture.
 * @property {boolean} [hasLongNames] Lengthens the names of some people, places and procedures.
 * @property {number} [height] A taller viewport, to show a long screen whole.
 */
const { lengthenNames } = require('./longNames');
const { failDataRequests, holdDataRequests } = require('./networkStates');
const { getSentRequestCount } = require('./workerPage');
const { signInAccount } = require('../../dev/lib/accounts');
const { openApp, openRoute } = require('../browser/appPage');
const { trackRequests, waitUntilSettled } = require('../browser/pageActivity');

/**
 * @param {Scenario} scenario
 * @returns {Promise<{ hasRequestedData: boolean }>} Whether opening the route sent a request.
 */
async function openScenario(page, { webApp, seed }, scenario) {
  const { username, route, getParams, network, prepare } = scenario;
  const { server } = webApp;
  const account = username && (await signInAccount(server, seed.accounts[username]));
  const params = await getParams?.(account, seed);
  const waitUntilIdle = network === 'loading' ? () => waitUntilSettled(page) : trackRequests(page);

  if (scenario.hasLongNames) await lengthenNames(page, server);
  if (network === 'loading') await holdDataRequests(page, server);
  if (network === 'error') await failDataRequests(page, server);

  // The app sends no data request until its silent sign-in has finished.
  await Promise.all([
    openApp(page, webApp, account),
    account && page.waitForRequest(`${server.baseUrl}/home`),
  ]);
  await waitUntilIdle();
  if (network === 'offline') await page.context().setOffline(true);

  const initialRequestCount = await getSentRequestCount(page);
  await openRoute(page, route, params);
  await waitUntilIdle();
  const hasRequestedData = (await getSentRequestCount(page)) > initialRequestCount;

  if (prepare) {
    await prepare(page, seed);
    await waitUntilIdle();
  }
  return { hasRequestedData };
}

module.exports = { openScenario };
