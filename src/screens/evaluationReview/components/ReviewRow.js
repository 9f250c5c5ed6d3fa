import { EvaluationRow } from '../../../components/EvaluationRow';
import { evaluationStrings } from '../../../i18n/evaluations';

/** An evaluation under its subject's name, with its author. */
export function ReviewRow({ evaluation, ...rowProps }) {
  const { subjectId, evaluatorId, evaluatorName } = evaluation;
  const isAboutAnotherPerson = Boolean(subjectId) && subjectId !== evaluatorId;

  return (
    <EvaluationRow
      evaluation={evaluation}
      detail={isAboutAnotherPerson && evaluationStrings.formatEvaluator(evaluatorName)}
      {...rowProps}
    />
  );
}
