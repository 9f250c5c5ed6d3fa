import { screen, waitFor } from '@testing-library/react-native';

import { runServerCommand } from '../../../dev/lib/server';
import { FAULTS, startFaultProxy } from '../../../tests/support/faultProxy';
import {
  launchApp,
  renderApp,
  restartApp,
  waitUntilCached,
} from '../../../tests/support/renderApp';
import { createTestDevice } from '../../../tests/support/testDevice';
import { createTestProgram, getTestServer } from '../../../tests/support/testProgram';
import {
  enterText,
  pressButton,
  pressControl,
  signOutFromHome,
  submitSignInForm,
} from '../../../tests/support/userSteps';

let program;
let trainee;
let proxy;

beforeEach(async () => {
  program = await createTestProgram();
  trainee = await program.addTrainee();
  proxy = await startFaultProxy(getTestServer().baseUrl);
});

afterEach(() => proxy.stopProxy());

function resetPassword({ institutionCode, username }) {
  return runServerCommand(getTestServer(), [
    'reset-password',
    `--institution-code=${institutionCode}`,
    `--username=${username}`,
  ]);
}

/** Returns a device on which the trainee has used the app, which is now closed. It uses the proxy. */
async function createUsedDevice() {
  const { device } = await renderApp(trainee);
  await waitUntilCached(device, '/home');
  screen.unmount();
  return { ...device, apiBaseUrl: proxy.baseUrl };
}

async function failSilentSignIns(device, failureCount) {
  for (let index = 0; index < failureCount; index++) {
    await launchApp(device);
    await screen.findByText('Please sign in again');
    screen.unmount();
  }
}

test('a wrong password shows that it was not recognised', async () => {
  await launchApp(createTestDevice());

  await submitSignInForm({ ...trainee, password: 'not the password' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Username or password not recognised');
});

test('without Remember me, no credentials are stored', async () => {
  const device = createTestDevice();
  await launchApp(device);
  await pressControl('switch', 'Remember me');

  await submitSignInForm(trainee);

  await screen.findByText('All tasks');
  expect(await device.credentialStore.loadCredentials()).toBeNull();
});

test('no secret is stored outside the secure store', async () => {
  const device = await createUsedDevice();

  const { password, refreshToken } = await device.credentialStore.loadCredentials();
  const plainStorage = [...device.keyValueStore.entries.values()].join();
  expect(plainStorage).not.toContain(password);
  expect(plainStorage).not.toContain(refreshToken);
});

test('a setup code sets the password and signs in', async () => {
  const { setupCode } = await program.admin.api.post('/admin/users', {
    username: 'lwen',
    displayName: 'Li Wen',
    roles: ['trainee'],
  });
  await launchApp(createTestDevice());
  await enterText('Institution code', trainee.institutionCode);
  await enterText('Username', 'lwen');
  await pressButton('I have a setup code');
  await enterText('Setup code', setupCode);
  await enterText('New password', 'four quiet words here');

  await pressButton('Set password and sign in');

  expect(await screen.findByText('Hello, Li')).toBeOnTheScreen();
});

test('a launch without a connection shows Home from the cache', async () => {
  const device = await createUsedDevice();
  device.networkMonitor.setConnected(false);

  await launchApp(device);

  expect(screen.getByRole('button', { name: 'Evaluations to complete: 0' })).toBeOnTheScreen();
  expect(screen.getByText('Offline – will sync')).toBeOnTheScreen();
});

test('a rejected refresh token falls back on the stored password', async () => {
  await renderApp({ ...trainee, refreshToken: 'superseded' });

  expect(await screen.findByText('All tasks')).toBeOnTheScreen();
});

test('the requests of one launch share one silent sign-in', async () => {
  const device = await createUsedDevice();
  proxy.chooseFault = jest.fn();
  const listPaths = () => proxy.chooseFault.mock.calls.map(([request]) => request.url);

  await launchApp(device);

  await waitFor(() => expect(listPaths().join()).toContain('/tasks'));
  expect(listPaths().filter((path) => path.startsWith('/auth/'))).toEqual(['/auth/refresh']);
});

test('a failed silent sign-in returns to Sign-in with the username filled in', async () => {
  const device = await createUsedDevice();
  await resetPassword(trainee);

  await launchApp(device);

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue(trainee.username);
});

test('two failed silent sign-ins keep the credentials', async () => {
  const device = await createUsedDevice();
  await resetPassword(trainee);

  await failSilentSignIns(device, 2);

  expect(await device.credentialStore.loadCredentials()).toMatchObject({ failureCount: 2 });
});

test('three failed silent sign-ins clear the credentials', async () => {
  const device = await createUsedDevice();
  await resetPassword(trainee);

  await failSilentSignIns(device, 3);

  expect(await device.credentialStore.loadCredentials()).toBeNull();
});

test.each([
  ['serverError', 'Server busy, try again'],
  ['dropRequest', 'Offline – will sync'],
  ['captivePortal', 'Offline – will sync'],
])('the fault %s does not count as a failed silent sign-in', async (faultName, expectedMessage) => {
  const device = await createUsedDevice();
  proxy.chooseFault = () => FAULTS[faultName];

  await launchApp(device);

  expect((await screen.findAllByText(expectedMessage))[0]).toBeOnTheScreen();
  expect(await device.credentialStore.loadCredentials()).toMatchObject({ failureCount: 0 });
});

test('a locked keychain shows Sign-in and keeps the credentials for the next launch', async () => {
  const device = await createUsedDevice();
  jest.spyOn(device.credentialStore, 'loadCredentials').mockRejectedValueOnce(new Error('locked'));
  await launchApp(device);
  await screen.findByLabelText('Institution code');

  await restartApp(device);

  expect(screen.getByText('Hello, Ana')).toBeOnTheScreen();
});

test('sign-out without a connection removes the cached data', async () => {
  const device = await createUsedDevice();
  device.networkMonitor.setConnected(false);
  await launchApp(device);

  await signOutFromHome();

  const listCacheKeys = () =>
    [...device.keyValueStore.entries.keys()].filter((key) => /:(cache|profile):/.test(key));
  await waitFor(() => expect(listCacheKeys()).toEqual([]));
});

test('sign-out ends the session on the server', async () => {
  await renderApp(trainee);

  await signOutFromHome();

  await waitFor(() => expect(trainee.api.get('/me')).rejects.toMatchObject({ status: 401 }));
});
