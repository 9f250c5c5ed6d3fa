import { ProgressBar } from './ProgressBar';
import { assignmentStrings } from '../i18n/assignments';

/** How many of the people with an assignment have finished it. */
export function CompletionBar({ completedCount, assignedCount }) {
  return (
    <ProgressBar
      value={completedCount}
      max={assignedCount}
      label={assignmentStrings.finished}
      caption={assignmentStrings.formatProgress(completedCount, assignedCount)}
      color={completedCount === assignedCount ? 'success' : 'brand'}
    />
  );
}
