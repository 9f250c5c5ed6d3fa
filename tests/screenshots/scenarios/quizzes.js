const { tapButton, tapControl } = require('../../browser/appPage');

function buildAttemptScenario(title) {
  async function getParams(account) {
    const { items } = await account.api.get('/quiz-attempts');
    return { id: items.find((attempt) => attempt.title === title).id };
  }
  return { username: 'arivera', route: 'Quiz', getParams };
}

function buildResultsScenario(quizKey) {
  return {
    username: 'dbrooks',
    route: 'QuizResultDetail',
    getParams: (_account, seed) => ({ templateId: seed.quizzes[quizKey].id }),
  };
}

const openQuiz = buildAttemptScenario('Acid–base quiz');
const results = buildResultsScenario('infection');

async function submitFirstAnswer(page) {
  await page.getByRole('radio', { name: 'Metabolic acidosis' }).first().click();
  await tapButton(page, 'Submit');
}

module.exports = [
  { ...openQuiz, name: 'form' },
  { ...openQuiz, name: 'form-invalid', prepare: submitFirstAnswer },
  { ...buildAttemptScenario('Infection prevention'), name: 'review' },
  { name: 'history', username: 'arivera', route: 'QuizHistory' },
  { name: 'results', username: 'dbrooks', route: 'QuizResults' },
  { ...results, name: 'scores' },
  { ...buildResultsScenario('ecg'), name: 'scores-empty' },
  { ...results, name: 'waiting', prepare: (page) => tapControl(page, 'tab', 'Waiting') },
  { ...results, name: 'by-question', prepare: (page) => tapControl(page, 'tab', 'Questions') },
  {
    name: 'assign-invalid',
    username: 'dbrooks',
    route: 'AssignQuiz',
    prepare: (page) => tapButton(page, 'Assign'),
  },
];
