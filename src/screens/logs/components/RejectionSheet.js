import { CommentSheet } from '../../../components/CommentSheet';
import { logReviewStrings, logStrings } from '../../../i18n/logs';

/** Takes the `isOpen`, `onClose` and `mutation` of a `CommentSheet`. */
export function RejectionSheet({ logCount = 1, ...sheetProps }) {
  const title = logReviewStrings.formatRejectCount(logCount);

  return (
    <CommentSheet
      title={title}
      message={`${logReviewStrings.rejectMessage} ${logStrings.privacyHint}`}
      label={logReviewStrings.reason}
      requiredMessage={logReviewStrings.reasonRequired}
      confirmLabel={title}
      isDestructive
      {...sheetProps}
    />
  );
}
