export const evaluationsRouteNames = {
  // Params: id
  evaluation: 'Evaluation',
  evaluationHistory: 'EvaluationHistory',
  assignEvaluations: 'AssignEvaluations',
  outstandingEvaluations: 'OutstandingEvaluations',
  directorInbox: 'DirectorInbox',
  evaluationReview: 'EvaluationReview',
  requestFeedback: 'RequestFeedback',
  // Params: subjectId?, topic?, observedOn?
  startFeedback: 'StartFeedback',
};
