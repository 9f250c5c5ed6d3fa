import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { useFeedback } from '../../../hooks/useFeedback';
import { commonStrings } from '../../../i18n/common';
import { evaluationStrings } from '../../../i18n/evaluations';
import { formatShortName } from '../../../utils/people';

export function DeclineButton({ evaluation: { origin, subjectName }, onDecline }) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const decline = useMutation({
    mutationFn: (reason) => onDecline(reason),
    onSuccess() {
      showSuccess(evaluationStrings.declined);
      navigation.goBack();
    },
  });

  return (
    <>
      <Button
        variant="text"
        label={evaluationStrings.decline}
        onPress={() => setIsSheetOpen(true)}
      />
      <CommentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={evaluationStrings.declineTitle}
        message={
          origin === 'request'
            ? evaluationStrings.formatDeclineRequestMessage(formatShortName(subjectName))
            : evaluationStrings.declineMessage
        }
        label={evaluationStrings.declineReason}
        requiredMessage={evaluationStrings.declineReasonRequired}
        confirmLabel={evaluationStrings.declineTitle}
        isDestructive
        mutation={decline}
      />
    </>
  );
}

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
