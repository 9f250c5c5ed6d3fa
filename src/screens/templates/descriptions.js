import { questionStrings } from '../../i18n/questions';
import { taskStrings } from '../../i18n/tasks';
import { questionEditorStrings, templateStrings } from '../../i18n/templates';
import { DEFAULT_SCALE_POINT_COUNT } from '../../utils/answers';
import { joinDetails } from '../../utils/text';

export function describeTemplate({ questions, requiresSubjectSignature, isOnDemand, isAnonymous }) {
  return joinDetails(
    taskStrings.formatQuestionCount(questions.length),
    requiresSubjectSignature && templateStrings.requiresSubjectSignature,
    isOnDemand && templateStrings.isOnDemand,
    isAnonymous && templateStrings.isAnonymous,
  );
}

function describeAnswers({ type, options, correctOption, subcompetency }, kind) {
  switch (type) {
    case 'scale':
      return questionEditorStrings.formatScaleRange(
        options?.[0] ?? 1,
        options?.at(-1) ?? DEFAULT_SCALE_POINT_COUNT,
      );
    case 'choice':
      return options[correctOption]
        ? questionEditorStrings.formatAnswer(options[correctOption])
        : questionEditorStrings.formatOptionCount(options.length);
    case 'milestone':
      return subcompetency?.code ?? questionEditorStrings.notLinked;
    default:
      return kind === 'quiz' && questionEditorStrings.notScored;
  }
}

export function describeQuestion(question, kind) {
  return joinDetails(
    questionEditorStrings.types[question.type],
    describeAnswers(question, kind),
    !question.required && questionStrings.optional,
  );
}
