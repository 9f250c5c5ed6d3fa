const { tapButton, tapControl } = require('../../browser/appPage');

function buildParamsGetter(path, isMatch = () => true) {
  return async (account) => ({ id: (await account.api.get(path)).items.find(isMatch).id });
}

const getDraftParams = buildParamsGetter(
  '/tasks?type=evaluation',
  (task) => task.evaluationStatus === 'draft',
);
const getReturnedParams = buildParamsGetter(
  '/tasks?type=evaluation',
  (task) => task.evaluationStatus === 'returned',
);
const getUnsignedParams = buildParamsGetter('/admin/evaluations?queue=awaiting_signature');

function buildPersonScenario(name, subjectUsername) {
  function getParams(_account, seed) {
    const { id, displayName } = seed.accounts[subjectUsername];
    return { userId: id, userName: displayName };
  }
  return { name, username: 'dbrooks', route: 'PersonEvaluations', getParams };
}

async function selectAllRows(page) {
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
}

async function filterByNurse(page) {
  await tapButton(page, 'About anyone');
  await page.getByRole('searchbox').fill('Heidi');
  await tapControl(page, 'radio', /Heidi Larsen/);
}

async function chooseTrainees(page) {
  await tapButton(page, /^Evaluators/);
  await tapControl(page, 'checkbox', 'Trainees');
}

async function chooseLatestBlock(page) {
  await tapButton(page, /^Rotation/);
  await tapControl(page, 'radio', /ICU/);
  await tapControl(page, 'radio', / – /);
}

module.exports = [
  {
    name: 'form-invalid',
    username: 'ohaddad',
    route: 'Evaluation',
    getParams: getDraftParams,
    prepare: (page) => tapButton(page, 'Submit'),
  },
  { name: 'form-returned', username: 'ohaddad', route: 'Evaluation', getParams: getReturnedParams },
  {
    name: 'sign',
    username: 'arivera',
    route: 'Evaluation',
    getParams: buildParamsGetter('/tasks?type=signature'),
  },
  {
    name: 'flagged',
    username: 'dbrooks',
    route: 'Evaluation',
    getParams: buildParamsGetter('/admin/evaluations?queue=flagged'),
  },
  {
    name: 'unfinished',
    username: 'dbrooks',
    route: 'Evaluation',
    getParams: buildParamsGetter('/admin/evaluations?queue=outstanding'),
  },
  {
    name: 'return',
    username: 'dbrooks',
    route: 'Evaluation',
    getParams: getUnsignedParams,
    prepare: (page) => tapButton(page, 'Return to evaluator'),
  },
  { name: 'history', username: 'arivera', route: 'EvaluationHistory' },
  { name: 'inbox', username: 'dbrooks', route: 'DirectorInbox' },
  { name: 'inbox-selecting', username: 'dbrooks', route: 'DirectorInbox', prepare: selectAllRows },
  { name: 'review', username: 'dbrooks', route: 'EvaluationReview' },
  { name: 'outstanding', username: 'dbrooks', route: 'OutstandingEvaluations' },
  {
    name: 'assign-invalid',
    username: 'dbrooks',
    route: 'AssignEvaluations',
    prepare: (page) => tapButton(page, 'Assign'),
  },
  {
    name: 'assign-people',
    username: 'dbrooks',
    route: 'AssignEvaluations',
    prepare: chooseTrainees,
  },
  {
    name: 'rotation-pairs',
    username: 'dbrooks',
    route: 'AssignByRotation',
    height: 1300,
    prepare: chooseLatestBlock,
  },
  {
    name: 'rotation-invalid',
    username: 'dbrooks',
    route: 'AssignByRotation',
    prepare: (page) => tapButton(page, 'Assign'),
  },
  {
    name: 'assign-no-forms',
    username: 'pstone',
    route: 'AssignEvaluations',
    prepare: (page) => tapButton(page, /^Form/),
  },
  {
    name: 'submitted',
    username: 'dbrooks',
    route: 'Evaluation',
    getParams: buildParamsGetter('/admin/evaluations?queue=inbox&status=submitted'),
    height: 1100,
  },
  {
    name: 'review-no-matches',
    username: 'dbrooks',
    route: 'EvaluationReview',
    prepare: filterByNurse,
  },
  buildPersonScenario('of-person', 'arivera'),
  buildPersonScenario('of-person-empty', 'hlarsen'),
];
