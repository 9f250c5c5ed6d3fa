const { runSql } = require('../lib/database');
const { getEndOfDay } = require('../lib/relativeDates');

// Each question is its text, its options, and the index of the correct one.
const QUESTIONS_BY_QUIZ = {
  'Acid–base quiz': [
    [
      'pH 7.28, PaCO₂ 26 mmHg, bicarbonate 12 mmol/L. What is the primary disorder?',
      [
        'Respiratory acidosis',
        'Metabolic acidosis',
        'Metabolic alkalosis',
        'Respiratory alkalosis',
      ],
      1,
    ],
    [
      'Sodium 140, chloride 100, bicarbonate 14. What is the anion gap?',
      ['14', '20', '26', '40'],
      2,
    ],
    [
      'Which of these usually causes acidosis with a normal anion gap?',
      ['Diarrhea', 'Ketoacidosis', 'Methanol', 'Lactic acidosis'],
      0,
    ],
    [
      'What do you expect after three days of vomiting?',
      ['Metabolic acidosis', 'Respiratory alkalosis', 'Metabolic alkalosis'],
      2,
    ],
    [
      'What does Winter’s formula estimate?',
      ['The expected PaCO₂', 'The osmolar gap', 'The free water deficit'],
      0,
    ],
  ],
  'ECG quiz': [
    [
      'ST elevation in II, III and aVF points to which wall?',
      ['Anterior', 'Lateral', 'Inferior', 'Septal'],
      2,
    ],
    [
      'The PR interval lengthens until a beat is dropped. What is the rhythm?',
      ['First-degree block', 'Mobitz I', 'Mobitz II', 'Complete heart block'],
      1,
    ],
    [
      'Which change is an early sign of high potassium?',
      ['Peaked T waves', 'U waves', 'Delta waves'],
      0,
    ],
    [
      'Which rhythm is irregularly irregular, with no P waves?',
      ['Sinus arrhythmia', 'Atrial flutter', 'Atrial fibrillation'],
      2,
    ],
  ],
  'Infection prevention': [
    [
      'Which precautions does suspected pulmonary tuberculosis need?',
      ['Contact', 'Droplet', 'Airborne'],
      2,
    ],
    [
      'Which central line site has the lowest infection risk?',
      ['Femoral', 'Subclavian', 'Internal jugular'],
      1,
    ],
    ['Alcohol hand rub kills C. difficile spores.', ['True', 'False'], 1],
    [
      'How often should the need for a urinary catheter be reviewed?',
      ['Daily', 'Weekly', 'At discharge'],
      0,
    ],
    ['Gloves replace hand hygiene.', ['True', 'False'], 1],
  ],
};

/** Returns answers that are mostly correct. Each `variant` gets different ones wrong. */
function buildQuizAnswers(questions, variant) {
  const answerEntries = questions.map(({ id, options, correctOption }, index) => {
    const isWrong = (variant + 2) % (index * index + 1) === 0 && index > 0;
    return [id, isWrong ? (correctOption + 1) % options.length : correctOption];
  });
  return Object.fromEntries(answerEntries);
}

/** Assigns the quiz to `finishers`, who submit it, and to `others`, who do not. */
async function seedQuiz(coordinator, { name, dueInDays, finishers, others }) {
  const questions = QUESTIONS_BY_QUIZ[name].map(([text, options, correctOption]) => ({
    type: 'choice',
    text,
    options,
    correctOption,
    required: true,
  }));
  const template = await coordinator.api.post('/admin/templates', {
    name,
    kind: 'quiz',
    questions,
  });
  const { items: attempts } = await coordinator.api.post('/admin/quiz-attempts', {
    templateId: template.id,
    userIds: [...finishers, ...others].map((account) => account.id),
    dueAt: getEndOfDay(dueInDays),
  });

  await Promise.all(
    finishers.map((account, index) =>
      account.api.post(`/quiz-attempts/${attempts[index].id}/submit`, {
        answers: buildQuizAnswers(template.questions, index),
      }),
    ),
  );
  return template;
}

async function seedQuizzes({ server, coordinator, trainees, nurses, accounts }) {
  const [acidBase, ecg, infection] = await Promise.all([
    seedQuiz(coordinator, {
      name: 'Acid–base quiz',
      dueInDays: 5,
      finishers: trainees.slice(6),
      others: trainees.slice(0, 6),
    }),
    seedQuiz(coordinator, {
      name: 'ECG quiz',
      dueInDays: 21,
      finishers: [],
      others: trainees.filter((trainee) => trainee.pgyLevel === 2),
    }),
    seedQuiz(coordinator, {
      name: 'Infection prevention',
      dueInDays: -9,
      finishers: [
        ...trainees.slice(0, -2),
        ...nurses,
        accounts.ohaddad,
        accounts.mchen,
        coordinator,
      ],
      others: trainees.slice(-2),
    }),
  ]);

  await runSql(
    server.databaseUrl,
    `UPDATE quiz_attempts
     SET submitted_at = least(due_at, now()) - random() * interval '5 days'
     WHERE submitted_at IS NOT NULL`,
  );
  return { acidBase, ecg, infection };
}

module.exports = { seedQuizzes };
