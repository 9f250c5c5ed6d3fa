import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { notificationStrings } from '../../../i18n/notifications';
import { markNotificationRead } from '../../../services/notificationsApi';
import { getTargetRoute, isTargetRoute } from '../notificationTargets';

/** Returns `openNotification(notification)`, which shows its item and marks it as read. */
export function useOpenNotification() {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const { showError } = useFeedback();
  // If this fails, the notification stays unread, which needs no message.
  const markRead = useServerMutation({
    sendRequest: markNotificationRead,
    resources: [RESOURCES.notifications],
    isErrorShownInline: true,
  });

  return function openNotification(notification) {
    if (!notification.readAt) markRead.mutate(notification.id);

    const { name, params } = getTargetRoute(notification);
    const { routeNames, routes } = navigationContainer.getRootState();
    if (!routeNames.includes(name)) {
      showError(notificationStrings.itemUnavailable);
    } else if (!isTargetRoute(notification, routes.at(-1))) {
      // `navigate` would put the item into an open screen of the same name, over its input.
      navigationContainer.dispatch(StackActions.push(name, params));
    }
  };
}
