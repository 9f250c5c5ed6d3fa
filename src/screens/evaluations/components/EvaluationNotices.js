import { ReturnedNotice } from './ReturnedNotice';
import { Notice } from '../../../components/Notice';
import { evaluationStrings } from '../../../i18n/evaluations';
import { SYNC_STATES } from '../../../sync/queueRules';
import { isUnfinished } from '../../../utils/evaluations';

/** Why the evaluation is read-only, and the comments that people have attached to it. */
export function EvaluationNotices({ evaluation }) {
  const { status, syncState, reviewComment, declineReason, voidReason, signatureComment } =
    evaluation;
  const readOnlyReason = evaluationStrings.readOnlyReasons[status];

  if (syncState === SYNC_STATES.local) {
    return (
      <Notice
        tone="warning"
        icon="phone-portrait-outline"
        title={evaluationStrings.waitingToSend}
        message={evaluationStrings.queuedReason}
      />
    );
  }

  return (
    <>
      {readOnlyReason && (
        <Notice icon="lock-closed" title={evaluationStrings.readOnly} message={readOnlyReason} />
      )}
      {isUnfinished(evaluation) && (
        <Notice
          icon="eye-off-outline"
          title={evaluationStrings.answersHiddenTitle}
          message={evaluationStrings.answersHiddenMessage}
        />
      )}
      {isUnfinished(evaluation) && reviewComment && <ReturnedNotice comment={reviewComment} />}
      {declineReason && (
        <Notice
          tone="warning"
          icon="hand-left-outline"
          title={evaluationStrings.statuses.declined}
          message={declineReason}
        />
      )}
      {voidReason && (
        <Notice icon="ban-outline" title={evaluationStrings.statuses.voided} message={voidReason} />
      )}
      {signatureComment && (
        <Notice
          tone="info"
          icon="chatbox-outline"
          title={evaluationStrings.subjectComment}
          message={signatureComment}
        />
      )}
    </>
  );
}
