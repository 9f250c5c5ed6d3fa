const EMPTY_PROGRAM_USERNAME = 'pstone';
// These forms are usable at once. Their requests fill in details, or pickers with their own states.
const NON_BLOCKING_ROUTE_NAMES = [
  'AssignByRotation',
  'AssignEvaluations',
  'AssignQuiz',
  'CheckIn',
  'ComposeMessage',
  'ConferenceForm',
  'DutyEntryForm',
  'LearningMaterialForm',
  'PatientLogForm',
  'ProcedureLogForm',
  'ProgramExports',
  'ScheduleEntryForm',
];

/** A route's first scenario that needs no `prepare` step, or else its first. */
function findBaseScenario(scenarios, routeName) {
  const routeScenarios = scenarios.filter((scenario) => scenario.route === routeName);
  return routeScenarios.find((scenario) => !scenario.prepare) ?? routeScenarios[0];
}

function buildStateScenarios({ featureName, route, username, getParams }) {
  const waitsForData = !NON_BLOCKING_ROUTE_NAMES.includes(route);
  const fieldsByState = {
    ...(waitsForData && { loading: { network: 'loading' }, error: { network: 'error' } }),
    // The banner is about syncing, which starts with a session.
    ...(username && { offline: { network: 'offline' } }),
    // Params name seeded records, which the empty program does not have.
    ...(username && !getParams && { empty: { username: EMPTY_PROGRAM_USERNAME } }),
  };

  return Object.entries(fieldsByState).map(([state, fields]) => ({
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
