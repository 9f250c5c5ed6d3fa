import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Column, Row } from './Layout';
import { LinkRow } from './LinkRow';
import { SPACE } from '../constants/designTokens';
import { ROUTE_NAMES } from '../constants/routeNames';
import { useIsCompact } from '../hooks/useIsCompact';
import { commonStrings } from '../i18n/common';
import { evaluationStrings } from '../i18n/evaluations';
import { formatDate, formatDueDate, isPast } from '../utils/dates';
import { isAwaitingSignature, isUnfinished } from '../utils/evaluations';
import { joinDetails } from '../utils/text';

const STATUS_TONES = {
  returned: 'warning',
  submitted: 'info',
  signed: 'success',
  declined: 'warning',
};

function hasStatusBadge({ status, dueAt }) {
  return status !== 'assigned' || isPast(dueAt);
}

export function EvaluationStatusBadge({ evaluation }) {
  const { status, dueAt } = evaluation;
  if (!hasStatusBadge(evaluation)) return null;
  if (isAwaitingSignature(evaluation))
    return <Badge tone="violet" label={evaluationStrings.needsSignature} />;
  if (isUnfinished(evaluation) && status !== 'returned' && isPast(dueAt))
    return <Badge tone="danger" label={commonStrings.overdue} />;
  return <Badge tone={STATUS_TONES[status]} label={evaluationStrings.statuses[status]} />;
}

/** `leadingPerson` ("subject" or "evaluator") heads the row; `detail` is its last line. */
export function EvaluationRow({ evaluation, leadingPerson = 'subject', detail, ...rowProps }) {
  const { id, title, subjectName, evaluatorName, submittedAt, dueAt, flagComment } = evaluation;
  const name = (leadingPerson === 'subject' && subjectName) || evaluatorName;
  const isCompact = useIsCompact();

  const badges = (
    <>
      <EvaluationStatusBadge evaluation={evaluation} />
      {flagComment && <Badge tone="violet" icon="flag" label={evaluationStrings.flagged} />}
    </>
  );

  return (
    <LinkRow
      // First, so that a flag stays visible in selection mode.
      {...rowProps}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(title, submittedAt ? formatDate(submittedAt) : formatDueDate(dueAt))}
      trailing={
        !isCompact &&
        hasStatusBadge(evaluation) && (
          <Column gap="xs" align="flex-end">
            {badges}
          </Column>
        )
      }
      routeName={ROUTE_NAMES.evaluation}
      params={{ id }}
    >
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      )}
      {isCompact && hasStatusBadge(evaluation) && (
        <Row gap="xs" wrap style={{ paddingTop: SPACE.xs }}>
          {badges}
        </Row>
      )}
    </LinkRow>
  );
}
