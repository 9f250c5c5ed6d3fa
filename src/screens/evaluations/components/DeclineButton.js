import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { useFeedback } from '../../../hooks/useFeedback';
import { evaluationStrings } from '../../../i18n/evaluations';
import { formatShortName } from '../../../utils/people';

export function DeclineButton({ evaluation: { origin, subjectName }, onDecline }) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const declineMutation = useMutation({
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
        mutation={declineMutation}
      />
    </>
  );
}
