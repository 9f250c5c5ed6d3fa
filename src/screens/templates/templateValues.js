// Converts between templates, the editor's form values and requests. A question's `id` in the
// editor is only a list key: the server recognizes an unchanged question by its content.
import { randomUUID } from 'expo-crypto';

import { listQuestionTypes } from './templateKinds';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 20;

export function buildBlankOptions() {
  return Array(MIN_OPTION_COUNT).fill('');
}

export function copyQuestion(question) {
  return { ...question, id: randomUUID() };
}

/** Forms repeat a format, so a new question follows the last one that is not free text. */
export function buildNewQuestion(kind, questions) {
  const previous = questions.filter((question) => question.type !== 'text').at(-1);
  const type = previous?.type ?? listQuestionTypes(kind)[0];
  const options = type === 'scale' ? previous?.options : undefined;
  return copyQuestion({ type, text: '', required: true, options });
}

/** Returns `questions` with `question` at `index`, in place of any earlier version of it. */
export function insertQuestion(questions, question, index) {
  const others = questions.filter((other) => other.id !== question.id);
  return [...others.slice(0, index), question, ...others.slice(index)];
}

/** `source` is a stored template, a starter form, or only `{ kind }`. */
export function buildTemplateValues(source) {
  const { name = '', kind, competency, revision, questions = [] } = source;
  const isCompetencyDerived =
    !competency || competency === name || questions.some((question) => question.subcompetencyId);

  return {
    name,
    kind,
    revision,
    competency: isCompetencyDerived ? '' : competency,
    requiresSubjectSignature: Boolean(source.requiresSubjectSignature),
    isOnDemand: Boolean(source.isOnDemand),
    isAnonymous: Boolean(source.isAnonymous),
    questions: questions.map(copyQuestion),
  };
}

export function buildTemplateRequest(values) {
  return {
    ...values,
    competency: values.competency.trim() || undefined,
    requiresSubjectSignature: values.requiresSubjectSignature && !values.isAnonymous,
    isOnDemand: values.isOnDemand && !values.isAnonymous,
    questions: values.questions.map(
      ({ id: _id, subcompetency: _subcompetency, ...request }) => request,
    ),
  };
}
