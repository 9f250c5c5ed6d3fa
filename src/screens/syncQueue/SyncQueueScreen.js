import { useStore } from 'zustand';

import { QueuedRecordRow } from './components/QueuedRecordRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useQueuedRecords } from '../../hooks/useSyncedRecords';
import { commonStrings } from '../../i18n/common';
import { syncQueueStrings } from '../../i18n/syncQueue';
import { getFailure } from '../../sync/queueRules';

function getSectionTitle(record) {
  return getFailure(record) ? syncQueueStrings.failedSection : syncQueueStrings.waitingSection;
}

export function SyncQueueScreen() {
  const { syncQueue, syncQueueStore, networkStore } = useServices();
  const isSending = useStore(syncQueueStore, (state) => state.isSending);
  const { showError } = useFeedback();
  const records = [...useQueuedRecords()].sort(
    (first, second) => first.writes[0].sequence - second.writes[0].sequence,
  );
  const waitingRecords = records.filter((record) => !getFailure(record));

  function sendWaitingRecords() {
    if (networkStore.getState().isDisconnected) showError(commonStrings.needsConnection);
    else syncQueue.retryAll();
  }

  return (
    <Screen
      title={syncQueueStrings.title}
      footer={
        waitingRecords.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={syncQueueStrings.sendNow}
            isBusy={isSending}
            onPress={sendWaitingRecords}
          />
        )
      }
    >
      <ItemList
        items={[...records.filter(getFailure), ...waitingRecords]}
        getSectionTitle={getSectionTitle}
        hasMinorSections
        renderItem={(record) => <QueuedRecordRow record={record} />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={syncQueueStrings.emptyTitle}
            message={syncQueueStrings.emptyMessage}
          />
        }
      />
    </Screen>
  );
}
