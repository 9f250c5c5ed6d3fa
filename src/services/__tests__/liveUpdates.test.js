import { screen } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
} from '../../../tests/support/evaluationFixtures';
import { waitForPreferences } from '../../../tests/support/messageFixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { ROUTE_NAMES } from '../../constants/routeNames';

let program, openRoute;

beforeEach(async () => {
  program = await createEvaluationProgram();
  ({ openRoute } = await renderApp(program.faculty));
  // The app registers its token once the socket is ready.
  await waitForPreferences(program.faculty, { deviceTokens: [expect.any(String)] });
});

function updateFaculty(changes) {
  return program.admin.api.patch(`/admin/users/${program.faculty.id}`, changes);
}

test('refreshes an open list when someone else acts', async () => {
  openRoute(ROUTE_NAMES.tasks);

  await assignEvaluation(program);

  expect(await screen.findByRole('button', { name: /Central line/ })).toBeOnTheScreen();
});

test('applies a new role without a restart', async () => {
  await updateFaculty({ roles: ['faculty', 'admin'] });

  expect(await screen.findByLabelText('Admin')).toBeOnTheScreen();
});

test('shows Sign-in when the user is deactivated', async () => {
  await updateFaculty({ isActive: false });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});
