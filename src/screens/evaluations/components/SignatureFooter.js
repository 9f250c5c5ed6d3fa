import { useState } from 'react';

import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { Footnote } from '../../../components/Footnote';
import { Row } from '../../../components/Layout';
import { RESOURCES } from '../../../constants/resources';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { evaluationStrings } from '../../../i18n/evaluations';
import { signEvaluation } from '../../../services/evaluationsApi';

export function SignatureFooter({ evaluation: { id, revision } }) {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signMutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient, comment) => signEvaluation(apiClient, id, { revision, comment }),
    successMessage: evaluationStrings.signed,
    isErrorShownInline: isSheetOpen,
  });

  return (
    <>
      <Footnote>
        {isOffline ? evaluationStrings.signingNeedsConnection : evaluationStrings.signHint}
      </Footnote>
      <Row gap="md" wrap>
        <Button
          fill
          variant="outlined"
          label={evaluationStrings.signWithComment}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          fill
          icon="pencil"
          label={evaluationStrings.sign}
          isBusy={signMutation.isPending}
          onPress={() => signMutation.mutate()}
        />
      </Row>
      <CommentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={evaluationStrings.signTitle}
        message={evaluationStrings.signMessage}
        label={evaluationStrings.comment}
        confirmLabel={evaluationStrings.signTitle}
        mutation={signMutation}
      />
    </>
  );
}
