import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useOpenNotification } from '../screens/notifications/hooks/useOpenNotification';

/** Opens the item of a tapped system notification, unless it was meant for another user. */
export function useNotificationTaps() {
  const { pushService } = useServices().adapters;
  const { user } = useSession();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((notification) => {
    if (notification.userId === user.id) openNotification(notification);
  });

  useEffect(() => pushService.onOpen((notification) => handleTap(notification)), [pushService]);
}
