import { screen } from '@testing-library/react-native';

import { buildPickedCsv } from '../../../../tests/support/importSteps';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressTab } from '../../../../tests/support/userSteps';
import { fetchImportSample, importFile } from '../../../services/importsApi';

async function importSample({ api }, kind) {
  const { csv } = await fetchImportSample(api, kind);
  await importFile(api, { kind, file: buildPickedCsv([csv]) });
}

test('Home leads the administrator of a new program to the checklist', async () => {
  const { admin } = await createTestProgram();
  await renderApp(admin);

  await pressButton('Set up');

  expect(await screen.findByText('0 of 5 done')).toBeOnTheScreen();
});

test('counts the setup steps that are done', async () => {
  const { admin } = await createTestProgram();
  await importSample(admin, 'roster');
  await renderApp(admin);

  await pressTab('Admin');

  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
});

test('disappears once only the procedure types are missing', async () => {
  const { admin } = await createTestProgram();
  for (const kind of ['roster', 'schedule', 'subcompetencies']) await importSample(admin, kind);
  await admin.api.post('/admin/templates', {
    name: 'End of rotation',
    kind: 'evaluation',
    requiresSubjectSignature: false,
    questions: [{ text: 'Comments', type: 'text', required: false }],
  });
  const { device } = await renderApp(admin);
  await waitUntilCached(device, '/admin/overview');

  await pressTab('Admin');

  await screen.findByText('Program settings');
  expect(screen.queryByText('Set up your program')).toBeNull();
});
