import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ReaderToolbar } from './ReaderToolbar';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { ScrollBody } from '../../../components/ScrollBody';
import { useColor } from '../../../hooks/useDesignTokens';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../hooks/useStyles';
import { commonStrings } from '../../../i18n/common';
import { documentStrings } from '../../../i18n/documents';
import { useViewerPage } from '../hooks/useViewerPage';

/** Shows the PDF, image or text that `fileStore` holds as `fileName`. */
export function DocumentReader({ document, fileName, onShare, onDownloadAgain }) {
  const { DocumentViewer } = useServices().adapters;
  const styles = useStyles(createStyles);
  const indicatorColor = useColor('brand');
  const viewerRef = useRef(null);
  const page = useViewerPage(viewerRef, document, fileName);

  if (page.failureReason) {
    const shareAction = { label: documentStrings.openElsewhere, onPress: onShare };
    const actionsByReason = {
      corrupt: { label: documentStrings.downloadAgain, onPress: onDownloadAgain },
      encrypted: shareAction,
      unsupported: shareAction,
      crashed: { label: commonStrings.retry, onPress: page.resetState },
    };
    return (
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          action={actionsByReason[page.failureReason]}
          {...documentStrings.viewerFailures[page.failureReason]}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <Column fill gap="none">
        <DocumentViewer ref={viewerRef} onMessage={page.handleMessage} onCrash={page.handleCrash} />
        {!page.isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.loadingOverlay]}>
            <ActivityIndicator
              size="large"
              color={indicatorColor}
              aria-label={documentStrings.opening}
            />
          </View>
        )}
      </Column>
      {page.isLoaded && (
        <ReaderToolbar
          pageNumber={page.pageNumber}
          pageCount={page.pageCount}
          onZoom={page.zoomBy}
          onPageChange={page.goToPage}
        />
      )}
    </>
  );
}

const createStyles = ({ colors }) => ({
  loadingOverlay: { justifyContent: 'center', backgroundColor: colors.page },
});
