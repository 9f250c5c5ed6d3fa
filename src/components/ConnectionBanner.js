import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';

import { Banner } from './Banner';
import { ROUTE_NAMES } from '../constants/routeNames';
import { useIsOffline } from '../hooks/useIsOffline';
import { useServices } from '../hooks/useServices';
import { useQueuedRecords } from '../hooks/useSyncedRecords';
import { commonStrings } from '../i18n/common';
import { getFailure } from '../sync/queueRules';

/** Appears while the phone is offline, the server is busy or a queued item has failed. */
export function ConnectionBanner({ style }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isOffline = useIsOffline();
  const isServerBusy = useStore(useServices().syncQueueStore, (state) => state.isServerBusy);
  const queuedRecords = useQueuedRecords();

  const failedCount = queuedRecords.filter(getFailure).length;
  const waitingCount = queuedRecords.length - failedCount;
  const canOpenQueue = queuedRecords.length > 0 && route.name !== ROUTE_NAMES.syncQueue;
  const sharedProps = {
    style,
    tone: 'warning',
    detail: waitingCount > 0 && commonStrings.formatWaitingCount(waitingCount),
    onPress: canOpenQueue ? () => navigation.navigate(ROUTE_NAMES.syncQueue) : undefined,
  };

  if (isOffline)
    return (
      <Banner {...sharedProps} icon="cloud-offline-outline" message={commonStrings.offlineBanner} />
    );
  if (isServerBusy)
    return <Banner {...sharedProps} icon="hourglass-outline" message={commonStrings.serverBusy} />;
  if (failedCount === 0 || !canOpenQueue) return null;

  return (
    <Banner
      {...sharedProps}
      tone="danger"
      icon="alert-circle"
      message={commonStrings.formatFailedCount(failedCount)}
      detail={commonStrings.review}
    />
  );
}
