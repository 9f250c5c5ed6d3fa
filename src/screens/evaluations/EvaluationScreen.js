import { EvaluationDetail } from './components/EvaluationDetail';
import { EvaluationForm } from './components/EvaluationForm';
import { useEvaluation } from './hooks/useEvaluation';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useSession } from '../../hooks/useSession';
import { evaluationStrings } from '../../i18n/evaluations';
import { isUnfinished } from '../../utils/evaluations';

/** Shows the form while the evaluation is the user's to complete, and its detail otherwise. */
export function EvaluationScreen({ route }) {
  const { user } = useSession();
  const { query, evaluation } = useEvaluation(route.params);

  if (!evaluation) {
    return (
      <Screen title={evaluationStrings.evaluation}>
        <ScrollBody>
          <QueryPlaceholder query={query} skeleton={<Skeleton shape="cards" />} />
        </ScrollBody>
      </Screen>
    );
  }

  const isEditable =
    evaluation.evaluatorId === user.id && (isUnfinished(evaluation) || evaluation.syncFailure);
  return isEditable ? (
    <EvaluationForm key={evaluation.id} evaluation={evaluation} />
  ) : (
    <EvaluationDetail evaluation={evaluation} query={query} />
  );
}
