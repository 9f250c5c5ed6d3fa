import { listFixtureVersions, readFixtures } from './fixtureFiles';
import { recoverAccount, startRestoredServer } from './restoredServer';
import { runSql } from '../../dev/lib/database';
import { TEST_INSTITUTION_CODE } from '../../dev/testLogins';

const IN_PROGRAM = "program_id = (SELECT program_id FROM users WHERE username = 'arivera')";
const OF_MEMBER = `user_id IN (SELECT id FROM users WHERE ${IN_PROGRAM})`;

// Each query selects stored values under the names that the API gives them.
const QUERIES_BY_PATH = {
  '/admin/users': `SELECT id, username, email FROM users WHERE ${IN_PROGRAM}`,
  '/admin/templates': `SELECT templates.id, name, questions FROM templates
    JOIN question_sets ON question_sets.id = question_set_id WHERE ${IN_PROGRAM}`,
  '/admin/schedule-entries': `SELECT id, kind, title FROM schedule_entries WHERE ${IN_PROGRAM}`,
  '/conferences': `SELECT id, title, location FROM conferences WHERE ${IN_PROGRAM}`,
  '/evaluations': `SELECT id, status, revision,
    CASE WHEN submitted_at IS NULL THEN '{}' ELSE answers END AS answers
    FROM evaluations WHERE ${IN_PROGRAM}`,
  '/quiz-attempts': `SELECT id, answers, score FROM quiz_attempts WHERE ${IN_PROGRAM}`,
  '/learning-assignments': `SELECT id, note FROM learning_assignments WHERE ${OF_MEMBER}`,
  '/procedure-logs': `SELECT id, date::text, role, notes, status FROM procedure_logs WHERE ${OF_MEMBER}`,
  '/patient-logs': `SELECT id, date::text, diagnosis, status FROM patient_logs WHERE ${OF_MEMBER}`,
  '/duty-entries': `SELECT id, revision, status FROM duty_entries WHERE ${OF_MEMBER}`,
  '/leave-periods': `SELECT id, end_date::text AS "endDate" FROM leave_periods WHERE ${OF_MEMBER}`,
  '/violations': `SELECT id, rule, explanation FROM violations WHERE ${OF_MEMBER}`,
};

describe.each(listFixtureVersions())('the database of version %s', (version) => {
  const { databaseDump } = readFixtures(version);
  const storedRecordsByPath = {};
  let server;
  let admin;

  beforeAll(async () => {
    server = await startRestoredServer(databaseDump, async (databaseUrl) => {
      for (const [path, query] of Object.entries(QUERIES_BY_PATH))
        storedRecordsByPath[path] = await runSql(databaseUrl, query);
    });
    admin = await recoverAccount(server, {
      institutionCode: TEST_INSTITUTION_CODE,
      username: 'dbrooks',
    });
  });

  afterAll(() => server.removeServer());

  test('holds no password hash', () => {
    expect(databaseDump.includes('$argon2')).toBe(false);
  });

  test.each(Object.keys(QUERIES_BY_PATH))('serves every record of %s', async (path) => {
    const storedRecords = storedRecordsByPath[path];

    expect(storedRecords).not.toHaveLength(0);
    for (const record of storedRecords)
      expect(await admin.api.get(`${path}/${record.id}`)).toMatchObject(record);
  });
});
