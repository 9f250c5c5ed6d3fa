// A stand-in for src/adapters/pushService.js that keeps its notifications in memory.
import { randomUUID } from 'expo-crypto';

export function createFakePush() {
  const token = `fake-${randomUUID()}`;
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  let presentedNotifications = [];
  let unhandledTap = null;
  let isPermitted = true;

  function emitNotification(notification) {
    presentedNotifications.push(notification);
    receiveHandlers.forEach((handler) => handler(notification));
  }

  /** Without a handler, as in a closed or signed-out app, the tap waits for the next one. */
  function tapNotification(notification) {
    unhandledTap = openHandlers.size > 0 ? null : notification;
    openHandlers.forEach((handler) => handler(notification));
  }

  return {
    register: async () => token,
    hasPermission: async () => isPermitted,
    presentNotification: async (notification) => emitNotification(notification),

    async dismissNotifications() {
      presentedNotifications = [];
    },

    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },

    onOpen(handler) {
      openHandlers.add(handler);
      if (unhandledTap) tapNotification(unhandledTap);
      return () => openHandlers.delete(handler);
    },

    // The rest is for tests and the debugger's console.
    emitNotification,
    tapNotification,
    listPresentedNotifications: () => [...presentedNotifications],
    denyPermission() {
      isPermitted = false;
    },
  };
}
