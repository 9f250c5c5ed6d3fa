const FREQUENCY_LABELS = ['Rarely', 'Sometimes', 'Usually', 'Almost always', 'Always'];
const SUPERVISION_LABELS = [
  'I had to take over',
  'I talked them through it',
  'I prompted now and then',
  'I was nearby, just in case',
  'I was not needed',
];

const buildScale = (text, options = FREQUENCY_LABELS) => ({
  type: 'scale',
  text,
  options,
  required: true,
});
const buildComment = (text) => ({ type: 'text', text, required: false });
const buildYesNo = (text) => ({ type: 'yesno', text, required: true });

function buildTemplates(subcompetenciesByCode) {
  const buildMilestone = (code, text) => ({
    type: 'milestone',
    text,
    required: true,
    subcompetencyId: subcompetenciesByCode[code].id,
  });

  return {
    rotation: {
      name: 'Wards rotation',
      kind: 'evaluation',
      requiresSubjectSignature: true,
      questions: [
        {
          type: 'choice',
          text: 'How long did you work together?',
          options: ['A few days', 'One to two weeks', 'The whole block'],
          required: true,
        },
        buildScale('Presents a clear, prioritised plan on rounds'),
        buildMilestone('PC1', 'History'),
        buildMilestone('PC3', 'Clinical reasoning'),
        buildMilestone('MK1', 'Applied knowledge'),
        buildMilestone('SBP1', 'Safe handovers'),
        buildMilestone('PBLI1', 'Use of evidence'),
        buildMilestone('PROF1', 'Reliability'),
        buildMilestone('ICS1', 'Talking with patients and families'),
        buildYesNo('Did you discuss this feedback in person?'),
        buildComment('What should they keep doing, and what should they work on?'),
      ],
    },
    clinic: {
      name: 'Continuity clinic',
      kind: 'evaluation',
      questions: [
        buildMilestone('PC2', 'Physical exam'),
        buildMilestone('MK2', 'Choosing tests'),
        buildMilestone('SBP2', 'Patient safety'),
        buildMilestone('PBLI2', 'Acting on feedback'),
        buildMilestone('ICS2', 'Working with the team'),
        buildComment('What should they work on next?'),
      ],
    },
    centralLine: {
      name: 'Central line',
      kind: 'focused',
      isOnDemand: true,
      questions: [
        buildScale('How much supervision was needed?', SUPERVISION_LABELS),
        buildYesNo('Was sterile technique maintained?'),
        buildMilestone('PC4', 'Procedural skill'),
        buildComment('One thing to work on next time'),
      ],
    },
    teaching: {
      name: 'Faculty teaching',
      kind: 'evaluation',
      isAnonymous: true,
      questions: [
        buildScale('Makes time to teach'),
        buildScale('Gives specific, useful feedback'),
        buildScale('Lets me make decisions at my level'),
        buildComment('What would make their teaching better?'),
      ],
    },
    teamwork: {
      name: 'Teamwork (multi-source)',
      kind: 'evaluation',
      questions: [
        buildScale('Responds promptly when called'),
        buildScale('Treats every member of the team with respect'),
        buildComment('Anything else we should know?'),
      ],
    },
  };
}

async function seedTemplates({ coordinator, subcompetenciesByCode }) {
  const templates = {};
  for (const [key, template] of Object.entries(buildTemplates(subcompetenciesByCode))) {
    templates[key] = await coordinator.api.post('/admin/templates', template);
  }
  return { templates };
}

module.exports = { seedTemplates };
