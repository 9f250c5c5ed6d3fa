import { createLiveRefetcher } from './liveRefetcher';
import { openLiveSocket } from './liveSocket';
import { createPushDelivery } from './pushDelivery';
import { RESOURCES } from '../constants/resources';

/**
 * Connects one user's socket to the query cache and the push adapter.
 *
 * @param {ReturnType<import('../createServices').createServices>} services
 * @param {string} userId
 * @param {(notification: object) => boolean} isOnScreen Tells if the user is looking at its item.
 * @returns {() => void} Stops the updates.
 */
export function startLiveUpdates(services, userId, isOnScreen) {
  const { apiBaseUrl, pushService } = services.adapters;
  const refetcher = createLiveRefetcher(services);
  const pushDelivery = createPushDelivery({ ...services, userId, isOnScreen });

  const handlersByMessageType = {
    ready() {
      refetcher.reportGap();
      // The token belongs to a session, and a silent sign-in may have started a new one.
      pushDelivery.registerDevice();
    },
    changes: ({ resources }) => refetcher.reportChanges(resources),
    notifications: ({ items }) => pushDelivery.presentNotifications(items),
  };
  const onMessage = (message) => handlersByMessageType[message.type]?.(message);

  const closeSocket = openLiveSocket({ ...services, apiBaseUrl, userId, onMessage });
  const unsubscribeFromPush = pushService.onReceive(() =>
    refetcher.reportChanges([RESOURCES.notifications]),
  );

  return () => {
    closeSocket();
    unsubscribeFromPush();
    refetcher.stopRefetcher();
    pushDelivery.stopDelivery();
  };
}
