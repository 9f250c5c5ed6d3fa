const { signInAccount } = require('../../../dev/lib/accounts');
const { tapButton, tapControl } = require('../../browser/appPage');

const getAccountParams = async () => ({ institutionCode: 'LAKESIDE', username: 'arivera' });

async function getRetreatParams(account) {
  const { items } = await account.api.get('/threads');
  return { id: items.find((thread) => thread.subject === 'Residency retreat').id };
}

async function sendReply(page) {
  await page.getByRole('textbox', { name: 'Reply' }).fill('Thank you! See you there.');
  await tapButton(page, 'Send');
}

async function openThreadOfInactiveAuthor(page, { server, accounts }) {
  const trainee = await signInAccount(server, accounts.arivera);
  const { id } = await getRetreatParams(trainee);
  const thread = await trainee.api.get(`/threads/${id}`);
  thread.correspondents[0].isActive = false;
  await page.route(`**/threads/${id}`, (route) => route.fulfill({ json: thread }));

  await page.reload();
  await tapButton(page, 'Messages');
  await tapButton(page, /Residency retreat/);
}

async function chooseGroup(page) {
  await tapButton(page, /^To: /);
  await tapControl(page, 'checkbox', 'Trainees');
}

async function requestCodeWithMail(page) {
  await page.route('**/auth/forgot-password', (route) =>
    route.fulfill({ json: { isMailEnabled: true } }),
  );
  await tapButton(page, 'Email me a code');
}

async function openSettingsWithoutPermission(page) {
  await page.evaluate(() => globalThis.precepta.adapters.pushService.denyPermission());
  await tapButton(page, 'Notification settings');
}

const retreatThread = { route: 'Thread', username: 'arivera', getParams: getRetreatParams };
const composeForm = { route: 'ComposeMessage', username: 'dbrooks' };
const forgotPasswordForm = { route: 'ForgotPassword', getParams: getAccountParams };

module.exports = [
  { name: 'inbox', username: 'arivera', route: 'Threads' },
  { name: 'inbox-admin', username: 'dbrooks', route: 'Threads' },
  {
    name: 'inbox-filtered-empty',
    username: 'jmunoz',
    route: 'Threads',
    prepare: (page) => tapControl(page, 'tab', 'Unread'),
  },

  { ...retreatThread, name: 'thread' },
  { ...retreatThread, name: 'thread-author', username: 'dbrooks' },
  {
    ...retreatThread,
    name: 'thread-read-receipts',
    username: 'dbrooks',
    prepare: (page) => tapButton(page, /^Read by/),
  },
  { ...retreatThread, name: 'thread-offline', network: 'offline', prepare: sendReply },
  {
    name: 'thread-closed',
    username: 'arivera',
    route: 'Home',
    prepare: openThreadOfInactiveAuthor,
  },

  { ...composeForm, name: 'compose' },
  { ...composeForm, name: 'compose-group', prepare: chooseGroup },
  { ...composeForm, name: 'compose-invalid', prepare: (page) => tapButton(page, 'Send') },

  { name: 'notifications-bell', username: 'arivera', route: 'Home' },
  { name: 'notifications', username: 'arivera', route: 'Notifications' },
  { name: 'notification-settings', username: 'arivera', route: 'NotificationSettings' },
  {
    name: 'notification-settings-denied',
    username: 'arivera',
    route: 'Notifications',
    prepare: openSettingsWithoutPermission,
  },

  {
    name: 'reminder',
    username: 'dbrooks',
    route: 'OutstandingEvaluations',
    prepare: (page) => tapButton(page, 'Remind'),
  },

  { ...forgotPasswordForm, name: 'forgot-password' },
  { ...forgotPasswordForm, name: 'forgot-password-sent', prepare: requestCodeWithMail },
  {
    ...forgotPasswordForm,
    name: 'forgot-password-no-mail',
    prepare: (page) => tapButton(page, 'Email me a code'),
  },
];
