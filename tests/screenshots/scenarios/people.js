const { tapButton, tapControl } = require('../../browser/appPage');

async function findMember(account, search) {
  return (await account.api.get('/admin/users', { params: { search } })).items[0];
}

function buildPersonScenario(name, search, otherFields) {
  const getParams = async (account) => ({ id: (await findMember(account, search)).id });
  return { name, username: 'dbrooks', route: 'Person', getParams, ...otherFields };
}

function buildCodeScenario(name, issuedCode) {
  const getParams = async (account) => ({
    member: await findMember(account, 'awhitfield'),
    issuedCode: { institutionCode: account.institutionCode, ...issuedCode },
  });
  return { name, username: 'dbrooks', route: 'IssuedSetupCode', getParams };
}

async function submitEmptyTrainee(page) {
  await tapControl(page, 'checkbox', 'Trainee');
  await tapButton(page, 'Save');
}

module.exports = [
  { name: 'list', username: 'dbrooks', route: 'People' },
  {
    name: 'list-no-matches',
    username: 'dbrooks',
    route: 'People',
    prepare: (page) => page.getByRole('searchbox').fill('Zimmer'),
  },
  buildPersonScenario('trainee', 'awhitfield', { height: 1300 }),
  buildPersonScenario('invited', 'lmarino'),
  buildPersonScenario('deactivated', 'tnguyen'),
  buildPersonScenario('deactivate', 'ohaddad', {
    prepare: (page) => tapButton(page, /^Deactivate/),
  }),
  buildPersonScenario('edit', 'mchen', { prepare: (page) => tapButton(page, 'Edit') }),
  { name: 'add', username: 'dbrooks', route: 'PersonForm' },
  { name: 'add-invalid', username: 'dbrooks', route: 'PersonForm', prepare: submitEmptyTrainee },
  buildCodeScenario('code', { setupCode: 'K7QMW-4XH9D', isMailed: false }),
  buildCodeScenario('code-mailed', { setupCode: null, isMailed: true }),
  {
    name: 'advance-year',
    username: 'dbrooks',
    route: 'AdvanceYear',
    prepare: (page) => tapControl(page, 'radio', 'PGY-3'),
  },
  { name: 'change-email', username: 'arivera', route: 'ChangeEmail' },
  {
    name: 'change-email-invalid',
    username: 'arivera',
    route: 'ChangeEmail',
    prepare: (page) => tapButton(page, 'Save'),
  },
];
