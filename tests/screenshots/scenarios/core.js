const { tapButton, tapControl } = require('../../browser/appPage');

async function submitWrongPassword(page) {
  await page.getByLabel('Institution code').fill('LAKESIDE');
  await page.getByLabel('Username').fill('arivera');
  await page.getByLabel('Password', { exact: true }).fill('not my password');
  await tapButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
}

module.exports = [
  { name: 'sign-in', route: 'SignIn' },
  { name: 'sign-in-invalid', route: 'SignIn', prepare: (page) => tapButton(page, 'Sign in') },
  { name: 'sign-in-offline', route: 'SignIn', prepare: (page) => page.context().setOffline(true) },
  { name: 'sign-in-refused', route: 'SignIn', prepare: submitWrongPassword },
  {
    name: 'setup-code-invalid',
    route: 'SetupCode',
    prepare: (page) => tapButton(page, 'Set password and sign in'),
  },

  { name: 'home-trainee', username: 'arivera', route: 'Home' },
  { name: 'home-trainee-whole', username: 'arivera', route: 'Home', height: 1700 },
  { name: 'home-faculty', username: 'ohaddad', route: 'Home' },
  { name: 'home-long-names', username: 'arivera', route: 'Home', hasLongNames: true, height: 1400 },
  { name: 'home-nurse', username: 'koneill', route: 'Home' },

  { name: 'tasks', username: 'arivera', route: 'Tasks' },
  {
    name: 'tasks-completed',
    username: 'ohaddad',
    route: 'Tasks',
    prepare: (page) => tapControl(page, 'tab', 'Completed'),
  },
  {
    name: 'tasks-messages',
    username: 'koneill',
    route: 'Tasks',
    getParams: () => ({ type: 'message' }),
  },
  {
    name: 'tasks-own-procedures',
    username: 'arivera',
    route: 'Tasks',
    getParams: () => ({ type: 'procedure' }),
  },
  {
    name: 'tasks-no-matches',
    username: 'tberg',
    route: 'Tasks',
    getParams: () => ({ type: 'procedure' }),
  },

  { name: 'settings', username: 'arivera', route: 'AccountSettings' },
  {
    name: 'sign-out',
    username: 'arivera',
    route: 'AccountSettings',
    prepare: (page) => tapButton(page, 'Sign out'),
  },
  { name: 'change-password', username: 'arivera', route: 'ChangePassword' },
  {
    name: 'change-password-invalid',
    username: 'arivera',
    route: 'ChangePassword',
    prepare: (page) => tapButton(page, 'Change password'),
  },

  { name: 'admin', username: 'mchen', route: 'Admin' },
  { name: 'program-settings', username: 'mchen', route: 'ProgramSettings' },
];
