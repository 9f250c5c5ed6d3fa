import { screen } from '@testing-library/react-native';

import { launchApp, renderApp, restartApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { createTestProgram } from '../support/testProgram';
import { signOutFromHome, submitSignInForm } from '../support/userSteps';

async function signInOnNewDevice() {
  const trainee = await (await createTestProgram()).addTrainee();
  const device = createTestDevice();
  await launchApp(device);
  await submitSignInForm(trainee);
  await screen.findByText('Hello, Ana');
  return device;
}

test('check 1: with Remember me, reopening the app shows Home without the sign-in form', async () => {
  const device = await signInOnNewDevice();

  await restartApp(device);

  expect(screen.getByText('Hello, Ana')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
});

test('check 9: a non-admin user has no Admin tab, and the assign endpoint answers 403', async () => {
  const faculty = await (await createTestProgram()).addFaculty();

  await renderApp(faculty);

  expect(screen.getByLabelText('Schedules')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Admin')).not.toBeOnTheScreen();
  await expect(faculty.api.post('/admin/evaluations', {})).rejects.toMatchObject({ status: 403 });
});

test('check 12: sign-out removes the stored credentials, and the next launch shows Sign-in', async () => {
  const device = await signInOnNewDevice();

  await signOutFromHome();
  await restartApp(device);

  expect(await device.credentialStore.loadCredentials()).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
