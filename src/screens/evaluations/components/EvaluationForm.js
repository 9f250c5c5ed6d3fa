import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { DeclineButton } from './DeclineButton';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ReturnedNotice } from './ReturnedNotice';
import { SubjectCard } from './SubjectCard';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { AnswerProgress } from '../../../components/questions/AnswerProgress';
import { QuestionList } from '../../../components/questions/QuestionList';
import { Screen } from '../../../components/Screen';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { MIN_TARGET_SIZE, SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { evaluationStrings } from '../../../i18n/evaluations';
import { describeSubject, describeVisibility } from '../descriptions';
import { useEvaluationDraft } from '../hooks/useEvaluationDraft';

export const EvaluationForm = memo(function EvaluationForm({ evaluation }) {
  const { id, title, kind, origin, status, questions, reviewComment, syncFailure } = evaluation;
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const { showSuccess, showError } = useFeedback();
  const { answerStore, autosaveDraft, saveAnswers, declineEvaluation, deleteDraft, resetDraft } =
    useEvaluationDraft(evaluation);
  const questionListRef = useRef(null);
  const kindLabel = evaluationStrings.kinds[kind];
  const isSelfStarted = origin === 'evaluator' && !reviewComment;

  async function saveDraft() {
    await saveAnswers('draft');
    showSuccess(evaluationStrings.draftSaved);
    navigation.goBack();
  }

  async function submitAnswers() {
    if (!questionListRef.current.validateAnswers()) return;

    await saveAnswers('submitted');
    showSuccess(isOffline ? evaluationStrings.submittedOffline : evaluationStrings.submitted);
    navigation.popTo(ROUTE_NAMES.tasks);
  }

  return (
    <Screen
      title={title}
      eyebrow={describeSubject(evaluation, evaluation.evaluatorId)}
      headerRight={
        status === 'draft' &&
        !syncFailure && (
          <Badge
            icon="checkmark"
            label={isCompact ? evaluationStrings.draftSavedShort : evaluationStrings.draftSaved}
          />
        )
      }
      footer={
        <Row gap="md" wrap>
          <Button
            variant="outlined"
            label={evaluationStrings.saveDraft}
            onPress={() => saveDraft().catch(showError)}
          />
          <Button
            fill
            label={evaluationStrings.submit}
            onPress={() => submitAnswers().catch(showError)}
          />
        </Row>
      }
    >
      <QuestionList
        ref={questionListRef}
        questions={questions}
        answerStore={answerStore}
        onChange={autosaveDraft}
        header={
          <>
            {syncFailure && (
              <SyncFailureNotice recordId={id} failure={syncFailure} onDiscarded={resetDraft} />
            )}
            {reviewComment && <ReturnedNotice comment={reviewComment} />}
            <SubjectCard
              evaluation={evaluation}
              subtitle={describeVisibility(evaluation)}
              badge={kindLabel && <Badge tone="info" label={kindLabel} />}
            >
              <Row gap="lg" style={styles.progressRow}>
                <Column fill>
                  <AnswerProgress questions={questions} answerStore={answerStore} />
                </Column>
                {isSelfStarted && status === 'draft' && (
                  <DeleteDraftButton onDelete={deleteDraft} />
                )}
                {!isSelfStarted && (
                  <DeclineButton evaluation={evaluation} onDecline={declineEvaluation} />
                )}
              </Row>
            </SubjectCard>
          </>
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  // Reserves the button's height, so that its appearance does not move the questions.
  progressRow: { minHeight: MIN_TARGET_SIZE, marginVertical: -SPACE.sm },
});
