const { tapButton, tapControl } = require('../../browser/appPage');

const openAnonymousTab = (page) => tapControl(page, 'tab', 'Anonymous');

function buildStartParamsGetter(topic) {
  return async (_account, seed) => ({ subjectId: seed.accounts.awhitfield.id, topic });
}

async function getRequestedParams(account) {
  const { items } = await account.api.get('/tasks?type=evaluation');
  return { id: items.find((task) => task.title === 'Handover').id };
}

async function getDeclinedParams(account) {
  const { items } = await account.api.get('/feedback-requests');
  return { id: items.find((request) => request.status === 'declined').id };
}

async function saveDraftFromHome(page) {
  await tapButton(page, /^Give feedback to/);
  await tapButton(page, /Family meeting/);
  await tapButton(page, 'Save draft');
}

module.exports = [
  { name: 'home-trainee', username: 'arivera', route: 'Home', height: 1100 },
  {
    name: 'home-unsent',
    username: 'ohaddad',
    route: 'Home',
    network: 'offline',
    height: 1100,
    prepare: saveDraftFromHome,
  },
  {
    name: 'start',
    username: 'ohaddad',
    route: 'StartFeedback',
    getParams: buildStartParamsGetter('Paracentesis'),
  },
  {
    name: 'start-form',
    username: 'ohaddad',
    route: 'StartFeedback',
    getParams: buildStartParamsGetter('Handover'),
  },
  { name: 'start-empty', username: 'pstone', route: 'StartFeedback' },
  {
    name: 'request',
    username: 'arivera',
    route: 'RequestFeedback',
    prepare: (page) => tapControl(page, 'radio', /Handover/),
  },
  {
    name: 'request-invalid',
    username: 'arivera',
    route: 'RequestFeedback',
    prepare: (page) => tapButton(page, 'Send request'),
  },
  { name: 'requests', username: 'arivera', route: 'FeedbackRequests' },
  { name: 'requests-empty', username: 'lwen', route: 'FeedbackRequests' },
  {
    name: 'decline',
    username: 'ohaddad',
    route: 'Evaluation',
    getParams: getRequestedParams,
    prepare: (page) => tapButton(page, 'Decline'),
  },
  { name: 'declined', username: 'arivera', route: 'Evaluation', getParams: getDeclinedParams },
  { name: 'anonymous', username: 'mchen', route: 'EvaluationHistory', prepare: openAnonymousTab },
  {
    name: 'anonymous-empty',
    username: 'koneill',
    route: 'EvaluationHistory',
    prepare: openAnonymousTab,
  },
  {
    name: 'start-invalid',
    username: 'ohaddad',
    route: 'StartFeedback',
    prepare: (page) => tapButton(page, /^Handover/),
  },
];
