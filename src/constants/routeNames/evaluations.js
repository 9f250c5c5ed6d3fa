export const evaluationsRouteNames = {
  // Params: id, newEvaluation?
  evaluation: 'Evaluation',
  evaluationHistory: 'EvaluationHistory',
  assignEvaluations: 'AssignEvaluations',
  assignByRotation: 'AssignByRotation',
  outstandingEvaluations: 'OutstandingEvaluations',
  directorInbox: 'DirectorInbox',
  evaluationReview: 'EvaluationReview',
  requestFeedback: 'RequestFeedback',
  feedbackRequests: 'FeedbackRequests',
  // Params: subjectId?, topic?, observedOn?
  startFeedback: 'StartFeedback',
};
