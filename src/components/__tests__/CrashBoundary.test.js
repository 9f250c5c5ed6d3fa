import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';
import { createTestProgram } from '../../../tests/support/testProgram';
import { pressButton, signOutFromHome } from '../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../constants/routeNames';

let admin, device, openRoute;

beforeEach(async () => {
  ({ admin } = await createTestProgram());
  ({ device, openRoute } = await renderApp(admin));
});

test('tags reports with the user id only while that user is signed in', async () => {
  await signOutFromHome();

  await waitFor(() =>
    expect(device.crashReporter.setUserId.mock.calls.slice(-2)).toEqual([[admin.id], [null]]),
  );
});

describe('after a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    // This screen throws without its params.
    openRoute(ROUTE_NAMES.thread);
    await screen.findByText('Something went wrong');
  });

  afterEach(() => console.error.mockRestore());

  test('reports the error', () => {
    expect(device.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('recovers to Home', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
