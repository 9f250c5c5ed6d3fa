const { TAB_ROUTE_NAMES, openApp } = require('../browser/appPage');

/** Returns the names of the routes that the app registers, signed out and for each kind of user. */
async function listRouteNames({ browser, webApp, seed: { accounts } }) {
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

module.exports = { listRouteNames };
