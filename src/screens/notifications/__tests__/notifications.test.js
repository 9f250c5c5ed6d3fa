import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createMessageProgram,
  startThread,
  waitForPreferences,
} from '../../../../tests/support/messageFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let admin, trainee;

beforeEach(async () => {
  ({ admin, trainee } = await createMessageProgram());
});

describe('list', () => {
  beforeEach(async () => {
    await startThread(admin, [trainee]);
    await renderApp(trainee);
    await pressButton('Notifications, 1 unread');
  });

  test('opens the item of a notification', async () => {
    await pressButton(/Message from Dana Brooks/);

    expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
  });

  test('clears the mark on the bell when all are marked as read', async () => {
    await pressButton(/Mark all as read/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  const renderSettings = () => renderApp(trainee, { route: ROUTE_NAMES.notificationSettings });

  test('shows seven categories, all on', async () => {
    await renderSettings();

    expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(7);
  });

  test('saves changes that are made in quick succession', async () => {
    await renderSettings();

    await pressControl('switch', 'CME');
    await screen.findByRole('switch', { name: 'CME', checked: false });
    await pressControl('switch', 'Learning');

    await waitForPreferences(trainee, { cme: false, learning: false, messages: true });
  });

  test('reverts a change that cannot be saved', async () => {
    const { device } = await renderSettings();
    await screen.findAllByRole('switch');
    device.networkMonitor.setConnected(false);

    await pressControl('switch', 'CME');

    await screen.findByText(/This needs a connection/);
    expect(await screen.findByRole('switch', { name: 'CME', checked: true })).toBeOnTheScreen();
  });

  test('offers the system settings while permission is denied', async () => {
    const { device, openRoute } = await renderApp(trainee);
    device.pushService.denyPermission();
    openRoute(ROUTE_NAMES.notificationSettings);

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
