import { NotificationListScreen } from './NotificationListScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getNotificationsQuery } from '../../services/notificationsApi';

export const notificationsFeature = {
  routes: [
    { name: ROUTE_NAMES.notifications, component: NotificationListScreen },
    { name: ROUTE_NAMES.notificationSettings, component: NotificationSettingsScreen },
  ],

  prefetchData({ queryClient }) {
    queryClient.prefetchInfiniteQuery(getNotificationsQuery());
  },
};
