const dayjs = require('dayjs');

const { createTestProgram } = require('./testProgram');
const { writeEvaluation } = require('../../dev/lib/syncedWrites');

const QUIZ_QUESTIONS = [
  {
    type: 'choice',
    text: 'What does pH 7.2 show?',
    options: ['Acidemia', 'Alkalemia'],
    correctOption: 0,
    required: true,
  },
  {
    type: 'choice',
    text: 'Which raises the anion gap?',
    options: ['Diarrhea', 'Lactate'],
    correctOption: 1,
    required: true,
  },
];

function createSubcompetency(admin, overrides) {
  return admin.api.post('/admin/subcompetencies', {
    code: 'PC1',
    title: 'History',
    competency: 'Patient care',
    ...overrides,
  });
}

function createTemplate(admin, overrides) {
  return admin.api.post('/admin/templates', {
    name: 'Wards',
    kind: 'evaluation',
    questions: ['Punctual?', 'Prepared?', 'Kind?'].map((text) => ({ type: 'yesno', text })),
    ...overrides,
  });
}

function buildTextQuestions(count) {
  return Array.from({ length: count }, (_, index) => ({
    type: 'text',
    text: `Topic ${index + 1}`,
  }));
}

/** Creates a program with a trainee and the two-question quiz "Acid–base". */
async function createQuizProgram() {
  const program = await createTestProgram();
  const [trainee, quiz] = await Promise.all([
    program.addTrainee(),
    createTemplate(program.admin, { name: 'Acid–base', kind: 'quiz', questions: QUIZ_QUESTIONS }),
  ]);
  return { ...program, trainee, quiz };
}

async function assignQuiz({ admin, trainee, quiz }) {
  const { items } = await admin.api.post('/admin/quiz-attempts', {
    templateId: quiz.id,
    userIds: [trainee.id],
    dueAt: dayjs().add(1, 'week').toISOString(),
  });
  return items[0];
}

/** Submits the first option of each question through the API, which scores 50%. */
function submitFirstOptions({ trainee, quiz }, attempt) {
  const answers = Object.fromEntries(quiz.questions.map((question) => [question.id, 0]));
  return trainee.api.post(`/quiz-attempts/${attempt.id}/submit`, { answers });
}

/** Submits an evaluation in which the faculty member gives the trainee one milestone `level`. */
async function submitFacultyRating(
  { admin, faculty, trainee },
  { subcompetency, level, observedOn, isAnonymous },
) {
  const template = await createTemplate(admin, {
    isAnonymous,
    questions: [{ type: 'milestone', text: 'Level', subcompetencyId: subcompetency.id }],
  });
  const { items } = await admin.api.post('/admin/evaluations', {
    templateId: template.id,
    evaluatorIds: [faculty.id],
    subjectId: trainee.id,
    dueAt: dayjs().toISOString(),
    observedOn,
  });
  return writeEvaluation(faculty, items[0].id, {
    answers: { [template.questions[0].id]: level },
    status: 'submitted',
  });
}

module.exports = {
  assignQuiz,
  buildTextQuestions,
  createQuizProgram,
  createSubcompetency,
  createTemplate,
  submitFacultyRating,
  submitFirstOptions,
};
