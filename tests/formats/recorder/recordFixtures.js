// Writes the fixtures of the version in package.json. Needs pg_dump.
import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';

import { buildStoredCredentials } from '../../../dev/lib/accounts';
import { runSql } from '../../../dev/lib/database';
import { version } from '../../../package.json';
import { ROUTE_NAMES } from '../../../src/constants/routeNames';
import { assignQuiz } from '../../support/assessmentFixtures';
import { assignEvaluation } from '../../support/evaluationFixtures';
import { createLogProgram, logProcedure, verifyProcedure } from '../../support/logFixtures';
import { editProcedureNotes, fillProcedureForm, saveLogForm } from '../../support/logSteps';
import { launchApp, waitUntilCached } from '../../support/renderApp';
import { getTestServer } from '../../support/testProgram';
import { enterText, pressButton, pressControl, pressTab } from '../../support/userSteps';
import { writeFixtures } from '../fixtureFiles';
import { capturePhone, restorePhone, updateCredentials } from '../phoneStorage';

const REMOVE_SECRETS_SQL = `
  TRUNCATE sessions, setup_codes, calendar_feeds, mail_outbox CASCADE;
  UPDATE users SET password_hash = NULL;
  UPDATE conferences SET code = 'removed ' || id, qr_token = 'removed'`;

// Statements only, because the test restores the dump without psql.
const DUMP_OPTIONS = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
const PSQL_COMMAND_PATTERN = /^\\(un)?restrict .*$/gm;

async function assignForms({ admin, trainee, faculty }) {
  const createTemplate = (name, kind, question) =>
    admin.api.post('/admin/templates', { name, kind, questions: [question] });
  const template = await createTemplate('Teaching', 'evaluation', {
    type: 'text',
    text: 'Comments',
  });
  const quiz = await createTemplate('Acid–base', 'quiz', {
    type: 'choice',
    text: 'What does pH 7.2 show?',
    options: ['Acidemia', 'Alkalemia'],
    correctOption: 0,
  });

  return {
    evaluation: await assignEvaluation({ admin, template, faculty: trainee, trainee: faculty }),
    quizAttempt: await assignQuiz({ admin, trainee, quiz }),
  };
}

async function queueFailedEdit(program, log, { networkMonitor }) {
  networkMonitor.setConnected(false);
  await editProcedureNotes('Edited too late');
  await verifyProcedure(program, log);
  networkMonitor.setConnected(true);
  await screen.findAllByText(/has been verified/);
  networkMonitor.setConnected(false);
  await pressButton('Back');
}

async function queueWaitingWrites(openRoute) {
  await fillProcedureForm();
  await enterText('Notes', 'Logged offline');
  await saveLogForm();

  for (const route of [ROUTE_NAMES.dutyEntryForm, ROUTE_NAMES.leaveForm]) {
    openRoute(route);
    await saveLogForm();
  }
}

async function saveDrafts(openRoute, { evaluation, quizAttempt }) {
  openRoute(ROUTE_NAMES.evaluation, { id: evaluation.id });
  await enterText('Comments', 'Explains clearly');
  await screen.findByText('Draft saved');

  openRoute(ROUTE_NAMES.quiz, { id: quizAttempt.id });
  await pressControl('radio', 'Acidemia');
}

async function recordPhone() {
  const program = await createLogProgram();
  const log = await logProcedure(program);
  const forms = await assignForms(program);
  const device = restorePhone();
  await updateCredentials(buildStoredCredentials(program.trainee));

  const { openRoute } = await launchApp(device);
  await waitUntilCached(device, `/evaluations/${forms.evaluation.id}`);
  await waitUntilCached(device, `/quiz-attempts/${forms.quizAttempt.id}`);
  for (const path of ['/home', '/people', '/procedure-types', '/procedure-logs'])
    await waitUntilCached(device, path);
  await pressTab('Logs');
  await queueFailedEdit(program, log, device);
  await queueWaitingWrites(openRoute);
  await saveDrafts(openRoute, forms);
  screen.unmount();

  await updateCredentials({ password: '', refreshToken: 'removed' });
  return {
    evaluationId: forms.evaluation.id,
    quizAttemptId: forms.quizAttempt.id,
    ...capturePhone(),
  };
}

async function dumpDatabase({ databaseUrl }) {
  await runSql(databaseUrl, REMOVE_SECRETS_SQL);
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, databaseUrl], { maxBuffer: Infinity });
  return dump.toString().replace(PSQL_COMMAND_PATTERN, '');
}

test(`records the fixtures of version ${version}`, async () => {
  const phoneSnapshot = await recordPhone();

  writeFixtures(version, { phoneSnapshot, databaseDump: await dumpDatabase(getTestServer()) });
});
