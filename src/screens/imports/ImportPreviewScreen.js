import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { ImportButton } from './components/ImportButton';
import { ImportOptions } from './components/ImportOptions';
import { PreviewRow } from './components/PreviewRow';
import { PreviewSummary } from './components/PreviewSummary';
import { summarizeImport } from './importSummary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/imports';
import { getImportPreviewQuery } from '../../services/importsApi';

export function ImportPreviewScreen({ kind, file, onChooseFile, onImported }) {
  const { apiClient } = useServices();
  const [params, setParams] = useState({});
  const [filteredAction, setFilteredAction] = useState(null);
  const request = { kind, file, params };
  const query = useQuery(getImportPreviewQuery(apiClient, request));

  const summary = useMemo(() => query.data && summarizeImport(query.data), [query.data]);
  const rows = (summary?.groups ?? [])
    .filter((group) => filteredAction === null || group.action === filteredAction)
    .flatMap((group) => group.rows);
  const dateOrderQuestion = query.error?.field === 'dateOrder' ? query.error.message : null;
  const canImport = summary?.errorCount === 0 && summary.changeCount > 0;

  function changeParams(changes) {
    setParams({ ...params, ...changes });
    setFilteredAction(null);
  }

  return (
    <Screen
      title={importStrings.previewTitle}
      footer={
        canImport ? (
          <ImportButton request={request} summary={summary} onImported={onImported} />
        ) : (
          <Button
            variant="outlined"
            label={importStrings.chooseAnotherFile}
            onPress={onChooseFile}
          />
        )
      }
    >
      <ItemList
        items={rows}
        getKey={(_row, index) => String(index)}
        renderItem={(row) => <PreviewRow row={row} />}
        header={
          <>
            <ImportOptions
              request={request}
              dateOrderQuestion={dateOrderQuestion}
              onChange={changeParams}
            />
            {summary && (
              <PreviewSummary
                summary={summary}
                warnings={query.data.warnings}
                filteredAction={filteredAction}
                onFilter={setFilteredAction}
              />
            )}
          </>
        }
        ListEmptyComponent={dateOrderQuestion ? null : <PreviewPlaceholder query={query} />}
      />
    </Screen>
  );
}

function PreviewPlaceholder({ query }) {
  if (query.error?.isOffline) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-offline-outline"
        title={commonStrings.offlineTitle}
        message={commonStrings.needsConnection}
        action={{ label: commonStrings.retry, onPress: () => query.refetch() }}
      />
    );
  }
  if (!query.error?.isRefusal) return <QueryFallback query={query} />;

  return (
    <EmptyState
      tone="danger"
      icon="document-outline"
      title={importStrings.unusableFileTitle}
      message={query.error.message}
    />
  );
}
