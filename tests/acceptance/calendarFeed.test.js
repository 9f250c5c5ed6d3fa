import ICAL from 'ical.js';

import { createApi } from '../../dev/lib/accounts';
import { createConference, scheduleCall, scheduleRotation } from '../support/scheduleFixtures';
import { createTraineeProgram, getTestServer } from '../support/testProgram';

// In every year, New York's clocks go forward on one of the days from March 8 to March 14.
const YEAR = new Date().getFullYear() + 1;
const CALL_TIMES = { start: `${YEAR}-03-07T19:00:00-05:00`, end: `${YEAR}-03-15T07:00:00-04:00` };

async function createFeedProgram() {
  const program = await createTraineeProgram({ timeZone: 'America/New_York' });
  const { url } = await program.trainee.api.post('/calendar-feed');

  async function readEvents() {
    const text = await createApi(getTestServer()).get(url);
    const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
    return components.map((component) => new ICAL.Event(component));
  }
  return { ...program, readEvents };
}

function getInstants({ startDate, endDate }) {
  return [startDate.toJSDate(), endDate.toJSDate()];
}

test('a call that spans a clock change keeps both of its instants', async () => {
  const program = await createFeedProgram();
  await scheduleCall(program, CALL_TIMES);

  const [event] = await program.readEvents();

  expect(getInstants(event)).toEqual([new Date(CALL_TIMES.start), new Date(CALL_TIMES.end)]);
});

test('a weekly conference stays at local noon across a clock change', async () => {
  const program = await createFeedProgram();
  await createConference(program, {
    start: `${YEAR}-03-07T12:00:00-05:00`,
    end: `${YEAR}-03-07T13:00:00-05:00`,
    repeatUntil: `${YEAR}-03-14`,
  });

  const events = await program.readEvents();

  expect(events.map(getInstants)).toEqual([
    [new Date(`${YEAR}-03-07T17:00:00Z`), new Date(`${YEAR}-03-07T18:00:00Z`)],
    [new Date(`${YEAR}-03-14T16:00:00Z`), new Date(`${YEAR}-03-14T17:00:00Z`)],
  ]);
});

test('a rotation is an all-day event that includes its last day', async () => {
  const program = await createFeedProgram();
  await scheduleRotation(program, `${YEAR}-03-01`, `${YEAR}-03-28`);

  const [{ startDate, endDate }] = await program.readEvents();

  expect([startDate.toString(), endDate.toString()]).toEqual([`${YEAR}-03-01`, `${YEAR}-03-29`]);
});

test('an edited entry keeps its UID', async () => {
  const program = await createFeedProgram();
  const entry = await scheduleCall(program, CALL_TIMES);
  const [originalEvent] = await program.readEvents();

  await program.admin.api.put(`/admin/schedule-entries/${entry.id}`, {
    ...entry,
    title: 'Home call',
  });

  const [editedEvent] = await program.readEvents();
  expect([editedEvent.uid, editedEvent.summary]).toEqual([originalEvent.uid, 'Home call']);
});

test('titles and locations stay text, whatever characters they hold', async () => {
  const program = await createFeedProgram();
  const title = 'Call; A, B \\n\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other';
  const location = 'Pavillon “Étoile” 病院 🏥, '.repeat(6).trim();
  await scheduleCall(program, { ...CALL_TIMES, title, location });

  const events = await program.readEvents();

  expect(events.map((event) => [event.summary, event.location])).toEqual([[title, location]]);
});
