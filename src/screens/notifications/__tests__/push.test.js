import { act, screen, waitFor } from '@testing-library/react-native';

import { signInAccount } from '../../../../dev/lib/accounts';
import {
  createMessageProgram,
  startThread,
  waitForPreferences,
  waitForPush,
} from '../../../../tests/support/messageFixtures';
import { launchApp, renderApp, restartApp } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import { signOutFromHome, submitSignInForm } from '../../../../tests/support/userSteps';
import { NOTIFICATION_CATEGORIES } from '../../../constants/notificationCategories';
import { FEATURES } from '../../../navigation/features';
import { getTargetRoute } from '../notificationTargets';

test.each([
  ...Object.keys(NOTIFICATION_CATEGORIES).map((category) => ({ category })),
  { kind: 'violation_detected' },
  { kind: 'quiz_assigned' },
  { kind: 'quiz_due' },
])('has a screen for a notification of %j', (notification) => {
  const routeNames = FEATURES.flatMap((feature) => feature.routes).map((route) => route.name);

  expect(routeNames).toContain(getTargetRoute(notification).name);
});

describe('with a presented notification', () => {
  let admin, trainee, intern, device, notification;

  beforeEach(async () => {
    ({ admin, trainee, intern } = await createMessageProgram());
    ({ device } = await renderApp(trainee));
    notification = await waitForPush(device, await startThread(admin, [trainee, intern]));
  });

  test('a tap opens the item', async () => {
    act(() => device.pushService.tapNotification(notification));

    expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
  });

  test('a tap that starts the app opens the item', async () => {
    screen.unmount();
    device.pushService.tapNotification(notification);

    await launchApp(device);

    expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
  });

  test('a tap while signed out opens the item after sign-in', async () => {
    await signOutFromHome();
    device.pushService.tapNotification(notification);

    await submitSignInForm(trainee);

    expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
  });

  test('a tap opens nothing for another user', async () => {
    await signOutFromHome();
    device.pushService.tapNotification(notification);

    await submitSignInForm(intern);

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  test('a tap says so if the user has no screen for the item', async () => {
    act(() => device.pushService.tapNotification({ ...notification, category: 'unknown' }));

    expect(await screen.findByText('This item is no longer available')).toBeOnTheScreen();
  });

  test('a restart presents only what was missed', async () => {
    device.networkMonitor.setConnected(false);
    const missedThread = await startThread(admin, [trainee]);
    await restartApp(device);

    device.networkMonitor.setConnected(true);

    const missedPush = await waitForPush(device, missedThread);
    expect(device.pushService.listPresentedNotifications()).toEqual([notification, missedPush]);
  });

  test('sign-out dismisses it', async () => {
    await signOutFromHome();

    await waitFor(() => expect(device.pushService.listPresentedNotifications()).toEqual([]));
  });

  test('sign-out removes the device token', async () => {
    const otherSession = await signInAccount(getTestServer(), trainee);
    await waitForPreferences(otherSession, { deviceTokens: [await device.pushService.register()] });

    await signOutFromHome();

    await waitForPreferences(otherSession, { deviceTokens: [] });
  });
});
