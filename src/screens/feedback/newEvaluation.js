import { randomUUID } from 'expo-crypto';

import { filterBySearch } from '../../utils/text';

function includesWords(text, words) {
  return filterBySearch([text], words, String).length > 0;
}

function fitsTopic({ name }, topic) {
  return includesWords(name, topic) || includesWords(topic, name);
}

/** Returns the template named `topic`, else the only one whose name fits it, else undefined. */
export function findTemplateForTopic(templates, topic) {
  const namedTemplates = templates.filter(({ name }) => name.toLowerCase() === topic.toLowerCase());
  const fittingTemplates = templates.filter((template) => fitsTopic(template, topic));
  return [namedTemplates, fittingTemplates].find((matches) => matches.length === 1)?.[0];
}

/**
 * Returns an evaluation that the server does not have yet. Each queued write carries its
 * `startFields` until the server has created it.
 */
export function buildNewEvaluation({ template, evaluator, subject, topic, observedOn }) {
  const addedTopic = topic && !fitsTopic(template, topic) ? topic : undefined;

  return {
    id: randomUUID(),
    revision: 0,
    status: 'assigned',
    origin: 'evaluator',
    title: addedTopic ? `${template.name}: ${addedTopic}` : template.name,
    kind: template.kind,
    questions: template.questions,
    answers: {},
    evaluatorId: evaluator.id,
    evaluatorName: evaluator.displayName,
    subjectId: subject.id,
    subjectName: subject.displayName,
    subjectPgyLevel: subject.pgyLevel,
    observedOn,
    startFields: {
      templateId: template.id,
      questionSetId: template.questionSetId,
      subjectId: subject.id,
      topic: addedTopic,
      observedOn,
    },
  };
}
