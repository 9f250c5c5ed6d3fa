import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useStyles } from '../../../hooks/useStyles';
import { notificationStrings } from '../../../i18n/notifications';
import { getUnreadNotificationCountQuery } from '../../../services/notificationsApi';

export function NotificationButton() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const unreadCount = useQuery(getUnreadNotificationCountQuery()).data?.count;

  return (
    <IconButton
      icon="notifications-outline"
      label={notificationStrings.formatButtonLabel(unreadCount)}
      onPress={() => navigation.navigate(ROUTE_NAMES.notifications)}
    >
      {unreadCount > 0 && <View style={styles.unreadMark} />}
    </IconButton>
  );
}

const createStyles = ({ colors }) => ({
  unreadMark: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
});
