// Describes the aggregated answers to one question, for the screen and the PDF alike.
import { feedbackStrings } from '../../i18n/feedback';
import { questionStrings } from '../../i18n/questions';
import { getMaxRating } from '../../utils/answers';
import { joinDetails } from '../../utils/text';

export function hasAnswers({ answerCounts, comments }) {
  return answerCounts.length > 0 || comments.length > 0;
}

/** "4.3 of 5", or an empty string for a question without a mean. */
export function formatMean(question) {
  return question.mean === null
    ? ''
    : feedbackStrings.formatMean(question.mean, getMaxRating(question));
}

function formatAnswer({ type, options }, answer) {
  if (type === 'scale') return options?.[answer - 1] ?? feedbackStrings.formatRating(answer);
  if (type === 'milestone')
    return questionStrings.namedLevels[answer] ?? questionStrings.formatLevel(answer);
  return type === 'yesno' ? questionStrings.yesNo[answer] : options[answer];
}

/** "Usually (1) · Always (2)" */
export function formatAnswerCounts(question) {
  return joinDetails(
    ...question.answerCounts.map(({ answer, count }) =>
      feedbackStrings.formatAnswerCount(formatAnswer(question, answer), count),
    ),
  );
}
