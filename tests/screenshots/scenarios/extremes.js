// Sizes that the seed does not have, made by rewriting the server's responses.
const { openRoute, tapButton, tapControl } = require('../../browser/appPage');

const LONG_NAME = 'Dr. Maria-Guadalupe Featherstonehaugh-Wolfeschlegelsteinhausen';
const LONG_TITLE = 'End-of-rotation evaluation for the cardiothoracic intensive care unit';

function repeatItems(items, count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    ...items[index % items.length],
    id: `item-${index}`,
    ...overrides,
  }));
}

function rewriteResponse(page, urlPattern, getChangedFields) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getChangedFields(body) } });
  });
}

/** Restarts the app first, because it has already prefetched the list's original response. */
async function openFromAdminTab(page, linkName) {
  await page.reload();
  await tapControl(page, 'tab', 'Admin');
  await tapButton(page, linkName);
}

async function submitLongForm(page) {
  await rewriteResponse(page, /\/evaluations\//, (evaluation) => {
    const questions = repeatItems(evaluation.questions.slice(0, 1), 60);
    const answers = Object.fromEntries(questions.slice(0, 56).map(({ id }) => [id, 3]));
    return { title: LONG_TITLE, subjectName: LONG_NAME, questions, answers };
  });
  await tapButton(page, /Teamwork.*due/);
  await page.getByText('56 of 60').waitFor();
  await tapButton(page, 'Submit');
  await page.getByRole('alert').waitFor();
}

async function openLongTaskList(page) {
  await rewriteResponse(page, /\/tasks\?.*status=completed/, ({ items }) => ({
    items: repeatItems(items, 1_000, { title: LONG_TITLE, personName: LONG_NAME }),
  }));
  await tapControl(page, 'tab', 'Completed');
}

async function openInboxOfOne(page) {
  await rewriteResponse(page, /\/admin\/evaluations\?/, ({ items }) => ({
    items: repeatItems(items, 1, { title: LONG_TITLE, subjectName: LONG_NAME }),
  }));
  await openFromAdminTab(page, /^PD inbox/);
  await page.getByText(LONG_NAME).waitFor();
}

async function openLongRoster(page) {
  await rewriteResponse(page, /\/admin\/users\?.*role=faculty/, ({ items }) => ({
    items: repeatItems(items, 1_000, { displayName: LONG_NAME }),
  }));
  await tapControl(page, 'radio', 'Faculty');
}

async function openLongTemplate(page, seed) {
  await rewriteResponse(page, /\/admin\/templates\//, ({ questions }) => ({
    name: LONG_TITLE,
    questions: repeatItems(questions, 60, { text: LONG_TITLE }),
  }));
  await openRoute(page, 'TemplateEditor', { id: seed.templates.rotation.id });
  await tapButton(page, 'Add question');
  await page.getByRole('textbox', { name: 'Question' }).fill('Overall');
  await tapButton(page, 'Done');
  await page.getByText('61. Overall').waitFor();
}

async function openLargeQuizResults(page) {
  await rewriteResponse(page, /\/admin\/quiz-results/, ({ items }) => ({
    items: [
      {
        ...items[0],
        title: LONG_TITLE,
        assignedCount: 1_000,
        submittedCount: 640,
        overdueCount: 360,
      },
    ],
  }));
  await openFromAdminTab(page, /^Quiz assignments/);
  await page.getByText(LONG_TITLE).waitFor();
}

module.exports = [
  { name: '60-questions', username: 'tberg', route: 'Tasks', prepare: submitLongForm },
  { name: '1000-tasks', username: 'ohaddad', route: 'Tasks', prepare: openLongTaskList },
  { name: 'one-evaluation', username: 'dbrooks', route: 'Home', prepare: openInboxOfOne },
  { name: '1000-people', username: 'dbrooks', route: 'People', prepare: openLongRoster },
  { name: '61st-question', username: 'dbrooks', route: 'Admin', prepare: openLongTemplate },
  { name: '1000-learners', username: 'dbrooks', route: 'Home', prepare: openLargeQuizResults },
];
