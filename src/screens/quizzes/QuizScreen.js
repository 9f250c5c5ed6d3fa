import { useQuery } from '@tanstack/react-query';

import { QuizForm } from './components/QuizForm';
import { QuizReview } from './components/QuizReview';
import { useQuizDraft } from './hooks/useQuizDraft';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { quizStrings } from '../../i18n/quizzes';
import { getQuizAttemptQuery } from '../../services/quizzesApi';

export function QuizScreen({ route }) {
  // A notification can change the id of the open screen.
  return <Quiz key={route.params.id} attemptId={route.params.id} />;
}

function Quiz({ attemptId }) {
  const query = useQuery(getQuizAttemptQuery(attemptId));
  const attempt = query.data;
  const isSubmitted = Boolean(attempt?.submittedAt);
  const { answerStore, saveDraft } = useQuizDraft(attemptId, isSubmitted);

  if (isSubmitted) return <QuizReview attempt={attempt} query={query} />;
  if (!attempt || !answerStore)
    return <QueryFallbackScreen title={quizStrings.quiz} query={query} />;
  return <QuizForm attempt={attempt} answerStore={answerStore} onChange={saveDraft} />;
}
