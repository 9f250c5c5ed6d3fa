const { openRoute, tapButton, tapControl } = require('../../browser/appPage');

const REFUSAL_RESPONSE = {
  status: 422,
  json: {
    code: 'validation_failed',
    field: 'supervisorId',
    message: 'Someone you chose is no longer at your institution',
    detail: 'injected',
  },
};

function buildFirstItemGetter(path) {
  return async (account) => ({ id: (await account.api.get(path)).items[0].id });
}

async function getVerifiedTraineeLog(account, { accounts }) {
  return buildFirstItemGetter(`/procedure-logs?status=verified&userId=${accounts.awhitfield.id}`)(
    account,
  );
}

function openPatientLogs(page) {
  return tapControl(page, 'tab', 'Patient logs');
}

async function saveProcedure(page, name) {
  await tapButton(page, 'Log a procedure');
  await tapControl(page, 'radio', name);
  await tapButton(page, 'Save');
}

async function queueFailedAndWaitingLogs(page) {
  await page.route('**/procedure-logs', (route) =>
    route.request().method() === 'POST' ? route.fulfill(REFUSAL_RESPONSE) : route.fallback(),
  );
  await saveProcedure(page, 'Central line');
  await page.getByText('failed', { exact: true }).waitFor();
  await page.context().setOffline(true);
  await saveProcedure(page, 'Paracentesis');
  await page.getByText('local', { exact: true }).waitFor();
}

async function fillSyncQueue(page) {
  await queueFailedAndWaitingLogs(page);
  await openRoute(page, 'SyncQueue');
}

async function selectSupervisedLogs(page) {
  await tapButton(page, /Verify several logs/);
  await tapButton(page, 'Select all');
}

const asTrainee = { username: 'arivera' };
const logsTab = { ...asTrainee, route: 'Logs' };
const procedureForm = { ...asTrainee, route: 'ProcedureLogForm' };
const patientForm = { ...asTrainee, route: 'PatientLogForm' };
const ownProcedure = {
  ...asTrainee,
  route: 'ProcedureLog',
  getParams: buildFirstItemGetter('/procedure-logs'),
};
const supervisedProcedure = {
  username: 'ohaddad',
  route: 'ProcedureLog',
  getParams: buildFirstItemGetter('/tasks?type=procedure'),
};
const ownReport = { ...asTrainee, route: 'CompetencyReport' };
const tapSave = (page) => tapButton(page, 'Save');

module.exports = [
  { ...logsTab, name: 'procedures' },
  { ...logsTab, name: 'procedures-unsent', prepare: queueFailedAndWaitingLogs },
  {
    ...logsTab,
    name: 'procedures-no-matches',
    prepare: (page) => page.getByRole('searchbox').fill('bronchoscopy'),
  },
  { ...logsTab, name: 'procedures-long-names', hasLongNames: true },
  {
    ...logsTab,
    name: 'patients-empty',
    username: 'pstone',
    prepare: openPatientLogs,
  },
  { ...logsTab, name: 'patients', prepare: openPatientLogs },

  {
    ...procedureForm,
    name: 'procedure-form',
    prepare: (page) => tapControl(page, 'radio', 'Central line'),
  },
  {
    ...procedureForm,
    name: 'procedure-form-supervisors',
    prepare: (page) => tapButton(page, 'Supervisor: All'),
  },
  {
    ...procedureForm,
    name: 'procedure-form-long-names',
    hasLongNames: true,
    prepare: (page) => tapControl(page, 'radio', /^Ultrasound-guided/),
  },
  { ...procedureForm, name: 'procedure-form-invalid', username: 'pstone', prepare: tapSave },
  { ...patientForm, name: 'patient-form' },
  { ...patientForm, name: 'patient-form-invalid', prepare: tapSave },

  { ...ownProcedure, name: 'procedure-pending' },
  {
    ...ownProcedure,
    name: 'procedure-rejected',
    getParams: buildFirstItemGetter('/procedure-logs?status=rejected'),
  },
  { ...supervisedProcedure, name: 'procedure-review' },
  { ...ownProcedure, name: 'procedure-long-names', hasLongNames: true },
  {
    ...supervisedProcedure,
    name: 'procedure-rejection',
    prepare: (page) => tapButton(page, 'Reject'),
  },
  {
    name: 'procedure-verified',
    username: 'mchen',
    route: 'ProcedureLog',
    getParams: getVerifiedTraineeLog,
  },
  {
    ...asTrainee,
    name: 'patient-verified',
    route: 'PatientLog',
    getParams: buildFirstItemGetter('/patient-logs?search=heart'),
  },

  { name: 'supervisor-tasks', username: 'ohaddad', route: 'Tasks' },
  {
    name: 'supervisor-selection',
    username: 'ohaddad',
    route: 'Tasks',
    prepare: selectSupervisedLogs,
  },
  { name: 'pending', username: 'dbrooks', route: 'PendingLogs' },
  {
    name: 'person',
    username: 'dbrooks',
    route: 'PersonLogs',
    getParams: (_, { accounts: { awhitfield } }) => ({
      userId: awhitfield.id,
      displayName: awhitfield.displayName,
    }),
  },

  { ...ownReport, name: 'competency' },
  { ...ownReport, name: 'competency-met', prepare: (page) => tapButton(page, /Paracentesis/) },
  {
    ...ownReport,
    name: 'competency-not-met',
    network: 'offline',
    prepare: (page) => tapButton(page, /Lumbar puncture/),
  },
  {
    ...ownReport,
    name: 'competency-administrator',
    username: 'dbrooks',
    getParams: (_, { accounts }) => ({ userId: accounts.awhitfield.id }),
  },
  { ...ownReport, name: 'competency-people', username: 'koneill' },
  {
    ...ownReport,
    name: 'competency-people-no-matches',
    username: 'koneill',
    prepare: (page) => page.getByRole('searchbox').fill('Zebediah'),
  },
  {
    ...ownReport,
    name: 'competency-no-types',
    username: 'pstone',
    getParams: (account) => ({ userId: account.id }),
  },
  { ...ownReport, name: 'competency-long-names', hasLongNames: true },

  { name: 'procedure-types', username: 'dbrooks', route: 'ProcedureTypes' },
  {
    name: 'procedure-type-form',
    username: 'dbrooks',
    route: 'ProcedureTypeForm',
    getParams: buildFirstItemGetter('/procedure-types'),
  },
  {
    name: 'procedure-type-form-invalid',
    username: 'dbrooks',
    route: 'ProcedureTypeForm',
    prepare: tapSave,
  },

  { ...logsTab, name: 'sync', prepare: fillSyncQueue },
  { ...asTrainee, name: 'sync-empty', route: 'SyncQueue' },
];
