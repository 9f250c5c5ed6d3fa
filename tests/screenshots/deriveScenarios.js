const EMPTY_PROGRAM_USERNAME = 'pstone';

/** A route's first scenario that needs no `prepare` step, or else its first. */
function findBaseScenario(scenarios, routeName) {
  const routeScenarios = scenarios.filter((scenario) => scenario.route === routeName);
  return routeScenarios.find((scenario) => !scenario.prepare) ?? routeScenarios[0];
}

function buildStateScenarios({ featureName, route, username, getParams, omittedStates = [] }) {
  const fieldsByState = {
    loading: { network: 'loading' },
    error: { network: 'error' },
    offline: { network: 'offline' },
    // Params name seeded records, which the empty program does not have.
    ...(!getParams && { empty: { username: EMPTY_PROGRAM_USERNAME } }),
  };

  return Object.entries(fieldsByState)
    .filter(([state]) => !omittedStates.includes(state))
    .map(([state, fields]) => ({
      name: `${featureName}-${route}-${state}`,
      route,
      username,
      getParams,
      needsServerData: state !== 'offline',
      ...fields,
    }));
}

/** Returns the loading, error, offline and empty scenarios of each route in `scenarios`. */
function deriveScenarios(scenarios) {
  const routeNames = new Set(scenarios.map((scenario) => scenario.route));
  return [...routeNames].flatMap((name) => buildStateScenarios(findBaseScenario(scenarios, name)));
}

module.exports = { deriveScenarios };
