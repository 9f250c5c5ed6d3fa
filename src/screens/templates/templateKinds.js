const MAX_QUESTION_COUNT = 200;
const MAX_FOCUSED_QUESTION_COUNT = 5;

/** The look of each kind of template, in display order. */
export const TEMPLATE_KINDS = {
  evaluation: { icon: 'document-text-outline', tone: 'accent' },
  focused: { icon: 'flash-outline', tone: 'warning' },
  self: { icon: 'person-outline', tone: 'violet' },
  cme: { icon: 'school-outline', tone: 'success' },
  quiz: { icon: 'help-circle-outline', tone: 'info' },
};

/** Signature, anonymity and on-demand use apply only to a form about another person. */
export function isAboutOtherPerson(kind) {
  return kind === 'evaluation' || kind === 'focused';
}

export function getMaxQuestionCount(kind) {
  return kind === 'focused' ? MAX_FOCUSED_QUESTION_COUNT : MAX_QUESTION_COUNT;
}

/** The first type is the default. */
export function listQuestionTypes(kind) {
  if (kind === 'quiz') return ['choice', 'text'];
  if (kind === 'cme') return ['scale', 'yesno', 'choice', 'text'];
  return ['scale', 'milestone', 'yesno', 'choice', 'text'];
}
