import { Button } from './Button';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';

/** Confirms, queues the deletion of `record`, and then calls `onDeleted`. */
export function DeleteRecordButton({
  resource,
  record,
  title,
  message,
  successMessage,
  onDeleted,
}) {
  const { syncQueue } = useServices();
  const { requestConfirmation, showSuccess, showError } = useFeedback();

  async function deleteRecord() {
    const confirmLabel = commonStrings.delete;
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) return;

    await syncQueue.deleteRecord({
      resource,
      id: record.id,
      baseRevision: record.revision,
      preview: record,
    });
    showSuccess(successMessage);
    onDeleted();
  }

  return (
    <Button
      variant="outlined"
      icon="trash-outline"
      label={commonStrings.delete}
      onPress={() => deleteRecord().catch(showError)}
    />
  );
}
