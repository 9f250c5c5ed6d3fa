import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { documentStrings } from '../../../i18n/documents';
import { getErrorMessage } from '../../../services/errors';
import { formatPercentage } from '../../../utils/text';

/** The progress or failure of `query`, which downloads `document`. */
export function DownloadStatus({ document, query }) {
  const { documentStore } = useServices();
  const progress = useStore(documentStore, (state) => state.progressById[document.id] ?? 0);
  const isCached = useStore(documentStore, (state) => state.cachedIds.includes(document.id));
  const isOffline = useIsOffline();
  const retryAction = { label: commonStrings.retry, onPress: () => query.refetch() };

  if (isCached && query.isFetching) return null;

  if (!query.isError || query.isFetching) {
    return (
      <RowGroup>
        <ListRow icon="cloud-download-outline" tone="accent" title={documentStrings.downloading}>
          <ProgressBar
            value={progress}
            max={1}
            label={documentStrings.downloading}
            caption={formatPercentage(progress, 1)}
          />
        </ListRow>
      </RowGroup>
    );
  }

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={documentStrings.notCachedTitle}
        message={documentStrings.notCachedMessage}
        action={retryAction}
      />
    );
  }

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={documentStrings.downloadFailedTitle}
      message={getErrorMessage(query.error)}
      action={!query.error.isRefusal && retryAction}
    />
  );
}
