export const evaluationsRouteNames = {
  // Params: id, newEvaluation?
  evaluation: 'Evaluation',
  evaluationHistory: 'EvaluationHistory',
  // Params: templateId?, subjectId?
  assignEvaluations: 'AssignEvaluations',
  assignByRotation: 'AssignByRotation',
  outstandingEvaluations: 'OutstandingEvaluations',
  directorInbox: 'DirectorInbox',
  // Params: queue?
  evaluationReview: 'EvaluationReview',
  // Params: userId, userName
  personEvaluations: 'PersonEvaluations',
  requestFeedback: 'RequestFeedback',
  feedbackRequests: 'FeedbackRequests',
  // Params: subjectId?, topic?, observedOn?
  startFeedback: 'StartFeedback',
};
