const { tapButton, tapControl } = require('../../browser/appPage');

function buildAssignmentScenario(materialKey) {
  async function getParams(account, { learningMaterials }) {
    const { learners } = learningMaterials[materialKey];
    return { id: learners.find((learner) => learner.userId === account.id).assignmentId };
  }
  return { username: 'arivera', route: 'LearningAssignment', getParams };
}

function buildMaterialScenario(materialKey, route = 'LearningMaterial') {
  const getParams = async (_account, seed) => ({ id: seed.learningMaterials[materialKey].id });
  return { username: 'dbrooks', route, getParams };
}

const list = { username: 'dbrooks', route: 'LearningMaterials' };
const form = { username: 'dbrooks', route: 'LearningMaterialForm' };

module.exports = [
  { name: 'assignment', ...buildAssignmentScenario('open'), height: 1000 },
  { name: 'assignment-complete', ...buildAssignmentScenario('overdue') },
  { name: 'list', ...list },
  { name: 'progress', ...buildMaterialScenario('overdue'), height: 1000 },
  {
    name: 'content',
    ...buildMaterialScenario('open'),
    prepare: (page) => tapControl(page, 'tab', 'Content'),
  },
  { name: 'form', ...form },
  { name: 'form-invalid', ...form, prepare: (page) => tapButton(page, 'Assign') },
  { name: 'form-edit', ...buildMaterialScenario('open', 'LearningMaterialForm'), height: 1000 },
];
