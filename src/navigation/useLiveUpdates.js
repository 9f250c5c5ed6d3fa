import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { isTargetRoute } from '../screens/notifications/notificationTargets';
import { startLiveUpdates } from '../services/liveUpdates';

export function useLiveUpdates() {
  const services = useServices();
  const navigationContainer = useNavigation();
  const userId = useSession().user.id;

  useEffect(() => {
    const isOnScreen = (notification) =>
      focusManager.isFocused() &&
      isTargetRoute(notification, navigationContainer.getCurrentRoute());
    return startLiveUpdates(services, userId, isOnScreen);
  }, [navigationContainer, services, userId]);
}
