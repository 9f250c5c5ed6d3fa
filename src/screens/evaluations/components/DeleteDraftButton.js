import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { useFeedback } from '../../../hooks/useFeedback';
import { commonStrings } from '../../../i18n/common';
import { evaluationStrings } from '../../../i18n/evaluations';

export function DeleteDraftButton({ onDelete }) {
  const navigation = useNavigation();
  const { requestConfirmation, showSuccess, showError } = useFeedback();

  async function deleteDraft() {
    const isConfirmed = await requestConfirmation({
      title: evaluationStrings.deleteDraftTitle,
      message: evaluationStrings.deleteDraftMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await onDelete();
    showSuccess(evaluationStrings.draftDeleted);
    navigation.goBack();
  }

  return (
    <Button
      variant="dangerText"
      label={evaluationStrings.deleteDraft}
      onPress={() => deleteDraft().catch(showError)}
    />
  );
}
