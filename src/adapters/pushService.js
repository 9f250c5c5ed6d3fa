import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

import { notificationStrings } from '../i18n/notifications';
import { getDeviceStorageKey } from '../utils/storageKeys';

/** @typedef {import('../services/apiTypes').Notification} Notification */
/** @typedef {(handler: (notification: Notification) => void) => () => void} Subscribe */

/**
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Asks for permission once, and returns the token.
 * @property {Subscribe} onReceive Reports notifications that arrive in the foreground.
 * @property {Subscribe} onOpen Reports taps, starting with one that no handler has seen.
 * @property {() => Promise<boolean>} hasPermission
 * @property {(notification: Notification) => Promise<unknown>} presentNotification
 * @property {() => Promise<void>} dismissNotifications
 */

const TOKEN_STORAGE_KEY = getDeviceStorageKey('pushToken');
const ANDROID_CHANNEL_ID = 'default';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner without a sound.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function register() {
  // Android 13 shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: notificationStrings.systemChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });

  const storedToken = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
  if (storedToken) return storedToken;

  await Notifications.requestPermissionsAsync();
  const token = randomUUID();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

function presentNotification(notification) {
  return Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, data: notification },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

function onReceive(handler) {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
    handler(request.content.data),
  );
  return () => subscription.remove();
}

function onOpen(handler) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    handler(notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const unhandledResponse = Notifications.getLastNotificationResponse();
  if (unhandledResponse) handleResponse(unhandledResponse);
  return () => subscription.remove();
}

/**
 * Creates the vendor-free push adapter: its token names this install, and it presents the
 * notifications that arrive over the socket. It cannot reach a closed app.
 *
 * @returns {PushService}
 */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    register,
    onReceive,
    onOpen,
    presentNotification,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  };
}
