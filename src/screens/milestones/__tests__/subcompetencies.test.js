import { screen } from '@testing-library/react-native';

import { createSubcompetency } from '../../../../tests/support/assessmentFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let admin;

beforeEach(async () => {
  ({ admin } = await createTestProgram());
  await createSubcompetency(admin);
  await renderApp(admin, { route: ROUTE_NAMES.programSettings });
  await pressButton(/Subcompetencies/);
});

async function enterSubcompetency(code) {
  await pressButton('Add');
  await enterText('Code', code);
  await enterText('Title', 'Physical exam');
  await pressControl('radio', 'Patient care');
}

test('an administrator adds a subcompetency to an existing competency', async () => {
  await enterSubcompetency('PC2');
  await enterText('Level 3', 'Finds abnormal signs');

  await pressButton('Save');

  await screen.findByRole('button', { name: /Physical exam/ });
  expect((await admin.api.get('/admin/subcompetencies')).items[1]).toMatchObject({
    competency: 'Patient care',
    levelDescriptions: ['', '', 'Finds abnormal signs', '', ''],
  });
});

test('a code that is in use is refused at its field', async () => {
  await enterSubcompetency('pc1');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Another subcompetency has this code');
});

test('an archived subcompetency moves to the Archived section', async () => {
  await pressButton(/History/);
  await pressControl('switch', 'Archived');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});
