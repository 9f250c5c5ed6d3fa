import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useOpenNotification } from './hooks/useOpenNotification';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { InboxRow } from '../../components/InboxRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { NOTIFICATION_CATEGORIES } from '../../constants/notificationCategories';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useServerMutation } from '../../hooks/useServerMutation';
import { notificationStrings } from '../../i18n/notifications';
import {
  getNotificationsQuery,
  getUnreadNotificationCountQuery,
  markAllNotificationsRead,
} from '../../services/notificationsApi';
import { formatRelativeDate, formatTime } from '../../utils/dates';

export function NotificationListScreen({ navigation }) {
  const query = useInfiniteQuery(getNotificationsQuery());
  const unreadCount = useQuery(getUnreadNotificationCountQuery()).data?.count;
  const openNotification = useOpenNotification();
  const markAllRead = useServerMutation({
    sendRequest: markAllNotificationsRead,
    resources: [RESOURCES.notifications],
  });

  function renderNotification(notification) {
    const { icon, tone } = NOTIFICATION_CATEGORIES[notification.category];
    return (
      <InboxRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={notification.title}
        preview={notification.body}
        time={formatTime(notification.createdAt)}
        unreadLabel={!notification.readAt && notificationStrings.unread}
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <Screen
      title={notificationStrings.title}
      headerRight={
        <IconButton
          icon="options-outline"
          label={notificationStrings.settingsTitle}
          onPress={() => navigation.navigate(ROUTE_NAMES.notificationSettings)}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={renderNotification}
        hasMinorSections
        getSectionTitle={(notification) => formatRelativeDate(notification.createdAt)}
        header={
          unreadCount > 0 && (
            <Banner
              tone="accent"
              icon="notifications"
              message={notificationStrings.formatUnreadCount(unreadCount)}
              detail={notificationStrings.markAllRead}
              onPress={() => markAllRead.mutate()}
            />
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: notificationStrings.emptyTitle,
          message: notificationStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}
