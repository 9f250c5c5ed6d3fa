export const documentsRouteNames = {
  // Params: userId?
  portfolio: 'Portfolio',
  // Params: document (the whole record, which never changes)
  document: 'Document',
  // Params: id
  learningAssignment: 'LearningAssignment',
  learningMaterials: 'LearningMaterials',
  // Params: id
  learningMaterial: 'LearningMaterial',
  // Params: id?
  learningMaterialForm: 'LearningMaterialForm',
};
