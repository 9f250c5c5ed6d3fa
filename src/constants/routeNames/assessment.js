export const assessmentRouteNames = {
  templates: 'Templates',
  subcompetencies: 'Subcompetencies',
  // Params: userId?
  milestones: 'Milestones',
  // Params: id
  quiz: 'Quiz',
  quizResults: 'QuizResults',
};
