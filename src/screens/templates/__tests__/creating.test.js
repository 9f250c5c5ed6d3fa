import { screen, within } from '@testing-library/react-native';

import { createSubcompetency } from '../../../../tests/support/assessmentFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { STARTER_TEMPLATES } from '../../../i18n/starterTemplates';

let admin;

beforeEach(async () => {
  ({ admin } = await createTestProgram());
});

async function openBlankEditor(kind) {
  const app = await renderApp(admin, { route: ROUTE_NAMES.templateEditor, params: { kind } });
  await enterText('Name', 'Night float');
  return app;
}

async function startQuestion(text) {
  await pressButton('Add question');
  await enterText('Question', text);
}

async function addMilestoneQuestion(subcompetencyTitle) {
  await pressButton('Add question');
  await pressControl('radio', 'Milestone');
  await pressButton(/^Subcompetency/);
  await pressControl('radio', subcompetencyTitle);
  await pressButton('Done');
}

async function saveTemplate() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Duplicate' });
  return (await admin.api.get('/admin/templates')).items[0];
}

test('an empty program creates its first form from a starter', async () => {
  await renderApp(admin, { route: ROUTE_NAMES.templates });

  await pressButton('Create a form');
  await pressButton(/Observed procedure/);

  expect(await saveTemplate()).toMatchObject(STARTER_TEMPLATES.procedure);
});

test('the server accepts every starter form', async () => {
  const starters = Object.values(STARTER_TEMPLATES);

  const templates = await Promise.all(
    starters.map((starter) => admin.api.post('/admin/templates', starter)),
  );

  expect(templates).toMatchObject(starters);
});

test('scale labels start from a preset and can be edited', async () => {
  await openBlankEditor('evaluation');
  await startQuestion('Handover');

  await pressControl('radio', 'Quality');
  await enterText('Point 1', 'Unsafe');
  await pressButton('Remove point 4');
  await pressButton('Done');

  const { questions } = await saveTemplate();
  expect(questions[0].options).toEqual(['Unsafe', 'Fair', 'Good', 'Excellent']);
});

test('the correct answer follows its option when an earlier option is removed', async () => {
  await openBlankEditor('quiz');
  await startQuestion('Normal pH?');
  await pressButton('Add option');
  await enterText('Option 2', '7.4');
  await enterText('Option 3', '7.8');
  await pressControl('radio', 'Option 2 is correct');

  await pressButton('Remove option 1');
  await pressButton('Done');

  const { questions } = await saveTemplate();
  expect(questions).toMatchObject([{ options: ['7.4', '7.8'], correctOption: 0 }]);
});

test('a quiz question asks for its correct answer', async () => {
  await openBlankEditor('quiz');
  await startQuestion('Normal pH?');

  await pressButton('Done');

  expect(await screen.findByText('Mark the correct answer')).toBeOnTheScreen();
});

test('the blank options of another answer type do not block a question', async () => {
  await openBlankEditor('cme');
  await startQuestion('Comments');
  await pressControl('radio', 'Multiple choice');
  await pressButton('Done');

  await pressControl('radio', 'Free text');
  await pressButton('Done');

  expect((await saveTemplate()).questions).toMatchObject([{ type: 'text' }]);
});

test('linking a subcompetency fills in a blank question', async () => {
  const history = await createSubcompetency(admin);
  await openBlankEditor('evaluation');

  await addMilestoneQuestion(/History/);

  expect((await saveTemplate()).questions).toMatchObject([
    { text: 'History', subcompetencyId: history.id },
  ]);
});

test('a focused form is refused at the question that adds a second competency', async () => {
  await createSubcompetency(admin);
  await createSubcompetency(admin, { code: 'MK1', title: 'Tests', competency: 'Knowledge' });
  await openBlankEditor('focused');
  await addMilestoneQuestion(/History/);
  await addMilestoneQuestion(/Tests/);

  await pressButton('Save');

  expect(
    await within(screen.getByTestId('question-outline-2')).findByRole('alert'),
  ).toHaveTextContent('A focused form covers one competency. Choose from Patient care.');
});

test('a form without questions is refused above the question list', async () => {
  await openBlankEditor('evaluation');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one question');
});

test('a refused form can be corrected and saved', async () => {
  await openBlankEditor('evaluation');
  await pressButton('Save');
  await screen.findByText('Add at least one question');

  await startQuestion('Handover');
  await pressButton('Done');

  expect((await saveTemplate()).questions).toHaveLength(1);
});

test('making a form anonymous turns off its signature and on-demand use', async () => {
  await renderApp(admin, { route: ROUTE_NAMES.templateEditor, params: { starterId: 'rotation' } });
  await pressControl('switch', 'On demand');

  await pressControl('switch', 'Anonymous');

  expect(await saveTemplate()).toMatchObject({
    isAnonymous: true,
    isOnDemand: false,
    requiresSubjectSignature: false,
  });
});

test('closing the question sheet keeps what was typed', async () => {
  await openBlankEditor('evaluation');
  await startQuestion('Half-written');

  await pressButton('Close', within(screen.getByLabelText('Question 1')));

  expect(screen.getByText('1. Half-written')).toBeOnTheScreen();
});

test('a save that fails offline keeps the form for another try', async () => {
  const { device } = await openBlankEditor('evaluation');
  await startQuestion('Handover');
  await pressButton('Done');
  device.networkMonitor.setConnected(false);
  await pressButton('Save');
  await screen.findByText(/This needs a connection/);

  device.networkMonitor.setConnected(true);

  expect(await saveTemplate()).toMatchObject({
    name: 'Night float',
    questions: [{ text: 'Handover' }],
  });
});

test('leaving with unsaved changes asks first', async () => {
  await openBlankEditor('evaluation');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
