import { AppText } from '../../../components/AppText';
import { Inset } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { useSession } from '../../../hooks/useSession';
import { evaluationStrings } from '../../../i18n/evaluations';
import { formatDateTime, formatWeekdayDate } from '../../../utils/dates';
import { isAwaitingSignature, isUnfinished } from '../../../utils/evaluations';

function describeOrigin({ origin, evaluatorName }) {
  if (origin === 'evaluator') return evaluationStrings.formatStartedBy(evaluatorName);
  if (origin === 'request') return evaluationStrings.formatRequestedFrom(evaluatorName);
  return evaluationStrings.formatAssignedTo(evaluatorName);
}

/** The signatures and steps that the evaluation has been through. */
export function EvaluationTimeline({ evaluation }) {
  const {
    evaluatorName,
    subjectName,
    dueAt,
    submittedAt,
    signedAt,
    acknowledgedAt,
    acknowledgedByName,
  } = evaluation;
  const isSubject = useSession().user.id === evaluation.subjectId;

  return (
    <Inset gap="sm">
      {submittedAt ? (
        <Step
          title={evaluationStrings.formatSubmittedBy(evaluatorName)}
          completedAt={submittedAt}
        />
      ) : (
        <Step
          title={describeOrigin(evaluation)}
          caption={
            isUnfinished(evaluation) && evaluationStrings.formatDueOn(formatWeekdayDate(dueAt))
          }
        />
      )}
      {submittedAt && isAwaitingSignature(evaluation) && (
        <Step
          title={
            isSubject
              ? evaluationStrings.awaitingOwnSignature
              : evaluationStrings.formatAwaitingSignature(subjectName)
          }
        />
      )}
      {signedAt && (
        <Step title={evaluationStrings.formatSignedBy(subjectName)} completedAt={signedAt} />
      )}
      {acknowledgedAt && (
        <Step
          title={evaluationStrings.formatAcknowledgedBy(acknowledgedByName)}
          completedAt={acknowledgedAt}
        />
      )}
    </Inset>
  );
}

function Step({ title, completedAt, caption = completedAt && formatDateTime(completedAt) }) {
  return (
    <Row align="flex-start">
      {completedAt ? (
        <Icon name="checkmark-circle" size={18} color="success" />
      ) : (
        <Icon name="time-outline" size={18} />
      )}
      <Column gap="none" fill>
        <AppText variant="captionStrong">{title}</AppText>
        {caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
