import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test.each([
  ['trainee', 'Request feedback'],
  ['nurse', 'Give feedback'],
])('the empty Task list of a %s leads to %s', async (role, action) => {
  const account = await (await createTestProgram()).addUser('Sam Okafor', [role]);
  await renderApp(account, { route: ROUTE_NAMES.tasks });

  await pressButton(action);

  expect(await screen.findByRole('heading', { name: action })).toBeOnTheScreen();
});
