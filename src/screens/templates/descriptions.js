import { questionStrings } from '../../i18n/questions';
import { taskStrings } from '../../i18n/tasks';
import { SCALE_PRESETS, questionEditorStrings, templateStrings } from '../../i18n/templates';
import { joinDetails } from '../../utils/text';

export function describeTemplate({
  kind,
  questions,
  requiresSubjectSignature,
  isOnDemand,
  isAnonymous,
}) {
  return joinDetails(
    kind === 'self' && templateStrings.everySubcompetency,
    questions.length > 0 && taskStrings.formatQuestionCount(questions.length),
    requiresSubjectSignature && templateStrings.requiresSubjectSignature,
    isOnDemand && templateStrings.isOnDemand,
    isAnonymous && templateStrings.isAnonymous,
  );
}

function describeAnswers({ type, options, correctOption, subcompetency }, kind) {
  switch (type) {
    case 'scale':
      return options
        ? questionEditorStrings.formatScaleRange(options[0], options.at(-1))
        : SCALE_PRESETS.numbers.name;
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
