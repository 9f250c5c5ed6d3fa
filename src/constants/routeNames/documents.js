export const documentsRouteNames = {
  // Params: userId?
  portfolio: 'Portfolio',
  // Params: id
  learningAssignment: 'LearningAssignment',
  learningMaterials: 'LearningMaterials',
};
