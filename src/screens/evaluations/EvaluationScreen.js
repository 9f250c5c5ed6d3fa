import { useDeferredValue } from 'react';

import { EvaluationDetail } from './components/EvaluationDetail';
import { EvaluationForm } from './components/EvaluationForm';
import { useEvaluation } from './hooks/useEvaluation';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { useSession } from '../../hooks/useSession';
import { evaluationStrings } from '../../i18n/evaluations';
import { isUnfinished } from '../../utils/evaluations';

/** Shows the form while the evaluation is the user's to complete, and its detail otherwise. */
export function EvaluationScreen({ route }) {
  const { user } = useSession();
  const { query, evaluation: latestEvaluation } = useEvaluation(route.params);
  // Each autosave changes the evaluation, and rendering that must not delay the next keystroke.
  const evaluation = useDeferredValue(latestEvaluation);

  if (!evaluation) {
    return <QueryFallbackScreen title={evaluationStrings.evaluation} query={query} />;
  }

  const isEditable =
    evaluation.evaluatorId === user.id && (isUnfinished(evaluation) || evaluation.syncFailure);
  return isEditable ? (
    <EvaluationForm key={evaluation.id} evaluation={evaluation} />
  ) : (
    <EvaluationDetail evaluation={evaluation} query={query} />
  );
}
