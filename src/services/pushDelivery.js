import { ApiError } from './errors';
import { saveDeviceToken } from './notificationsApi';
import { createMutex } from '../utils/createMutex';
import { STORAGE_AREAS, getUserStorageKey } from '../utils/storageKeys';

// Catching up must not bury the screen in banners. The list holds the others.
const MAX_PRESENTED_BATCH_SIZE = 3;
// More than the server sends on a new connection.
const MAX_REMEMBERED_ID_COUNT = 100;

/**
 * Registers the device for one user, and presents each of their notifications at most once.
 *
 * @param {object} dependencies
 * @param {{ pushService: object, keyValueStore: object, crashReporter: object }} dependencies.adapters
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {ReturnType<import('./session').createSession>} dependencies.session
 * @param {string} dependencies.userId
 * @param {(notification: object) => boolean} dependencies.isOnScreen Such a one is not presented.
 */
export function createPushDelivery({ adapters, apiClient, session, userId, isOnScreen }) {
  const { pushService, keyValueStore, crashReporter } = adapters;
  const storageKey = getUserStorageKey(STORAGE_AREAS.profile, userId, 'receivedNotificationIds');
  const runExclusively = createMutex();
  const isSignedIn = () => session.getUserId() === userId;

  // A failed request is repeated at the next connection.
  function reportFailure(error) {
    if (!(error instanceof ApiError)) crashReporter.recordError(error);
  }

  async function presentNewNotifications(notifications) {
    const receivedIds = JSON.parse(await keyValueStore.getItem(storageKey)) ?? [];
    const newNotifications = notifications.filter(({ id }) => !receivedIds.includes(id));
    if (!isSignedIn()) return;

    const allIds = [...newNotifications.map(({ id }) => id), ...receivedIds];
    await keyValueStore.setItem(
      storageKey,
      JSON.stringify(allIds.slice(0, MAX_REMEMBERED_ID_COUNT)),
    );
    for (const notification of newNotifications.slice(0, MAX_PRESENTED_BATCH_SIZE).reverse()) {
      if (!isOnScreen(notification)) await pushService.presentNotification(notification);
    }
  }

  return {
    /** Notifications wait until the user has answered the permission prompt. */
    registerDevice() {
      runExclusively(() => pushService.register())
        .then((token) => saveDeviceToken(apiClient, userId, token))
        .catch(reportFailure);
    },

    /** @param {import('./apiTypes').Notification[]} notifications Newest first. */
    presentNotifications(notifications) {
      runExclusively(() => presentNewNotifications(notifications)).catch(reportFailure);
    },

    /** After a sign-out, it also removes the user's notifications from the device. */
    stopDelivery() {
      if (isSignedIn()) return;
      runExclusively(() => pushService.dismissNotifications()).catch(reportFailure);
    },
  };
}
