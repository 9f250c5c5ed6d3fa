import { evaluationStrings } from '../../i18n/evaluations';
import { formatApiDate, formatDate } from '../../utils/dates';
import { formatShortName } from '../../utils/people';

/** "About Ana", or null for an evaluation about nobody or about the reader, `userId`. */
export function describeSubject({ subjectId, subjectName }, userId) {
  if (!subjectId || subjectId === userId) return null;
  return evaluationStrings.formatSubjectHeading(formatShortName(subjectName));
}

/** Null if `observedOn`, which defaults to the due date, is later than the submission or today. */
export function describeObservation({ observedOn, submittedAt }) {
  const isObserved = observedOn <= formatApiDate(submittedAt ?? undefined);
  return isObserved ? evaluationStrings.formatObservedOn(formatDate(observedOn)) : null;
}

export function describeVisibility({ subjectId, subjectName, evaluatorId, isAnonymous }) {
  if (subjectId === evaluatorId) return evaluationStrings.administratorsSeeAnswers;
  if (!subjectId) return evaluationStrings.administratorsSeeName;

  const name = formatShortName(subjectName);
  return isAnonymous
    ? evaluationStrings.formatAnonymousVisibility(name)
    : evaluationStrings.formatNamedVisibility(name);
}
