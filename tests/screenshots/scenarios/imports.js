const dayjs = require('dayjs');

const { tapButton } = require('../../browser/appPage');
const { chooseCsvFile } = require('../../browser/chooseCsvFile');

const ROSTER_HEADER = 'Username,Name,Email,Role,PGY';
const UNCHANGED_LINE = 'arivera,Ana Rivera,arivera@example.org,Resident,2';
const ROSTER = [
  ROSTER_HEADER,
  'zabdullah,Zainab Abdullah-Featherstonehaugh,zabdullah@example.org,Resident,1',
  'pnovak,Dr. Petra Novak,pnovak@example.org,Attending,',
  'lwen,Li Wen,li.wen@example.org,Resident,2',
  UNCHANGED_LINE,
];
const INVALID_LINES = ['kdoyle,Kim Doyle,kdoyle@,Resident,1', 'rshah,Raj Shah,,Pharmacist,'];

const formatFutureDate = (dayCount) => dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
const SCHEDULE_HEADER = 'Resident,Type,Assignment,Date,Start,End date,End';
const SCHEDULE = [
  SCHEDULE_HEADER,
  `Li Wen,Rotation,Palliative care,${formatFutureDate(40)},,${formatFutureDate(67)},`,
  `Li Wen,Call,Weekend call,${formatFutureDate(45)},6am,${formatFutureDate(46)},1pm`,
  `Ana Rivera,Clinic,Heart failure clinic,${formatFutureDate(48)},8am,,noon`,
];

function buildPreviewScenario(name, kind, lines, finishPreparation) {
  return {
    name,
    username: 'dbrooks',
    route: 'Imports',
    getParams: async () => ({ kind }),
    async prepare(page) {
      await chooseCsvFile(page, `Internal Medicine ${kind}.csv`, lines);
      await finishPreparation?.(page);
    },
  };
}

/** Intercepts the import, so that the seeded data is unchanged. */
async function simulateRosterImport(page) {
  await page.route('**/admin/users/import', (route) =>
    route.fulfill({
      json: {
        rows: [
          {
            title: 'Zainab Abdullah',
            description: 'zabdullah · Trainee · PGY-1',
            setupCode: 'K7QMW-4XH9D',
          },
          { title: 'Dr. Petra Novak', description: 'pnovak · Faculty', setupCode: 'T3BRA-8NZ2E' },
        ].map((row, index) => ({ ...row, action: 'create', rowNumber: index })),
        deletions: [],
        mailedCount: 0,
      },
    }),
  );
  await tapButton(page, /^Import \d/);
}

module.exports = [
  { name: 'choose', username: 'dbrooks', route: 'Imports' },
  buildPreviewScenario('preview', 'roster', ROSTER),
  buildPreviewScenario('row-errors', 'roster', [...ROSTER, ...INVALID_LINES]),
  buildPreviewScenario('unchanged', 'roster', [ROSTER_HEADER, UNCHANGED_LINE]),
  buildPreviewScenario('unusable', 'procedures', ROSTER),
  { ...buildPreviewScenario('offline', 'roster', ROSTER), network: 'offline' },
  buildPreviewScenario('date-order', 'schedule', [SCHEDULE_HEADER, 'lwen,Call,,3/4/27,7pm,,7am']),
  buildPreviewScenario('forecast', 'schedule', SCHEDULE),
  buildPreviewScenario('result', 'roster', ROSTER, simulateRosterImport),
];
