// Values that pass the server's lookups and range checks, which random ones almost never do.
const { randomUUID } = require('node:crypto');

const dayjs = require('dayjs');
const { escapeIdentifier } = require('pg');

const { runSql } = require('../../dev/lib/database');

const IDS_PER_TABLE = 24;
const WRITE_ID_COUNT = 2000;
const DAY_OFFSETS = [-200, -30, -7, -1, 0, 1, 7, 30, 3650];
const EXTREME_DATES = ['2000-01-01', '9999-12-31'];
const TEXTS = ['Wards', 'notes.txt', 'jo@example.org', '=1+1', '<b>"Ω"</b>\r\n', "%_\\'; --"];
const CSV_FILES = [
  'Username,Name,Role\njlee,Jo Lee,Resident',
  'Code,Title,Competency\nX1,Handover,Communication',
  'Username,Rotation,Start date,End date\narivera,Wards,2026-03-01,2026-03-28',
  'Username,Date,Procedure,Role\narivera,2026-03-10,Central line,Performed',
];

// Matched in order against a field's name, then against its operation's path.
const NAME_PATTERNS_BY_TABLE = {
  users: /user|evaluator|subject|supervisor|^to/,
  templates: /template|quiz-results/i,
  question_sets: /questionSet/,
  procedure_types: /procedure-?type/i,
  subcompetencies: /subcompetenc/,
  rotations: /rotation/,
  conferences: /conference|session/,
  documents: /document|attachment/,
  evaluations: /evaluation|reminders/,
  patient_logs: /patient-logs/,
  procedure_logs: /-logs/,
  duty_entries: /duty-entries/,
  leave_periods: /leave-periods/,
  violations: /violations/,
  schedule_entries: /schedule-entries|duty-suggestions|duty-forecast/,
  learning_materials: /learning-materials/,
  learning_assignments: /learning-assignments/,
  quiz_attempts: /quiz-attempts/,
  threads: /threads/,
  notifications: /notifications/,
};

/** Prefers the rows that mention `account`, since it can reach those. */
async function listRecordIds(server, table, account) {
  const rows = await runSql(
    server.databaseUrl,
    `SELECT id FROM ${escapeIdentifier(table)} AS record WHERE id::text <> $1
     ORDER BY strpos(record::text, $1) > 0 DESC, random() LIMIT $2`,
    [account.id, IDS_PER_TABLE],
  );
  return rows.map((row) => row.id);
}

/** Returns lists of values, each named after a table, a schema format or a field. */
async function loadDictionaries(server, account) {
  const instants = [
    ...DAY_OFFSETS.map((offset) => dayjs().add(offset, 'day').toISOString()),
    ...DAY_OFFSETS.map((offset) => dayjs().add(offset, 'day').startOf('day').toISOString()),
    ...EXTREME_DATES.map((date) => `${date}T00:00:00Z`),
  ];
  const dictionaries = {
    'date-time': instants,
    date: instants.map((instant) => instant.split('T')[0]),
    text: TEXTS,
    binary: CSV_FILES,
    int32: [1, 2, 4, 24],
    double: [0.25, 1.5],
    revision: [1, 2],
    // Generated UUIDs repeat, and the server refuses a reused one before it reads the record.
    writeId: Array.from({ length: WRITE_ID_COUNT }, () => randomUUID()),
    timeZone: ['America/New_York', 'Pacific/Kiritimati'],
  };

  for (const table of Object.keys(NAME_PATTERNS_BY_TABLE))
    dictionaries[table] = await listRecordIds(server, table, account);
  return Object.fromEntries(Object.entries(dictionaries).filter(([, values]) => values.length));
}

/** Returns the name that the dictionary for `field` has, if there is one. */
function getDictionaryName({ name, schema }, operationPath) {
  const findTable = (text) =>
    Object.keys(NAME_PATTERNS_BY_TABLE).find((table) => NAME_PATTERNS_BY_TABLE[table].test(text));

  if (schema.enum) return undefined;
  if (['revision', 'timeZone', 'writeId'].includes(name)) return name;
  if (schema.format === 'uuid') return findTable(name) ?? findTable(operationPath);
  return schema.format ?? (schema.type?.includes('string') ? 'text' : undefined);
}

module.exports = { getDictionaryName, loadDictionaries };
