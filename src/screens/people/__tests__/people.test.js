import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

const SETUP_CODE_PATTERN = /^\w{5}-\w{5}$/;

let program;

beforeEach(async () => {
  program = await createTestProgram();
});

function openPerson({ id }) {
  return renderApp(program.admin, { route: ROUTE_NAMES.person, params: { id } });
}

async function fillNewTrainee(username = 'sokafor') {
  const app = await renderApp(program.admin, { route: ROUTE_NAMES.people });
  await pressButton('Add person');
  await enterText('Full name', 'Sam Okafor');
  await enterText('Username', username);
  await pressControl('checkbox', 'Trainee');
  await pressControl('radio', 'PGY-1');
  return app;
}

describe('the list', () => {
  test('narrows to the people who match the search', async () => {
    await program.addTrainee('José Muñoz');
    await renderApp(program.admin, { route: ROUTE_NAMES.people });
    await screen.findByText('Dana Brooks');

    await enterText('Name, username or email', 'munoz');

    await waitFor(() => expect(screen.queryByText('Dana Brooks')).not.toBeOnTheScreen());
    expect(screen.getByText('José Muñoz')).toBeOnTheScreen();
  });

  test('opens offline from the cache', async () => {
    const { device, openRoute } = await renderApp(program.admin);
    await waitUntilCached(device, '/admin/users');
    act(() => device.networkMonitor.setConnected(false));

    openRoute(ROUTE_NAMES.people);

    expect(await screen.findByText('Administrator · dbrooks')).toBeOnTheScreen();
  });

  test('clears a filter that hides everyone', async () => {
    await renderApp(program.admin, { route: ROUTE_NAMES.people });
    await pressControl('radio', 'Deactivated');

    await pressButton('Clear');

    expect(await screen.findByText('Dana Brooks')).toBeOnTheScreen();
  });
});

describe('adding a person', () => {
  test('shares everything that they need to sign in', async () => {
    const { device } = await fillNewTrainee();
    await pressButton('Save');

    await pressButton('Share code');

    expect(device.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${program.admin.institutionCode}\nUsername: sokafor\nSetup code: `),
    );
  });

  test('lists them as invited', async () => {
    await fillNewTrainee();
    await pressButton('Save');

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Sam Okafor/ })).toHaveTextContent(/Invited/);
  });

  test('shows a taken username beside its field', async () => {
    await fillNewTrainee('DBrooks');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has this username/);
  });

  test('saves no PGY level once the trainee role is unchecked', async () => {
    await fillNewTrainee();
    await pressControl('checkbox', 'Trainee');
    await pressControl('checkbox', 'Nurse');

    await pressButton('Save');

    await screen.findByText(SETUP_CODE_PATTERN);
    const { items } = await program.admin.api.get('/admin/users?role=nurse');
    expect(items).toMatchObject([{ pgyLevel: null }]);
  });

  test('keeps the input when offline', async () => {
    const { device } = await fillNewTrainee();
    act(() => device.networkMonitor.setConnected(false));

    await pressButton('Save');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Okafor');
  });
});

describe('one person', () => {
  test('shows a saved PGY level', async () => {
    await openPerson(await program.addTrainee());
    await pressButton('Edit');
    await pressControl('radio', 'PGY-3');

    await pressButton('Save');

    await screen.findByText('Training summary');
    expect(await screen.findByText('PGY-3')).toBeOnTheScreen();
  });

  test('has no email field after activation', async () => {
    await openPerson(await program.addFaculty());

    await pressButton('Edit');

    expect(await screen.findByText('Username and email are locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email (optional)')).toBeNull();
  });

  test('can be deactivated', async () => {
    await openPerson(await program.addTrainee());

    await pressButton(/^Deactivate/);
    await confirmDialog('Deactivate');

    expect(await screen.findByText('Ana Rivera deactivated')).toBeOnTheScreen();
  });

  test('can be reactivated', async () => {
    const trainee = await program.addTrainee();
    await program.admin.api.patch(`/admin/users/${trainee.id}`, { isActive: false });
    await openPerson(trainee);

    await pressButton(/^Reactivate/);

    expect(await screen.findByText('Ana Rivera reactivated')).toBeOnTheScreen();
  });

  test('shows a reset code that mail cannot deliver', async () => {
    await openPerson(await program.addTrainee());

    await pressButton(/^Reset password/);
    await confirmDialog('Reset password');

    expect(await screen.findByText(SETUP_CODE_PATTERN)).toBeOnTheScreen();
  });

  test('shows a new code for a repeated invitation', async () => {
    const newUser = { username: 'tberg', displayName: 'Tom Berg', roles: ['staff'] };
    const invitedUser = await program.admin.api.post('/admin/users', newUser);
    await openPerson(invitedUser);

    await pressButton(/^Invite again/);
    await confirmDialog('Invite again');

    expect(await screen.findByText(SETUP_CODE_PATTERN)).not.toHaveTextContent(
      invitedUser.setupCode,
    );
  });

  test('explains why the last administrator cannot resign', async () => {
    await openPerson(program.admin);
    await pressButton('Edit');
    await pressControl('checkbox', 'Staff');
    await pressControl('checkbox', 'Administrator');

    await pressButton('Save');
    await confirmDialog('Give up role');

    expect(await screen.findByText(/A program needs an administrator/)).toBeOnTheScreen();
  });
});
