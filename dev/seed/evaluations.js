const {
  assignEvaluation,
  backdateEvaluations,
  buildAnswers,
  saveAnswers,
  signEvaluation,
  submitEvaluation,
} = require('./evaluationSteps');

// When each past block's evaluation was due, and how far below today's level the trainee was.
const PAST_BLOCKS = [
  { dueInDays: -260, levelOffset: -1, minPgyLevel: 2 },
  { dueInDays: -120, levelOffset: -0.5, minPgyLevel: 1 },
  { dueInDays: -65, levelOffset: 0, minPgyLevel: 1 },
  { dueInDays: -32, levelOffset: 0, minPgyLevel: 1 },
];

async function seedPastBlocks({ coordinator, templates, faculty }, subject, traineeIndex) {
  const blocks = PAST_BLOCKS.filter((block) => subject.pgyLevel >= block.minPgyLevel);

  for (const [blockIndex, { dueInDays, levelOffset }] of blocks.entries()) {
    const variant = traineeIndex + blockIndex;
    const evaluator = faculty[variant % faculty.length];
    const level = subject.pgyLevel + 1 + levelOffset;

    const evaluation = await submitEvaluation(coordinator, {
      template: templates.rotation,
      evaluator,
      subject,
      dueInDays,
      level,
      variant,
    });
    await signEvaluation(evaluation);
    await coordinator.api.post(`/admin/evaluations/${evaluation.id}/acknowledge`);
  }
}

async function seedLatestBlock({ coordinator, templates, trainees, faculty }) {
  const evaluations = await Promise.all(
    trainees.slice(0, 11).map((subject, index) =>
      submitEvaluation(coordinator, {
        template: templates.rotation,
        evaluator: faculty[index % faculty.length],
        subject,
        dueInDays: -1 - (index % 4),
        level: subject.pgyLevel + 1,
        variant: index,
      }),
    ),
  );

  await Promise.all(evaluations.slice(1, 8).map(signEvaluation));
  await coordinator.api.post(`/admin/evaluations/${evaluations[5].id}/flag`, {
    comment: 'Second comment about escalation overnight. Raise at the next advisor meeting.',
  });
  await coordinator.api.post(`/admin/evaluations/${evaluations[8].id}/return`, {
    comment: 'Could you add an example for the clinical reasoning rating?',
  });
}

async function seedOpenAssignments({ coordinator, templates, accounts }) {
  const { arivera, lwen, sokafor, jmunoz, ohaddad, mchen, pnair, koneill, tberg } = accounts;
  const assignTemplate = (template, evaluator, subject, dueInDays) =>
    assignEvaluation(coordinator, { template, evaluator, subject, dueInDays });

  await assignTemplate(templates.teaching, arivera, mchen, -3);
  await assignTemplate(templates.teamwork, arivera, lwen, 4);
  await assignTemplate(templates.rotation, ohaddad, sokafor, 12);
  await assignTemplate(templates.rotation, mchen, jmunoz, 5);
  await assignTemplate(templates.rotation, pnair, lwen, -2);
  await assignTemplate(templates.teamwork, koneill, arivera, 3);
  await assignTemplate(templates.teamwork, koneill, lwen, 10);
  await assignTemplate(templates.teamwork, tberg, sokafor, 6);

  const draft = await assignTemplate(templates.centralLine, ohaddad, arivera, 2);
  await saveAnswers(
    draft,
    buildAnswers([draft.questions[0], draft.questions[2]], { variant: 1 }),
    'draft',
  );
}

async function seedEvaluations(context) {
  await Promise.all(
    context.trainees.map((trainee, index) => seedPastBlocks(context, trainee, index)),
  );
  await seedLatestBlock(context);
  await seedOpenAssignments(context);
  await backdateEvaluations(context.server);
}

module.exports = { seedEvaluations };
