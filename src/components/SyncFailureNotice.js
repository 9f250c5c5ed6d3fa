import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';
import { ERROR_CODES } from '../services/errors';

/** Shows why a queued record failed, with the ways to resolve it. */
export function SyncFailureNotice({ recordId, failure, onEdit, onDiscarded }) {
  const { syncQueue } = useServices();
  const { requestConfirmation, showError } = useFeedback();
  const isConflict = failure.code === ERROR_CODES.revisionConflict;

  async function discardRecord() {
    const isConfirmed = await requestConfirmation({
      title: commonStrings.sync.discardTitle,
      message: commonStrings.sync.discardMessage,
      confirmLabel: commonStrings.discard,
      isDestructive: true,
    });
    if (isConfirmed) await syncQueue.discardFailedRecord(recordId).then(onDiscarded, showError);
  }

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={commonStrings.sync.failedTitle}
      message={failure.message}
    >
      <Row wrap>
        {onEdit && (
          <Button variant="outlined" isSmall fill label={commonStrings.edit} onPress={onEdit} />
        )}
        <Button
          variant="outlined"
          isSmall
          fill
          label={isConflict ? commonStrings.sync.keepMine : commonStrings.retry}
          onPress={() => syncQueue.retryFailedRecord(recordId).catch(showError)}
        />
        <Button
          variant="outlined"
          isSmall
          fill
          label={isConflict ? commonStrings.sync.keepOther : commonStrings.discard}
          onPress={discardRecord}
        />
      </Row>
    </Notice>
  );
}
