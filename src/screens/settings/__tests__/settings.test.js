import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { DARK_TOKENS } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function submitPasswordChange({ currentPassword }) {
  const { admin } = await createTestProgram();
  const { device } = await renderApp(admin, { route: ROUTE_NAMES.changePassword });
  await enterText('Current password', currentPassword ?? admin.password);
  await enterText('New password', 'four quiet words here');
  await pressButton('Change password');
  return device;
}

test('the username is shown, which the next sign-in needs', async () => {
  const { admin } = await createTestProgram();

  await renderApp(admin, { route: ROUTE_NAMES.accountSettings });

  expect(await screen.findByText(/^Signed in as dbrooks/)).toBeOnTheScreen();
});

test('the chosen theme applies after a restart', async () => {
  const { admin } = await createTestProgram();
  const { device } = await renderApp(admin, { route: ROUTE_NAMES.accountSettings });
  await pressControl('tab', 'Dark');

  await restartApp(device);

  expect(screen.getByText('Hello, Dana')).toHaveStyle({ color: DARK_TOKENS.colors.textPrimary });
});

test('a changed password replaces the remembered one', async () => {
  const device = await submitPasswordChange({});

  await screen.findByText('Hello, Dana');
  expect(await device.credentialStore.loadCredentials()).toMatchObject({
    password: 'four quiet words here',
  });
});

test('a wrong current password is reported beside its field', async () => {
  await submitPasswordChange({ currentPassword: 'not the password' });

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password');
});
