const dayjs = require('dayjs');

const { createTestProgram } = require('./testProgram');
const { writeEvaluation } = require('../../dev/lib/syncedWrites');

const DEFAULT_QUESTIONS = [
  { type: 'text', text: 'Comments', required: false },
  { type: 'yesno', text: 'Was sterile technique maintained?', required: true },
];

/** Creates a program with a trainee, a faculty member and the focused template "Central line". */
async function createEvaluationProgram(templateOverrides) {
  const program = await createTestProgram();
  const [trainee, faculty, template] = await Promise.all([
    program.addTrainee(),
    program.addFaculty(),
    program.admin.api.post('/admin/templates', {
      name: 'Central line',
      kind: 'focused',
      questions: DEFAULT_QUESTIONS,
      ...templateOverrides,
    }),
  ]);
  return { ...program, trainee, faculty, template };
}

/** Assigns the template about the trainee to the faculty member. */
async function assignEvaluation({ admin, faculty, trainee, template }, dueInDays = 3) {
  const dueAt = dayjs().add(dueInDays, 'day').toISOString();
  const { items } = await admin.api.post('/admin/evaluations', {
    templateId: template.id,
    evaluatorIds: [faculty.id],
    subjectId: trainee.id,
    dueAt,
  });
  return items[0];
}

/** Saves revision 1 through the API, as another device would. */
function saveEvaluation({ faculty, template }, evaluation, { status, comment = 'Steady hands' }) {
  const [textQuestion, yesNoQuestion] = template.questions;
  const answers = { [textQuestion.id]: comment, [yesNoQuestion.id]: 'yes' };
  return writeEvaluation(faculty, evaluation.id, { answers, status });
}

async function submitEvaluation(program, dueInDays) {
  return saveEvaluation(program, await assignEvaluation(program, dueInDays), {
    status: 'submitted',
  });
}

module.exports = { assignEvaluation, createEvaluationProgram, saveEvaluation, submitEvaluation };
