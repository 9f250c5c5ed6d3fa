const { signInAccount } = require('../../../dev/lib/accounts');
const { tapButton, tapControl } = require('../../browser/appPage');

function buildParamsGetter(path) {
  return async (_account, { server, accounts }) => {
    const trainee = await signInAccount(server, accounts.arivera);
    return { id: (await trainee.api.get(path)).items[0].id };
  };
}

const buildTabOpener = (name) => (page) => tapControl(page, 'tab', name);
const openSegment = buildTabOpener('Duty hours');
const getPendingParams = buildParamsGetter('/duty-entries?status=pending');

async function filterByMoonlighting(page) {
  await openSegment(page);
  await tapButton(page, 'All shifts');
  await tapControl(page, 'radio', 'Moonlighting');
}

async function saveOverlappingEntry(page) {
  await tapControl(page, 'radio', 'Yesterday');
  await tapButton(page, 'Save');
}

async function saveBlankLimit(page) {
  await page.getByLabel('Most hours a week').fill('');
  await tapButton(page, 'Save');
}

async function addUsualShift(page) {
  await openSegment(page);
  await tapButton(page, 'Add your usual shift');
}

async function saveReversedLeave(page) {
  await tapButton(page, /^Last day/);
  await page.getByLabel('YYYY-MM-DD').fill('2020-01-01');
  await tapButton(page, 'Set');
  await tapButton(page, 'Save');
}

async function filterByCallFrequency(page) {
  await tapButton(page, 'All rules');
  await tapControl(page, 'radio', 'Call frequency');
}

const trainee = { username: 'arivera' };
const admin = { username: 'dbrooks' };
const emptyProgram = { username: 'pstone' };

module.exports = [
  { name: 'segment', ...trainee, route: 'Logs', prepare: openSegment, height: 1500 },
  {
    name: 'segment-offline',
    ...trainee,
    route: 'Logs',
    network: 'offline',
    prepare: addUsualShift,
  },
  {
    name: 'segment-filtered',
    ...trainee,
    route: 'Logs',
    prepare: filterByMoonlighting,
    height: 1100,
  },
  { name: 'segment-empty', ...emptyProgram, route: 'Logs', prepare: openSegment },
  { name: 'segment-error', ...trainee, route: 'Logs', network: 'error', prepare: openSegment },
  { name: 'segment-loading', ...trainee, route: 'Logs', network: 'loading', prepare: openSegment },
  {
    name: 'form-week',
    ...trainee,
    route: 'DutyEntryForm',
    prepare: (page) => tapControl(page, 'checkbox', 'Mon–Fri'),
  },
  { name: 'form-invalid', ...trainee, route: 'DutyEntryForm', prepare: saveOverlappingEntry },
  { name: 'entry', ...trainee, route: 'DutyEntry', getParams: getPendingParams },
  {
    name: 'entry-verified',
    ...trainee,
    route: 'DutyEntry',
    getParams: buildParamsGetter('/duty-entries?status=verified'),
  },
  {
    name: 'entry-rejected',
    ...trainee,
    route: 'DutyEntry',
    getParams: buildParamsGetter('/duty-entries?status=rejected'),
  },
  { name: 'entry-review', ...admin, route: 'DutyEntry', getParams: getPendingParams },
  { name: 'suggestions', ...trainee, route: 'SuggestedHours' },
  { name: 'leave', ...trainee, route: 'LeavePeriods' },
  {
    name: 'leave-form',
    ...trainee,
    route: 'LeaveForm',
    getParams: buildParamsGetter('/leave-periods'),
  },
  { name: 'leave-form-invalid', ...trainee, route: 'LeaveForm', prepare: saveReversedLeave },
  { name: 'own-violations', ...trainee, route: 'OwnViolations' },
  {
    name: 'own-violations-explain',
    ...trainee,
    route: 'OwnViolations',
    prepare: (page) => tapButton(page, 'Add an explanation'),
  },
  { name: 'violation', ...admin, route: 'Violation', getParams: buildParamsGetter('/violations') },
  { name: 'violations', ...admin, route: 'Violations' },
  {
    name: 'violations-at-risk',
    ...admin,
    route: 'Violations',
    prepare: buildTabOpener(/^At risk/),
  },
  { name: 'violations-no-matches', ...admin, route: 'Violations', prepare: filterByCallFrequency },
  { name: 'verification', ...admin, route: 'HourVerification' },
  {
    name: 'verification-reject',
    ...admin,
    route: 'HourVerification',
    prepare: (page) =>
      page
        .getByRole('button', { name: /^Reject/ })
        .first()
        .click(),
  },
  {
    name: 'verification-no-hours',
    ...admin,
    route: 'HourVerification',
    prepare: buildTabOpener('No hours'),
  },
  {
    name: 'person',
    ...admin,
    route: 'PersonHours',
    getParams: (_account, { accounts }) => ({ userId: accounts.lwen.id }),
  },
  { name: 'rules', ...admin, route: 'DutyRules', height: 1000 },
  { name: 'rules-invalid', ...admin, route: 'DutyRules', prepare: saveBlankLimit },
];
