const dayjs = require('dayjs');

const { tapButton, tapControl } = require('../../browser/appPage');

const SEEDED_CALL_DAY_OFFSET = 2;

async function goToDate(page, date) {
  await tapButton(page, /Go to a date/);
  await page.getByLabel('YYYY-MM-DD').fill(date.format('YYYY-MM-DD'));
  await tapButton(page, 'Set');
}

async function showPostCallDay(page) {
  await tapControl(page, 'tab', 'Day');
  await goToDate(page, dayjs().add(SEEDED_CALL_DAY_OFFSET + 1, 'day'));
}

async function filterByNurse(page) {
  await tapButton(page, 'Everyone');
  await page.getByRole('searchbox').fill('Kate');
  await tapControl(page, 'radio', /Kate O’Neill/);
}

async function scheduleCallForTrainees(page) {
  await tapControl(page, 'radio', 'Call');
  await tapButton(page, /^People/);
  await tapControl(page, 'checkbox', 'Trainees');
  await tapButton(page, /^Done/);
  await page.getByLabel('Title').fill('Backup call');
}

async function getCallParams(account) {
  const from = dayjs().format('YYYY-MM-DD');
  const { items } = await account.api.get(`/admin/schedule-entries?kind=call&from=${from}`);
  return { entry: items[0] };
}

/** No other scenario reads this user's feed. */
async function turnFeedOn(account) {
  await account.api.post('/calendar-feed');
}

const schedules = { username: 'arivera', route: 'Schedules' };
const programSchedule = { username: 'dbrooks', route: 'ProgramSchedule' };
const entryForm = { username: 'dbrooks', route: 'ScheduleEntryForm' };
const rotations = { username: 'dbrooks', route: 'Rotations' };

module.exports = [
  { ...schedules, name: 'week' },
  { ...schedules, name: 'week-long-names', hasLongNames: true },
  {
    ...schedules,
    name: 'next-week',
    height: 1400,
    prepare: (page) => tapButton(page, 'Next week'),
  },
  { ...schedules, name: 'day-post-call', prepare: showPostCallDay },
  { name: 'feed-off', username: 'arivera', route: 'CalendarFeed' },
  { name: 'feed-on', username: 'spatel', route: 'CalendarFeed', getParams: turnFeedOn },
  { ...programSchedule, name: 'program' },
  { ...programSchedule, name: 'program-filtered-empty', prepare: filterByNurse },
  { ...entryForm, name: 'entry-invalid', prepare: (page) => tapButton(page, 'Save') },
  {
    ...entryForm,
    name: 'entry-forecast',
    height: 1100,
    getParams: async () => ({
      date: dayjs()
        .add(SEEDED_CALL_DAY_OFFSET + 1, 'day')
        .format('YYYY-MM-DD'),
    }),
    prepare: scheduleCallForTrainees,
  },
  { ...entryForm, name: 'entry-edit', getParams: getCallParams },
  { ...rotations, name: 'rotations' },
  { ...rotations, name: 'rotation-edit', prepare: (page) => tapButton(page, /^Cardiology/) },
];
