// Converts between a question and the values of its edit form. The form holds scale labels and
// choice options side by side, so that trying another answer type loses nothing.
import { buildBlankOptions } from './templateValues';

/** `useFieldArray` needs objects as items. */
export function buildOptionItems(labels) {
  return labels.map((label) => ({ label }));
}

export function buildQuestionValues(question, index) {
  const { type, text, required, options, correctOption = null, subcompetencyId = null } = question;
  const optionsByType = { [type]: options };

  return {
    type,
    text,
    required,
    correctOption,
    subcompetencyId,
    scaleLabels: buildOptionItems(optionsByType.scale ?? []),
    choices: buildOptionItems(optionsByType.choice ?? buildBlankOptions()),
    position: String(index + 1),
  };
}

/** Returns the edited version of `question`. `subcompetencies` are read only if its link changed. */
export function buildQuestion(question, values, subcompetencies) {
  const { type, text, required, scaleLabels, choices, correctOption, subcompetencyId } = values;
  const listLabels = (items) => (items.length > 0 ? items.map((item) => item.label) : undefined);

  const propertiesByType = {
    scale: { options: listLabels(scaleLabels) },
    choice: { options: listLabels(choices), correctOption },
    milestone: {
      subcompetencyId,
      subcompetency:
        subcompetencyId === question.subcompetencyId
          ? question.subcompetency
          : subcompetencies?.find((subcompetency) => subcompetency.id === subcompetencyId),
    },
  };
  return { id: question.id, type, text, required, ...propertiesByType[type] };
}

/** Returns the index for a typed `position`, or undefined unless it is 1 to `questionCount`. */
export function parsePosition(position, questionCount) {
  const number = Number(position);
  return Number.isInteger(number) && number >= 1 && number <= questionCount
    ? number - 1
    : undefined;
}
