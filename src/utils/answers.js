import { MAX_TEXT_LENGTH } from '../constants/limits';

const DEFAULT_SCALE_POINT_COUNT = 5;
export const MAX_MILESTONE_LEVEL = 5;

/** For a scale or milestone question. */
export function getMaxRating({ type, options }) {
  if (type === 'milestone') return MAX_MILESTONE_LEVEL;
  return options?.length ?? DEFAULT_SCALE_POINT_COUNT;
}

/** `0` and "no" are answers; blank text is not. */
export function isAnswered(answer) {
  return typeof answer === 'number' || Boolean(answer?.trim());
}

export function countAnswered(questions, answers) {
  return questions.filter((question) => isAnswered(answers[question.id])).length;
}

export function isAnswerTooLong(answer) {
  return typeof answer === 'string' && [...answer].length > MAX_TEXT_LENGTH;
}

/** Returns the first question whose answer is required and missing, or too long to be stored. */
export function findFirstInvalidQuestion(questions, answers) {
  return questions.find(
    ({ id, required }) => (required && !isAnswered(answers[id])) || isAnswerTooLong(answers[id]),
  );
}
