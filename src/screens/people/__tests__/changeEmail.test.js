import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { enterText, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function submitNewEmail(getPassword) {
  const trainee = await (await createTestProgram()).addTrainee();
  await renderApp(trainee, { route: ROUTE_NAMES.accountSettings });
  await pressButton(/^Email/);
  await enterText('New email', 'ana@example.org');
  await enterText('Current password', getPassword(trainee));
  await pressButton('Save');
}

test('shows the changed email in Settings', async () => {
  await submitNewEmail((trainee) => trainee.password);

  expect(await screen.findByRole('button', { name: /ana@example.org/ })).toBeOnTheScreen();
});

test('shows a wrong password beside its field', async () => {
  await submitNewEmail(() => 'not the password');

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password');
});
