// Fills an empty database with an invented residency in the middle of its year.
const { seedAssessment } = require('./assessment');
const { seedDocuments } = require('./documents');
const { seedDutyHours } = require('./dutyHours');
const { seedEvaluations } = require('./evaluations');
const { seedFeedback } = require('./feedback');
const { seedLogs } = require('./logs');
const { seedMessages } = require('./messages');
const { seedPeople } = require('./people');
const { seedSchedules } = require('./schedules');
const { seedSubcompetencies } = require('./subcompetencies');
const { seedTemplates } = require('./templates');

// Each step gets what the earlier ones returned.
const SEED_STEPS = [
  seedPeople,
  seedSubcompetencies,
  seedTemplates,
  seedEvaluations,
  seedFeedback,
  seedAssessment,
  seedLogs,
  seedSchedules,
  seedDutyHours,
  seedDocuments,
  seedMessages,
];

async function seedDatabase(server) {
  const context = { server };
  for (const runStep of SEED_STEPS) Object.assign(context, await runStep(context));
  return context;
}

module.exports = { seedDatabase };
