import { formatDate, formatDueDate, isPast } from './dates';
import { joinDetails } from './text';
import { LOG_TYPES } from '../constants/logTypes';
import { taskStrings } from '../i18n/tasks';
import { verificationStrings } from '../i18n/verification';

function isVerificationTask(task) {
  return task.type in LOG_TYPES && !task.isWaiting;
}

export function isTaskOverdue(task) {
  return !task.completedAt && !task.isWaiting && isPast(task.dueAt);
}

export function formatTaskTitle(task) {
  if (task.completedAt) return task.title;
  if (task.type === 'signature') return taskStrings.formatSignatureTitle(task.title);
  return isVerificationTask(task) ? taskStrings.formatVerificationTitle(task.title) : task.title;
}

function formatTaskDescription({ type, personName, questionCount }) {
  if (personName) return personName;
  return questionCount ? taskStrings.formatQuestionCount(questionCount) : taskStrings.filters[type];
}

export function formatTaskSubtitle(task) {
  if (task.isWaiting) return verificationStrings.formatAwaiting(task.personName);

  const date = task.completedAt ? formatDate(task.completedAt) : formatDueDate(task.dueAt);
  return joinDetails(formatTaskDescription(task), date);
}
