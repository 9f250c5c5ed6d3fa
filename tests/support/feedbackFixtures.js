const { randomUUID } = require('node:crypto');

const { createEvaluationProgram } = require('./evaluationFixtures');

const RATING_QUESTIONS = ['Autonomy', 'Technique', 'Communication'].map((text) => ({
  type: 'scale',
  text,
  required: true,
}));

/** An evaluation program whose "Central line" template is on demand and has three ratings. */
function createFeedbackProgram() {
  return createEvaluationProgram({ isOnDemand: true, questions: RATING_QUESTIONS });
}

function addOnDemandTemplate({ admin }, name) {
  return admin.api.post('/admin/templates', {
    name,
    kind: 'focused',
    isOnDemand: true,
    questions: RATING_QUESTIONS,
  });
}

/** The trainee asks the faculty member. */
function requestFeedback({ trainee, faculty, template }) {
  return trainee.api.post('/feedback-requests', {
    id: randomUUID(),
    templateId: template.id,
    evaluatorId: faculty.id,
  });
}

module.exports = { addOnDemandTemplate, createFeedbackProgram, requestFeedback };
