const QUIET_PERIOD_MS = 200;

/** Resolves once the document has not changed for the quiet period. */
function waitUntilSettled(page) {
  return page.evaluate(async (quietPeriodMs) => {
    // A frame delivers pending resize, layout and theme events.
    await new Promise(requestAnimationFrame);

    const { promise, resolve } = Promise.withResolvers();
    let timeoutId = setTimeout(resolve, quietPeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(resolve, quietPeriodMs);
    });

    observer.observe(document.body, { subtree: true, childList: true });
    await promise;
    observer.disconnect();
  }, QUIET_PERIOD_MS);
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

module.exports = { trackRequests, waitUntilSettled };
