import { EvaluationDetail } from './components/EvaluationDetail';
import { EvaluationForm } from './components/EvaluationForm';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { RESOURCES } from '../../constants/resources';
import { useSession } from '../../hooks/useSession';
import { useSyncedRecord } from '../../hooks/useSyncedRecords';
import { evaluationStrings } from '../../i18n/evaluations';
import { isUnfinished } from '../../utils/evaluations';

/** Shows the form while the evaluation is the user's to complete, and its detail otherwise. */
export function EvaluationScreen({ route }) {
  const { user } = useSession();
  const { query, record: evaluation } = useSyncedRecord(RESOURCES.evaluations, route.params.id, {
    refetchOnMount: 'always',
  });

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
