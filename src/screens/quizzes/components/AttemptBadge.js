import { Badge } from '../../../components/Badge';
import { commonStrings } from '../../../i18n/common';
import { quizStrings } from '../../../i18n/quizzes';
import { isPast } from '../../../utils/dates';

/** The score of a submitted attempt, or the mark of an overdue one. */
export function AttemptBadge({ attempt: { submittedAt, score, dueAt } }) {
  if (submittedAt) return <Badge tone="info" label={quizStrings.formatScore(score)} />;
  return isPast(dueAt) && <Badge tone="danger" label={commonStrings.overdue} />;
}
