import { quizStrings } from '../../i18n/quizzes';
import { taskStrings } from '../../i18n/tasks';
import { formatDate, formatDueDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** For the questions of a submitted attempt. */
export function isScored(question) {
  return question.correctOption !== undefined;
}

export function describeAttempt({ submittedAt, questionCount, dueAt }) {
  return submittedAt
    ? quizStrings.formatSubmittedAt(formatDate(submittedAt))
    : joinDetails(taskStrings.formatQuestionCount(questionCount), formatDueDate(dueAt));
}
