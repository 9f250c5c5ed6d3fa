import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import { createPushService } from '../pushService';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/mockNotifications'),
);

const NOTIFICATION = { id: 'first', title: 'Quiz due today', body: 'ECG basics' };
const SYSTEM_NOTIFICATION = { request: { content: { data: NOTIFICATION } } };

const pushService = createPushService();
const handler = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('asks for permission once', async () => {
  await pushService.register();

  await pushService.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('keeps one token per install', async () => {
  const token = await pushService.register();

  expect(await createPushService().register()).toBe(token);
});

test('reports a denied permission', async () => {
  expect(await pushService.hasPermission()).toBe(false);
});

test('presents a notification at once, with its record as data', async () => {
  await pushService.presentNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Quiz due today', body: 'ECG basics', data: NOTIFICATION },
    trigger: { channelId: 'default' },
  });
});

test('reports a received notification', () => {
  pushService.onReceive(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](SYSTEM_NOTIFICATION);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
});

test('reports a tap', () => {
  pushService.onOpen(handler);

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: SYSTEM_NOTIFICATION });

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
});

test('reports and consumes the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: SYSTEM_NOTIFICATION,
  });

  pushService.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
