import { Button } from '../../../components/Button';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { importStrings } from '../../../i18n/imports';
import { IMPORT_ENDPOINTS, importFile } from '../../../services/importsApi';

export function ImportButton({ request, summary: { changeCount, deletionCount }, onImported }) {
  const { requestConfirmation } = useFeedback();
  const importMutation = useServerMutation({
    sendRequest: importFile,
    resources: IMPORT_ENDPOINTS[request.kind].resources,
    onSuccess: (result) => onImported(result),
  });

  async function confirmImport() {
    const isConfirmed =
      deletionCount === 0 ||
      (await requestConfirmation({
        title: importStrings.formatReplaceTitle(deletionCount),
        message: importStrings.replaceMessage,
        confirmLabel: importStrings.confirmReplace,
        isDestructive: true,
      }));
    if (isConfirmed) importMutation.mutate(request);
  }

  return (
    <Button
      label={importStrings.formatImport(changeCount)}
      isBusy={importMutation.isPending}
      onPress={confirmImport}
    />
  );
}
