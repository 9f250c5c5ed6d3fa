import { EvaluationNotices } from './EvaluationNotices';
import { EvaluationTimeline } from './EvaluationTimeline';
import { AcknowledgeButton, ReviewActions } from './ReviewActions';
import { SignatureFooter } from './SignatureFooter';
import { SubjectCard } from './SubjectCard';
import { EvaluationStatusBadge } from '../../../components/EvaluationRow';
import { QueryList } from '../../../components/QueryList';
import { AnswerCard } from '../../../components/questions/AnswerCard';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../hooks/useSession';
import { evaluationStrings } from '../../../i18n/evaluations';
import { SYNC_STATES } from '../../../sync/queueRules';
import { formatDate } from '../../../utils/dates';
import { canBeAcknowledged, isAwaitingSignature } from '../../../utils/evaluations';
import { joinDetails } from '../../../utils/text';

export function EvaluationDetail({ evaluation, query }) {
  const { user, isAdmin } = useSession();
  const { questions, answers, observedOn, isAnonymous } = evaluation;

  const isSynced = evaluation.syncState === SYNC_STATES.synced;
  const isSubject = evaluation.subjectId === user.id;
  const canReview = isSynced && isAdmin && evaluation.programId === user.programId && !isSubject;
  const hasVisibleAnswers = Boolean(evaluation.submittedAt) || Object.keys(answers).length > 0;

  function renderFooter() {
    if (isSubject && isAwaitingSignature(evaluation))
      return <SignatureFooter evaluation={evaluation} />;
    return (
      canReview &&
      canBeAcknowledged(evaluation) && <AcknowledgeButton evaluationId={evaluation.id} />
    );
  }

  return (
    <Screen title={evaluation.title} footer={renderFooter()}>
      <QueryList
        query={query}
        hasCardItems
        items={hasVisibleAnswers ? questions : []}
        renderItem={(question, index) => (
          <AnswerCard question={question} index={index} answer={answers[question.id]} />
        )}
        header={
          <>
            <SubjectCard
              evaluation={evaluation}
              subtitle={joinDetails(
                formatDate(observedOn),
                isAnonymous && evaluationStrings.anonymous,
              )}
              badge={isSynced && <EvaluationStatusBadge evaluation={evaluation} />}
            >
              <EvaluationTimeline evaluation={evaluation} />
            </SubjectCard>
            <EvaluationNotices evaluation={evaluation} />
          </>
        }
        ListEmptyComponent={null}
        ListFooterComponent={canReview ? <ReviewActions evaluation={evaluation} /> : null}
      />
    </Screen>
  );
}
