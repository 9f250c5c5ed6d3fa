import { useQuery } from '@tanstack/react-query';

import { DocumentReader } from './components/DocumentReader';
import { DownloadStatus } from './components/DownloadStatus';
import { formatDocumentDetails, formatDocumentTitle, formatDocumentType } from './documentText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { documentStrings } from '../../i18n/documents';

export function DocumentScreen({ route }) {
  const { document } = route.params;
  const { adapters, documentCache, queryClient } = useServices();
  const { showError } = useFeedback();
  const { icon, tone, isViewable } = DOCUMENT_TYPES[document.mimeType];

  // As a query, a failed download starts again on reconnect and in the foreground.
  const queryKey = ['documentFile', document.id];
  const fileQuery = useQuery({
    queryKey,
    queryFn: () => documentCache.openDocument(document),
    staleTime: Infinity,
    gcTime: 0,
  });
  const fileName = fileQuery.data;

  async function shareDocument() {
    const uri = await adapters.fileStore.getUri(fileName);
    const file = { fileName: document.name, mimeType: document.mimeType, uri };
    await adapters.shareSheet.shareFile(file).catch(showError);
  }

  async function downloadAgain() {
    await documentCache.removeDocument(document.id);
    await queryClient.resetQueries({ queryKey });
  }

  return (
    <Screen
      title={formatDocumentTitle(document)}
      eyebrow={formatDocumentDetails(document)}
      headerRight={
        fileName && (
          <IconButton icon="share-outline" label={documentStrings.share} onPress={shareDocument} />
        )
      }
    >
      {!fileName && (
        <ScrollBody>
          <DownloadStatus document={document} query={fileQuery} />
        </ScrollBody>
      )}
      {fileName && isViewable && (
        <DocumentReader
          key={fileName}
          document={document}
          fileName={fileName}
          onShare={shareDocument}
          onDownloadAgain={downloadAgain}
        />
      )}
      {fileName && !isViewable && (
        <ScrollBody>
          <EmptyState
            icon={icon}
            tone={tone}
            title={documentStrings.formatOfficeTitle(formatDocumentType(document))}
            message={documentStrings.officeMessage}
            action={{
              variant: 'filled',
              label: documentStrings.openElsewhere,
              onPress: shareDocument,
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
