// A worker runs all its scenarios in one page, which keeps the app's compiled code between them.
const ACTION_TIMEOUT_MS = 90_000;
const SCENARIO_EVENT_NAMES = ['pageerror', 'request', 'requestfailed', 'requestfinished'];

/** Runs in the page. */
function instrumentRequests() {
  globalThis.sentRequestCount = 0;
  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      globalThis.sentRequestCount += 1;
      // On a busy machine, the app's timeout would end a loading state before its last capture.
      this.timeout = 0;
      super.send(body);
    }
  };
}

/** Counted in the page, because Playwright's request events can arrive after the next step. */
function getSentRequestCount(page) {
  return page.evaluate(() => globalThis.sentRequestCount);
}

async function createWorkerPage({ browser, deviceScaleFactor }) {
  const page = await browser.newPage({ deviceScaleFactor });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(instrumentRequests);
  return page;
}

/** Removes the storage, routes, listeners and network state that a scenario left. */
async function resetWorkerPage(page, { appUrl }) {
  // First, so that the app cannot send its queued writes to the seeded program on reconnect.
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  SCENARIO_EVENT_NAMES.forEach((name) => page.removeAllListeners(name));

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Storage.clearDataForOrigin', {
    origin: appUrl,
    storageTypes: 'local_storage',
  });
  await devToolsSession.detach();
}

module.exports = { createWorkerPage, getSentRequestCount, resetWorkerPage };
