import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { notificationStrings } from '../../../i18n/notifications';

/** Shows while the system blocks notifications. It checks again when the app regains focus. */
export function PermissionNotice() {
  const { pushService } = useServices().adapters;
  const { data: hasPermission = true } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => pushService.hasPermission(),
    staleTime: 0,
  });
  if (hasPermission) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={notificationStrings.permissionTitle}
      message={notificationStrings.permissionMessage}
    >
      <Button
        isSmall
        variant="outlined"
        label={notificationStrings.openSettings}
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}
