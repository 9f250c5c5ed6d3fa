import { quizStrings } from '../../i18n/quizzes';
import { taskStrings } from '../../i18n/tasks';
import { formatDateTime, formatDueDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** For the questions of a submitted attempt. */
export function isScored(question) {
  return question.correctOption !== undefined;
}

export function describeAttempt({ submittedAt, questionCount, dueAt }) {
  return submittedAt
    ? quizStrings.formatSubmittedAt(formatDateTime(submittedAt))
    : joinDetails(taskStrings.formatQuestionCount(questionCount), formatDueDate(dueAt));
}
