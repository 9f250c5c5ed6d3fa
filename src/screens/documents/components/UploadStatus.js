import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { commonStrings } from '../../../i18n/common';
import { documentStrings } from '../../../i18n/documents';
import { getErrorMessage } from '../../../services/errors';
import { formatPercentage } from '../../../utils/text';

/** The progress or failure of `upload`, a `useDocumentUpload`. */
export function UploadStatus({ upload }) {
  const { fileName, progress, isUploading, error, retryUpload, cancelUpload } = upload;

  if (error) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={documentStrings.formatUploadFailed(fileName)}
        message={getErrorMessage(error)}
      >
        <Row wrap>
          {!error.isRefusal && (
            <Button isSmall variant="outlined" label={commonStrings.retry} onPress={retryUpload} />
          )}
          <Button
            isSmall
            variant="outlined"
            label={documentStrings.dismiss}
            onPress={cancelUpload}
          />
        </Row>
      </Notice>
    );
  }
  if (!isUploading) return null;

  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        tone="accent"
        title={fileName}
        trailing={
          <IconButton
            isPlain
            icon="close"
            label={documentStrings.cancelUpload}
            onPress={cancelUpload}
          />
        }
      >
        <ProgressBar
          value={progress}
          max={1}
          label={documentStrings.uploading}
          caption={formatPercentage(progress, 1)}
        />
      </ListRow>
    </RowGroup>
  );
}
