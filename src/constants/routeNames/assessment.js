export const assessmentRouteNames = {
  templates: 'Templates',
  // Params: id
  template: 'Template',
  newTemplate: 'NewTemplate',
  // Params: id and isCopy? for a stored template, starterId for a starter form, or kind
  templateEditor: 'TemplateEditor',
  subcompetencies: 'Subcompetencies',
  // Params: id?
  subcompetencyForm: 'SubcompetencyForm',
  // Params: userId?
  milestones: 'Milestones',
  traineeMilestones: 'TraineeMilestones',
  // Params: userId, subcompetencyId
  milestoneTrend: 'MilestoneTrend',
  // Params: id
  quiz: 'Quiz',
  quizHistory: 'QuizHistory',
  quizResults: 'QuizResults',
  // Params: templateId
  quizResultDetail: 'QuizResultDetail',
  // Params: templateId?
  assignQuiz: 'AssignQuiz',
};
