import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { Row } from '../../../components/Layout';
import { evaluationStrings } from '../../../i18n/evaluations';
import { signEvaluation } from '../../../services/evaluationsApi';
import { useEvaluationMutation } from '../hooks/useEvaluationMutation';

export function SignatureFooter({ evaluation: { id, revision } }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sign = useEvaluationMutation({
    sendRequest: (apiClient, comment) => signEvaluation(apiClient, id, { revision, comment }),
    successMessage: evaluationStrings.signed,
    isErrorShownInline: isSheetOpen,
  });

  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {evaluationStrings.signHint}
      </AppText>
      <Row gap="md" wrap>
        <Button
          variant="outlined"
          label={evaluationStrings.signWithComment}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          fill
          icon="pencil"
          label={evaluationStrings.sign}
          isBusy={sign.isPending}
          onPress={() => sign.mutate()}
        />
      </Row>
      <CommentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={evaluationStrings.signTitle}
        message={evaluationStrings.signMessage}
        label={evaluationStrings.comment}
        confirmLabel={evaluationStrings.signTitle}
        mutation={sign}
      />
    </>
  );
}
