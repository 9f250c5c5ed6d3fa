import { useNavigation } from '@react-navigation/native';

import { EvaluationNotices } from './EvaluationNotices';
import { EvaluationTimeline } from './EvaluationTimeline';
import {
  AcknowledgeButton,
  DueDateButton,
  FlagButton,
  RemoveFlagButton,
  ReturnButton,
  VoidButton,
} from './ReviewButtons';
import { SignatureFooter } from './SignatureFooter';
import { SubjectCard } from './SubjectCard';
import { Button } from '../../../components/Button';
import { EvaluationStatusBadge } from '../../../components/EvaluationRow';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { AnswerCard } from '../../../components/questions/AnswerCard';
import { Screen } from '../../../components/Screen';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { evaluationStrings } from '../../../i18n/evaluations';
import { feedbackStrings } from '../../../i18n/feedback';
import { SYNC_STATES } from '../../../sync/queueRules';
import {
  canBeAcknowledged,
  isAwaitingSignature,
  isCompleted,
  isUnfinished,
} from '../../../utils/evaluations';
import { joinDetails } from '../../../utils/text';
import { describeObservation, describeSubject } from '../descriptions';

export function EvaluationDetail({ evaluation, query }) {
  const navigation = useNavigation();
  const { user, isAdmin, isTrainee } = useSession();
  const { id, status, questions, answers, isAnonymous, flagComment } = evaluation;

  const isSynced = evaluation.syncState === SYNC_STATES.synced;
  const isSubject = evaluation.subjectId === user.id;
  const canReview =
    isSynced &&
    isAdmin &&
    evaluation.programId === user.programId &&
    !isSubject &&
    status !== 'voided';
  const hasVisibleAnswers = Boolean(evaluation.submittedAt) || Object.keys(answers).length > 0;

  function renderFooter() {
    if (isSubject && isAwaitingSignature(evaluation))
      return <SignatureFooter evaluation={evaluation} />;
    if (isSubject && isTrainee && status === 'declined' && evaluation.origin === 'request') {
      const openRequestForm = () => navigation.replace(ROUTE_NAMES.requestFeedback);
      return <Button label={feedbackStrings.askSomeoneElse} onPress={openRequestForm} />;
    }
    if (!canReview) return null;
    if (isUnfinished(evaluation)) return <DueDateButton evaluation={evaluation} />;
    if (isAwaitingSignature(evaluation)) return <ReturnButton evaluationId={id} />;
    if (!canBeAcknowledged(evaluation)) return null;

    return (
      <Row gap="md" wrap>
        {status === 'submitted' && <ReturnButton hasShortLabel evaluationId={id} />}
        <AcknowledgeButton evaluationId={id} />
      </Row>
    );
  }

  return (
    <Screen
      title={evaluation.title}
      eyebrow={describeSubject(evaluation, user.id)}
      headerRight={
        canReview && isCompleted(evaluation) && !flagComment && <FlagButton evaluationId={id} />
      }
      footer={renderFooter()}
    >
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
                describeObservation(evaluation),
                isAnonymous && evaluationStrings.anonymous,
              )}
              badge={isSynced && <EvaluationStatusBadge evaluation={evaluation} />}
            >
              <EvaluationTimeline evaluation={evaluation} />
            </SubjectCard>
            {flagComment && (
              <Notice
                tone="violet"
                icon="flag"
                title={evaluationStrings.flagged}
                message={flagComment}
              >
                {canReview && <RemoveFlagButton evaluationId={id} />}
              </Notice>
            )}
            <EvaluationNotices evaluation={evaluation} />
          </>
        }
        ListEmptyComponent={null}
        ListFooterComponent={canReview ? <VoidButton evaluationId={id} /> : null}
      />
    </Screen>
  );
}
