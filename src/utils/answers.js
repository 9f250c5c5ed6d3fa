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

export function findFirstMissingQuestion(questions, answers) {
  return questions.find((question) => question.required && !isAnswered(answers[question.id]));
}
