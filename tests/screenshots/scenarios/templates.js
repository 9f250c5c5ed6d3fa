const { tapButton, tapControl } = require('../../browser/appPage');

const username = 'dbrooks';
const getRotationParams = (_account, seed) => ({ id: seed.templates.rotation.id });
const getQuizParams = (_account, seed) => ({ id: seed.quizzes.acidBase.id });
const rotationEditor = { username, route: 'TemplateEditor', getParams: getRotationParams };

async function linkSecondCompetency(page) {
  await tapButton(page, 'Add question');
  await tapControl(page, 'radio', 'Milestone');
  await tapButton(page, /^Subcompetency/);
  await tapControl(page, 'radio', /Applied knowledge/);
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
}

async function submitBlankQuestion(page) {
  await tapButton(page, 'Add question');
  await tapButton(page, 'Done');
}

module.exports = [
  { name: 'list', username, route: 'Templates' },
  {
    name: 'list-archived',
    username,
    route: 'Templates',
    prepare: (page) => tapControl(page, 'tab', 'Archived'),
  },
  {
    name: 'list-no-matches',
    username,
    route: 'Templates',
    prepare: (page) => page.getByRole('searchbox').fill('dermatology'),
  },
  { name: 'new', username, route: 'NewTemplate', height: 1000 },
  { name: 'detail', username, route: 'Template', getParams: getRotationParams },
  {
    name: 'detail-archived',
    username,
    route: 'Template',
    getParams: (_account, seed) => ({ id: seed.archivedTemplate.id }),
  },
  { ...rotationEditor, name: 'editor' },
  { ...rotationEditor, name: 'editor-preview', prepare: (page) => tapButton(page, 'Preview') },
  {
    name: 'editor-starter',
    username,
    route: 'TemplateEditor',
    getParams: () => ({ starterId: 'teaching' }),
  },
  {
    name: 'editor-invalid',
    username,
    route: 'TemplateEditor',
    getParams: () => ({ kind: 'self' }),
    prepare: (page) => tapButton(page, 'Save'),
  },
  {
    name: 'editor-refused',
    username,
    route: 'TemplateEditor',
    getParams: (_account, seed) => ({ id: seed.templates.centralLine.id }),
    prepare: linkSecondCompetency,
  },
  {
    ...rotationEditor,
    name: 'question-scale',
    height: 1100,
    prepare: (page) => tapButton(page, /^2\. /),
  },
  { ...rotationEditor, name: 'question-milestone', prepare: (page) => tapButton(page, /^3\. /) },
  {
    name: 'question-quiz',
    username,
    route: 'TemplateEditor',
    getParams: getQuizParams,
    prepare: (page) => tapButton(page, /^1\. /),
  },
  {
    name: 'question-invalid',
    username,
    route: 'TemplateEditor',
    getParams: () => ({ kind: 'quiz' }),
    prepare: submitBlankQuestion,
  },
];
