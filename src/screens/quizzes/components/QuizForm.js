import { useRef } from 'react';

import { AttemptBadge } from './AttemptBadge';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { IconTile } from '../../../components/IconTile';
import { AnswerProgress } from '../../../components/questions/AnswerProgress';
import { QuestionList } from '../../../components/questions/QuestionList';
import { ReviewCard } from '../../../components/ReviewCard';
import { Screen } from '../../../components/Screen';
import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { quizStrings } from '../../../i18n/quizzes';
import { storeQueryData } from '../../../services/queryClient';
import { getQuizAttemptQuery, submitQuizAttempt } from '../../../services/quizzesApi';
import { countAnswered } from '../../../utils/answers';
import { describeAttempt } from '../attempts';

export function QuizForm({ attempt, answerStore, onChange }) {
  const { id, title, questions } = attempt;
  const { queryClient } = useServices();
  const { requestConfirmation } = useFeedback();
  const isOffline = useIsOffline();
  const questionListRef = useRef(null);
  const submitMutation = useServerMutation({
    sendRequest: submitQuizAttempt,
    resources: [RESOURCES.quizzes],
    successMessage: quizStrings.submitted,
    onSuccess: (result) => storeQueryData(queryClient, getQuizAttemptQuery(id), result),
  });

  async function confirmSubmission() {
    if (!questionListRef.current.validateAnswers()) return;

    const answers = answerStore.getState();
    const skippedCount = questions.length - countAnswered(questions, answers);
    const isConfirmed = await requestConfirmation({
      title: quizStrings.confirmTitle,
      message:
        skippedCount > 0 ? quizStrings.formatSkipped(skippedCount) : quizStrings.confirmMessage,
      confirmLabel: quizStrings.submit,
      cancelLabel: quizStrings.cancelSubmission,
    });
    if (isConfirmed) submitMutation.mutate({ id, answers });
  }

  return (
    <Screen
      title={title}
      headerRight={<AttemptBadge attempt={attempt} />}
      footer={
        <>
          {isOffline && <Footnote>{quizStrings.submissionNeedsConnection}</Footnote>}
          <Button
            label={quizStrings.submit}
            isBusy={submitMutation.isPending}
            onPress={confirmSubmission}
          />
        </>
      }
    >
      <QuestionList
        ref={questionListRef}
        questions={questions}
        answerStore={answerStore}
        onChange={onChange}
        header={
          <ReviewCard
            leading={<IconTile icon="help-circle-outline" tone="info" />}
            title={describeAttempt(attempt)}
            subtitle={quizStrings.instructions}
          >
            <AnswerProgress questions={questions} answerStore={answerStore} />
          </ReviewCard>
        }
      />
    </Screen>
  );
}
