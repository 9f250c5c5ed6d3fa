import { screen } from '@testing-library/react-native';

import { buildTextQuestions, createTemplate } from '../../../../tests/support/assessmentFixtures';
import {
  assignEvaluation,
  createEvaluationProgram,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

/** Opens a stored template on `route`. By default it asks "Punctual?", "Prepared?" and "Kind?". */
async function openTemplate(route, overrides) {
  const { admin } = await createTestProgram();
  const template = await createTemplate(admin, overrides);
  await renderApp(admin, { route, params: { id: template.id } });
  return { admin, template };
}

async function saveTemplate({ admin, template }) {
  await pressButton('Save');
  await screen.findByText('Form saved');
  return admin.api.get(`/admin/templates/${template.id}`);
}

function listQuestionTexts({ questions }) {
  return questions.map((question) => question.text);
}

test('editing a form changes no existing evaluation', async () => {
  const program = await createEvaluationProgram();
  const { id } = await assignEvaluation(program);
  await renderApp(program.admin, { route: ROUTE_NAMES.templates });
  await pressButton(/Central line/);
  await pressButton('Edit');

  await pressButton(/1\. Comments/);
  await enterText('Question', 'Next steps');
  await pressButton('Done');

  expect(listQuestionTexts(await saveTemplate(program))).toContain('Next steps');
  expect((await program.faculty.api.get(`/evaluations/${id}`)).questions).toEqual(
    program.template.questions,
  );
});

test('a question moves down by one and keeps its id', async () => {
  const context = await openTemplate(ROUTE_NAMES.templateEditor);
  const [first, second, third] = context.template.questions;

  await pressButton('Move question 1 down');

  expect((await saveTemplate(context)).questions).toEqual([second, first, third]);
});

test('a question in a 200-question form moves to a typed position', async () => {
  const context = await openTemplate(ROUTE_NAMES.templateEditor, {
    questions: buildTextQuestions(200),
  });

  await pressButton(/^1\. Topic 1/);
  await enterText('Position in the form', '150');
  await pressButton('Done');

  expect(listQuestionTexts(await saveTemplate(context)).indexOf('Topic 1')).toBe(149);
});

test('a removed question is not saved', async () => {
  const context = await openTemplate(ROUTE_NAMES.templateEditor);

  await pressButton('Remove question 2');

  expect(listQuestionTexts(await saveTemplate(context))).toEqual(['Punctual?', 'Kind?']);
});

test('Undo restores a removed question at its index', async () => {
  await openTemplate(ROUTE_NAMES.templateEditor);
  await pressButton('Remove question 2');

  await pressButton('Undo');

  expect(screen.getByText('2. Prepared?')).toBeOnTheScreen();
});

test('a focused form takes no sixth question', async () => {
  await openTemplate(ROUTE_NAMES.templateEditor, {
    kind: 'focused',
    questions: buildTextQuestions(5),
  });

  await pressButton('Duplicate question 1');

  expect(screen.getByText('This form can have at most 5 questions')).toBeOnTheScreen();
});

test('another administrator’s edit is replaced only after confirmation', async () => {
  const { admin, template } = await openTemplate(ROUTE_NAMES.templateEditor);
  await enterText('Name', 'Mine');
  await admin.api.put(`/admin/templates/${template.id}`, { ...template, name: 'Theirs' });

  await pressButton('Save');
  await confirmDialog('Replace it');

  await screen.findByText('Form saved');
  expect(await admin.api.get(`/admin/templates/${template.id}`)).toMatchObject({ name: 'Mine' });
});

test('the preview shows unsaved questions and accepts answers', async () => {
  await openTemplate(ROUTE_NAMES.templateEditor);
  await pressButton('Add question');
  await enterText('Question', 'Overall');
  await pressControl('radio', 'Rating scale');
  await pressButton('Done');

  await pressButton('Preview');
  await pressControl('radio', '4');

  expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
});

test('duplicating a form saves a copy beside the original', async () => {
  const context = await openTemplate(ROUTE_NAMES.template);

  await pressButton('Duplicate');
  await saveTemplate(context);

  const { items } = await context.admin.api.get('/admin/templates');
  expect(items.map((template) => template.name)).toEqual(['Wards', 'Wards (copy)']);
});

test('an archived form moves to the Archived list', async () => {
  await openTemplate(ROUTE_NAMES.templates);
  await pressButton(/Wards/);

  await pressButton('Archive');
  await confirmDialog('Archive');
  await screen.findByText('Form archived');
  await pressButton('Back');

  await screen.findByText('No forms yet');
  await pressControl('tab', 'Archived');
  expect(await screen.findByRole('button', { name: /Wards/ })).toBeOnTheScreen();
});

test('a restored form can be assigned again', async () => {
  await openTemplate(ROUTE_NAMES.template);
  await pressButton('Archive');
  await confirmDialog('Archive');

  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: 'Assign' })).toBeOnTheScreen();
});
