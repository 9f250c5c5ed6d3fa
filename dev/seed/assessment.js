const {
  backdateEvaluations,
  buildAnswers,
  saveAnswers,
  submitEvaluation,
} = require('./evaluationSteps');
const { seedQuizzes } = require('./quizzes');
const { getEndOfDay } = require('../lib/relativeDates');

// When each past round of reviews was due, and how far below today's level the trainee was.
const PAST_ROUNDS = [
  { dueInDays: -260, levelOffset: -1.5, minPgyLevel: 2 },
  { dueInDays: -32, levelOffset: -0.5, minPgyLevel: 1 },
  { dueInDays: -1, levelOffset: 0, minPgyLevel: 2 },
];
const FACULTY_LEVEL_OFFSET = 0.5;
const DRAFT_ANSWER_COUNT = 9;
const GOALS = [
  'Lead two family meetings, and get signed off on paracentesis.',
  'Commit to a plan before rounds instead of waiting to be asked.',
  'Write shorter notes and leave on time after night shifts.',
];

function getLevel(trainee, round) {
  return trainee.pgyLevel + 1 + round.levelOffset;
}

async function submitSelfAssessments({ coordinator }, template, participants, round) {
  const { items } = await coordinator.api.post('/admin/evaluations', {
    templateId: template.id,
    evaluatorIds: participants.map((trainee) => trainee.id),
    dueAt: getEndOfDay(round.dueInDays),
  });
  const { questions } = await coordinator.api.get(`/evaluations/${items[0].id}`);

  await Promise.all(
    participants.map((evaluator, index) => {
      const { id } = items.find((item) => item.evaluatorId === evaluator.id);
      const level = getLevel(evaluator, round);
      const answers = buildAnswers(questions, { level, variant: index + 1, comments: GOALS });
      return saveAnswers({ id, evaluator }, answers, 'submitted');
    }),
  );
  return items;
}

function submitClinicEvaluations({ coordinator, templates, faculty }, participants, round) {
  return Promise.all(
    participants.map((subject, index) =>
      submitEvaluation(coordinator, {
        template: templates.clinic,
        evaluator: faculty.at(-1 - (index % faculty.length)),
        subject,
        dueInDays: round.dueInDays,
        level: getLevel(subject, round) + FACULTY_LEVEL_OFFSET,
        variant: index,
      }),
    ),
  );
}

async function seedRound(context, selfTemplate, round) {
  const participants = context.trainees.filter((trainee) => trainee.pgyLevel >= round.minPgyLevel);
  const evaluations = [
    ...(await submitSelfAssessments(context, selfTemplate, participants, round)),
    ...(await submitClinicEvaluations(context, participants, round)),
  ];
  await context.coordinator.api.post('/admin/evaluations/acknowledge', {
    ids: evaluations.map((evaluation) => evaluation.id),
  });
}

async function seedUnfinishedSelfAssessment(trainee) {
  const { id } = await trainee.api.post('/self-assessments');
  const { questions } = await trainee.api.get(`/evaluations/${id}`);
  await saveAnswers(
    { id, evaluator: trainee },
    buildAnswers(questions.slice(0, DRAFT_ANSWER_COUNT)),
    'draft',
  );
}

async function seedArchivedTemplate(coordinator) {
  const { id } = await coordinator.api.post('/admin/templates', {
    name: 'Night float (old version)',
    kind: 'evaluation',
    questions: [
      { type: 'scale', text: 'Overall performance overnight', required: true },
      { type: 'text', text: 'Comments' },
    ],
  });
  return coordinator.api.post(`/admin/templates/${id}/archive`);
}

async function seedAssessment(context) {
  const { server, coordinator, accounts } = context;
  const selfTemplate = await coordinator.api.post('/admin/templates', {
    name: 'Self-review',
    kind: 'self',
    questions: [{ type: 'text', text: 'What are your goals for the next six months?' }],
  });

  await Promise.all(PAST_ROUNDS.map((round) => seedRound(context, selfTemplate, round)));
  await backdateEvaluations(server);
  await seedUnfinishedSelfAssessment(accounts.arivera);

  return {
    quizzes: await seedQuizzes(context),
    archivedTemplate: await seedArchivedTemplate(coordinator),
  };
}

module.exports = { seedAssessment };
