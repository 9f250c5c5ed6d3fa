import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { CompletionBar } from './CompletionBar';
import { Column, Row } from './Layout';
import { LinkRow } from './LinkRow';
import { SPACE } from '../constants/designTokens';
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
        <Row wrap gap="none" style={styles.details}>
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

const styles = StyleSheet.create({
  details: { columnGap: SPACE.sm },
});
