// How a scenario's `network` state is caused, and how the screen must show it.
const SERVER_ERROR_RESPONSE = {
  status: 503,
  json: { code: 'service_unavailable', message: 'Server busy, try again', detail: 'injected' },
};

const INDICATORS_BY_STATE = {
  loading: {
    skeleton: (page) => page.getByRole('progressbar', { name: /loading/i }),
  },
  error: {
    'error message': (page) => getActiveText(page, SERVER_ERROR_RESPONSE.json.message),
    'Retry button': (page) => page.getByRole('button', { name: /Retry$/ }),
  },
  offline: {
    'offline banner': (page) => getActiveText(page, 'Offline – will sync'),
  },
};

function getActiveText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));
}

/** Whether `url` is an API request that is not part of signing in. */
function isDataUrl(server, url) {
  return url.origin === server.baseUrl && !url.pathname.startsWith('/auth/');
}

function holdDataRequests(page, server) {
  return page.route(
    (url) => isDataUrl(server, url),
    () => {},
  );
}

function failDataRequests(page, server) {
  return page.route(
    (url) => isDataUrl(server, url),
    (route) => route.fulfill(SERVER_ERROR_RESPONSE),
  );
}

/** Returns what the active screen must show in the `network` state and does not, as text. */
async function auditNetworkState(page, network) {
  const problems = [];
  for (const [name, getIndicator] of Object.entries(INDICATORS_BY_STATE[network])) {
    if ((await getIndicator(page).count()) === 0) problems.push(`no ${name}`);
  }
  return problems;
}

module.exports = { auditNetworkState, failDataRequests, holdDataRequests, isDataUrl };
