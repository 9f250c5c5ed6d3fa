import { useState } from 'react';

import { CommentSheet } from '../../../components/CommentSheet';
import { RESOURCES } from '../../../constants/resources';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { reviewStrings } from '../../../i18n/evaluations';
import { reviewEvaluation } from '../../../services/evaluationsApi';

/**
 * An administrator's `action` that needs a comment: "flag", "return" or "void". `children` is a
 * function that takes `openSheet` and returns the action's button.
 */
export function ReviewCommentAction({ evaluationId, action, children }) {
  const { successMessage, ...sheetStrings } = reviewStrings[action];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reviewMutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient, comment) => reviewEvaluation(apiClient, evaluationId, action, comment),
    successMessage,
    isErrorShownInline: true,
  });

  return (
    <>
      {children(() => setIsSheetOpen(true))}
      <CommentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isDestructive={action === 'void'}
        mutation={reviewMutation}
        {...sheetStrings}
      />
    </>
  );
}
