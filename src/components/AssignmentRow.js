import { AppText } from './AppText';
import { CompletionBar } from './CompletionBar';
import { Column, Row } from './Layout';
import { LinkRow } from './LinkRow';
import { assignmentStrings } from '../i18n/assignments';

/** A `LinkRow` for a quiz or learning material, with the progress of the people who have it. */
export function AssignmentRow({
  detail,
  assignedCount,
  completedCount,
  overdueCount,
  icon,
  ...rowProps
}) {
  const isFinished = assignedCount > 0 && completedCount === assignedCount;

  return (
    <LinkRow icon={isFinished ? 'checkmark-done' : icon} {...rowProps}>
      <Column gap="xs">
        <Row wrap>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
          {overdueCount > 0 && (
            <AppText variant="captionStrong" color="danger">
              {assignmentStrings.formatOverdueCount(overdueCount)}
            </AppText>
          )}
        </Row>
        {assignedCount > 0 && (
          <CompletionBar completedCount={completedCount} assignedCount={assignedCount} />
        )}
      </Column>
    </LinkRow>
  );
}
