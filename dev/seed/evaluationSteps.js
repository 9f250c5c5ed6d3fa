// Takes seeded evaluations through their states.

const { runSql } = require('../lib/database');
const { getEndOfDay } = require('../lib/relativeDates');
const { writeEvaluation } = require('../lib/syncedWrites');

const COMMENTS = [
  'Well prepared on rounds and calm with sick patients. Next step: commit to a plan before asking for mine.',
  'Families trust them. Notes could be shorter and lead with the assessment.',
  'Reads around every admission and shares it with the team. Should call for help a little sooner overnight.',
  'Reliable and thorough. Ready to run the team with less prompting.',
];

/** Returns plausible answers around `level`. Each `variant` gives different ones. */
function buildAnswers(questions, { level = 3, variant = 0, comments = COMMENTS } = {}) {
  const answerEntries = questions.map((question, index) => {
    const offset = ((variant + index * index) % 3) - 1;
    const answersByType = {
      scale: Math.min(Math.round(level) + 1 + offset, question.options?.length ?? 5),
      milestone: Math.min(Math.max(level + offset / 2, 1), 5),
      yesno: 'yes',
      choice: (variant + 1) % 2,
      text: comments[variant % comments.length],
    };
    return [question.id, answersByType[question.type]];
  });
  return Object.fromEntries(answerEntries);
}

async function assignEvaluation(coordinator, { template, evaluator, subject, dueInDays }) {
  const dueAt = getEndOfDay(dueInDays);
  const { items } = await coordinator.api.post('/admin/evaluations', {
    templateId: template.id,
    evaluatorIds: [evaluator.id],
    subjectId: subject?.id,
    dueAt,
  });
  return { id: items[0].id, questions: template.questions, evaluator, subject };
}

function saveAnswers({ id, evaluator }, answers, status, otherFields) {
  return writeEvaluation(evaluator, id, { answers, status, ...otherFields });
}

async function submitEvaluation(coordinator, { level, variant, comments, ...assignment }) {
  const evaluation = await assignEvaluation(coordinator, assignment);
  await saveAnswers(
    evaluation,
    buildAnswers(evaluation.questions, { level, variant, comments }),
    'submitted',
  );
  return evaluation;
}

function signEvaluation({ id, subject }) {
  return subject.api.post(`/evaluations/${id}/sign`, { revision: 1 });
}

/** Moves the steps of evaluations that were due in the past to the days before their due dates. */
function backdateEvaluations(server) {
  return runSql(
    server.databaseUrl,
    `UPDATE evaluations
     SET created_at = due_at - interval '14 days',
         submitted_at = CASE WHEN submitted_at IS NOT NULL THEN due_at - interval '54 hours 17 minutes' END,
         signed_at = CASE WHEN signed_at IS NOT NULL THEN due_at - interval '39 hours 48 minutes' END,
         acknowledged_at = CASE WHEN acknowledged_at IS NOT NULL THEN due_at - interval '13 hours 25 minutes' END
     WHERE due_at < now()`,
  );
}

module.exports = {
  assignEvaluation,
  backdateEvaluations,
  buildAnswers,
  saveAnswers,
  signEvaluation,
  submitEvaluation,
};
