import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { documentStrings } from '../../../i18n/documents';
import { deleteDocument } from '../../../services/documentsApi';

/** Returns `confirmDeletion(document)`. */
export function useDocumentDeletion() {
  const { documentCache } = useServices();
  const { requestConfirmation } = useFeedback();
  const deletion = useServerMutation({
    sendRequest: deleteDocument,
    resources: [RESOURCES.documents],
    successMessage: documentStrings.deleted,
    onSuccess: (_response, id) => documentCache.removeDocument(id),
  });

  return async function confirmDeletion(document) {
    const isConfirmed = await requestConfirmation({
      title: documentStrings.deleteTitle,
      message: documentStrings.formatDeleteMessage(document.name),
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(document.id);
  };
}
