import { formatDate, formatDueDate, isPast } from './dates';
import { joinDetails } from './text';
import { LOG_TYPES } from '../constants/logTypes';
import { taskStrings } from '../i18n/tasks';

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

export function formatTaskSubtitle({ personName, questionCount, dueAt, completedAt, isWaiting }) {
  const description =
    personName ?? (questionCount && taskStrings.formatQuestionCount(questionCount));
  const date = completedAt ? formatDate(completedAt) : formatDueDate(dueAt);
  return joinDetails(description, !isWaiting && date);
}
