import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';
import { selectIsOffline } from '../store/networkStore';
import { getFailure } from '../sync/queueRules';

function describeNetworkChange(state, previousState) {
  const isOffline = selectIsOffline(state);
  if (isOffline === selectIsOffline(previousState)) return null;
  return isOffline ? commonStrings.offlineBanner : commonStrings.backOnline;
}

function countFailedRecords({ records }) {
  return Object.values(records).filter(getFailure).length;
}

function describeQueueChange(state, previousState) {
  const failedCount = countFailedRecords(state);
  if (failedCount > countFailedRecords(previousState))
    return commonStrings.formatFailedCount(failedCount);
  return state.isServerBusy && !previousState.isServerBusy ? commonStrings.serverBusy : null;
}

/** Announces what `ConnectionBanner` shows, once for all mounted screens. It renders nothing. */
export function SyncAnnouncer() {
  const { networkStore, syncQueueStore } = useServices();
  useChangeAnnouncements(networkStore, describeNetworkChange);
  useChangeAnnouncements(syncQueueStore, describeQueueChange);
  return null;
}

function useChangeAnnouncements(store, describeChange) {
  const { screenReader } = useServices().adapters;

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const message = describeChange(state, previousState);
        if (message) screenReader.announceMessage(message);
      }),
    [describeChange, screenReader, store],
  );
}
