const { randomUUID } = require('node:crypto');

const {
  backdateEvaluations,
  buildAnswers,
  saveAnswers,
  submitEvaluation,
} = require('./evaluationSteps');
const { getDate } = require('../lib/relativeDates');

const READINESS_LABELS = ['Not yet', 'With help', 'With prompts', 'On their own', 'Could teach it'];

const RATINGS_BY_TEMPLATE_NAME = {
  'Bedside procedure': ['Preparation and consent', 'Technique', 'Care after the procedure'],
  'Family meeting': ['Explains in plain words', 'Responds to emotion', 'Agrees on next steps'],
  Handover: ['Leads with the sickest patients', 'Gives if–then plans', 'Checks understanding'],
};

const TEACHING_COMMENTS = [
  'The ten-minute chalk talks after rounds are the best part of the block.',
  'Let us finish the plan before stepping in. The feedback afterwards is always useful.',
  'More bedside examination teaching, please.',
  'Always reachable overnight, and never makes you feel bad for calling.',
  'Rounds often run past noon conference.',
  'Feedback at the halfway point would give us time to act on it.',
];
const PEER_COMMENTS = [
  'Stays late to help when the list is long.',
  'Sign-outs are clear and complete.',
  'Could hand off more instead of doing everything alone.',
];

function createOnDemandTemplates({ coordinator }) {
  return Promise.all(
    Object.entries(RATINGS_BY_TEMPLATE_NAME).map(([name, texts]) =>
      coordinator.api.post('/admin/templates', {
        name,
        kind: 'focused',
        isOnDemand: true,
        questions: [
          ...texts.map((text) => ({
            type: 'scale',
            text,
            options: READINESS_LABELS,
            required: true,
          })),
          { type: 'text', text: 'One thing to try next time' },
        ],
      }),
    ),
  );
}

async function seedRequests({ accounts }, [procedure, familyMeeting, handover]) {
  const { arivera, nkapoor, ohaddad, pnair, wfoster, mchen } = accounts;

  async function requestFeedback(trainee, evaluator, template, daysAgo) {
    const { id } = await trainee.api.post('/feedback-requests', {
      id: randomUUID(),
      templateId: template.id,
      evaluatorId: evaluator.id,
      observedOn: getDate(-daysAgo),
    });
    return { id, evaluator };
  }

  await saveAnswers(await requestFeedback(arivera, wfoster, procedure, 6), {}, 'declined', {
    declineReason: 'I was called away before you started. Dr. Nair saw all of it.',
  });
  const comments = ['Leave a longer silence after the bad news. The rest was very well judged.'];
  await saveAnswers(
    await requestFeedback(arivera, pnair, familyMeeting, 3),
    buildAnswers(familyMeeting.questions, { comments }),
    'submitted',
  );
  await requestFeedback(arivera, mchen, handover, 1);
  await requestFeedback(nkapoor, ohaddad, handover, 0);
}

async function seedAnonymousEvaluations({ coordinator, accounts, templates, trainees }) {
  const peerTemplate = await coordinator.api.post('/admin/templates', {
    name: 'Peer feedback',
    kind: 'evaluation',
    isAnonymous: true,
    questions: [
      { type: 'scale', text: 'Shares the workload fairly', required: true },
      { type: 'yesno', text: 'Would you choose to be on their team again?', required: true },
      { type: 'text', text: 'What are they like to work with?' },
    ],
  });

  function submitAbout(subject, template, evaluators, comments) {
    return evaluators.map((evaluator, variant) =>
      submitEvaluation(coordinator, {
        template,
        evaluator,
        subject,
        dueInDays: -20 - variant,
        level: variant === 0 ? 4 : 3,
        variant,
        comments,
      }),
    );
  }

  const evaluations = await Promise.all([
    ...submitAbout(accounts.ohaddad, templates.teaching, trainees.slice(0, 6), TEACHING_COMMENTS),
    ...submitAbout(accounts.mchen, templates.teaching, trainees.slice(6, 9), TEACHING_COMMENTS),
    ...submitAbout(accounts.arivera, peerTemplate, trainees.slice(1, 4), PEER_COMMENTS),
  ]);
  await coordinator.api.post('/admin/evaluations/acknowledge', {
    ids: evaluations.map((evaluation) => evaluation.id),
  });
}

async function seedFeedback(context) {
  await seedAnonymousEvaluations(context);
  await backdateEvaluations(context.server);
  await seedRequests(context, await createOnDemandTemplates(context));
}

module.exports = { seedFeedback };
