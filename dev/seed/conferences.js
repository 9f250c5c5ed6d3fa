const dayjs = require('dayjs');

const { buildAnswers, saveAnswers } = require('./evaluationSteps');
const { runSql } = require('../lib/database');

const PAST_WEEK_COUNT = 4;
const FUTURE_WEEK_COUNT = 6;
const START_INTERVAL_MINUTES = 15;

const CME_TEMPLATE = {
  name: 'CME session evaluation',
  kind: 'cme',
  questions: [
    { type: 'scale', text: 'The session met its learning objectives', required: true },
    { type: 'yesno', text: 'Was the content free of commercial bias?', required: true },
    { type: 'text', text: 'What will you change in your practice?', required: false },
  ],
};
const CME_COMMENTS = ['Review the diagnosis again at every handover.'];

// `weekday` counts from Sunday, which is 0.
const SERIES = [
  { title: 'Morning report', location: 'Room 410', weekday: 1, hour: 8, durationMinutes: 45 },
  { title: 'Morning report', location: 'Room 410', weekday: 5, hour: 8, durationMinutes: 45 },
  {
    title: 'Morbidity and mortality',
    topic: 'Case review and systems learning',
    speaker: 'Dr. Maya Chen',
    location: 'Auditorium A',
    weekday: 3,
    hour: 12,
    durationMinutes: 75,
    cmeCreditHours: 1.25,
  },
  {
    title: 'Journal club',
    speaker: 'Dr. Ruth Adeyemi',
    location: 'Medical library',
    weekday: 4,
    hour: 12,
    durationMinutes: 60,
  },
];

function createSeries(coordinator, template, { weekday, hour, durationMinutes, ...details }) {
  const start = dayjs().subtract(PAST_WEEK_COUNT, 'week').day(weekday).hour(hour).startOf('hour');
  return coordinator.api.post('/admin/conferences', {
    ...details,
    start: start.toISOString(),
    end: start.add(durationMinutes, 'minute').toISOString(),
    cmeTemplateId: details.cmeCreditHours && template.id,
    repeatUntil: dayjs().add(FUTURE_WEEK_COUNT, 'week').format('YYYY-MM-DD'),
  });
}

/** Starts in 15 to 30 minutes, so that its check-in stays open for as long as possible. */
async function createOpenConference({ coordinator, accounts }, template) {
  const now = dayjs().startOf('minute');
  const start = now.add(
    2 * START_INTERVAL_MINUTES - (now.minute() % START_INTERVAL_MINUTES),
    'minute',
  );
  const { id, qrToken } = await coordinator.api.post('/admin/conferences', {
    title: 'Grand Rounds',
    topic: 'Fluids and pressors in early sepsis',
    speaker: 'Dr. Priya Nair',
    location: 'Auditorium B',
    start: start.toISOString(),
    end: start.add(1, 'hour').toISOString(),
    cmeTemplateId: template.id,
    cmeCreditHours: 1,
  });

  const attendees = [accounts.nkapoor, accounts.awhitfield, accounts.gmensah, accounts.ykim];
  await Promise.all(
    attendees.map(({ api }) => api.post('/attendance', { sessionId: id, qrToken })),
  );
}

/** Each person misses one conference in every 3 to 13, so that the rates differ. */
function recordAttendance({ coordinator, trainees, faculty, nurses }, conference, conferenceIndex) {
  const absenceIntervals = [9, 11, 5, 3, 7, 3, 13];
  const invitees = conference.cmeTemplateId ? [...trainees, ...faculty, ...nurses] : trainees;
  const attendees = invitees.filter(
    (_, index) => (conferenceIndex + index) % absenceIntervals[index % absenceIntervals.length] > 0,
  );
  return coordinator.api.post(`/admin/conferences/${conference.id}/attendance`, {
    userIds: attendees.map(({ id }) => id),
  });
}

/** Turns most of the recorded attendance into check-ins at the start of each conference. */
function backdateAttendance(server) {
  return runSql(
    server.databaseUrl,
    `UPDATE attendance
     SET recorded_at = start_at - make_interval(mins => length(username)),
         method = CASE WHEN length(username) > 5 THEN 'qr' ELSE method END,
         recorded_by = CASE WHEN length(username) > 5 THEN user_id ELSE recorded_by END
     FROM conferences, users
     WHERE conferences.id = conference_id AND users.id = user_id AND end_at < now()`,
  );
}

/** Leaves the evaluation of the latest conference to do. */
async function submitCmeEvaluations(evaluator, template) {
  const { items } = await evaluator.api.get('/cme-credits');
  const answers = buildAnswers(template.questions, { level: 4, comments: CME_COMMENTS });
  for (const { evaluationId } of items.slice(1)) {
    await saveAnswers({ id: evaluationId, evaluator }, answers, 'submitted');
  }
  return items.slice(1).map(({ evaluationId }) => evaluationId);
}

/** Moves CME evaluations and their notifications to the days of their conferences. */
function backdateCmeEvaluations(server) {
  return runSql(
    server.databaseUrl,
    `WITH backdated AS (
       UPDATE evaluations
       SET created_at = start_at,
           due_at = end_at + interval '14 days',
           submitted_at = CASE WHEN submitted_at IS NOT NULL THEN end_at END,
           acknowledged_at = CASE WHEN acknowledged_at IS NOT NULL THEN end_at + interval '1 day' END
       FROM conferences
       WHERE conferences.id = conference_id
       RETURNING evaluations.id, start_at, acknowledged_at
     )
     UPDATE notifications
     SET created_at = start_at, read_at = acknowledged_at
     FROM backdated
     WHERE record_id = backdated.id`,
  );
}

async function listConferences(coordinator) {
  const { items } = await coordinator.api.get('/admin/conferences', { params: { limit: 200 } });
  return items.reverse();
}

async function seedConferences(context) {
  const { server, coordinator, accounts } = context;
  const template = await coordinator.api.post('/admin/templates', CME_TEMPLATE);
  await Promise.all(SERIES.map((series) => createSeries(coordinator, template, series)));
  const weeklyConferences = await listConferences(coordinator);

  const pastConferences = weeklyConferences.filter(({ end }) => dayjs().isAfter(end));
  for (const [index, conference] of pastConferences.entries()) {
    await recordAttendance(context, conference, index);
  }
  // Administrators cannot record their own attendance.
  const { id: latestCmeId } = pastConferences.findLast(({ cmeTemplateId }) => cmeTemplateId);
  await accounts.mchen.api.post(`/admin/conferences/${latestCmeId}/attendance`, {
    userIds: [coordinator.id],
  });
  await backdateAttendance(server);

  const evaluators = [...context.faculty, ...context.nurses];
  const submittedIds = await Promise.all(
    evaluators.map((evaluator) => submitCmeEvaluations(evaluator, template)),
  );
  await coordinator.api.post('/admin/evaluations/acknowledge', { ids: submittedIds.flat() });
  await backdateCmeEvaluations(server);

  const nextWeek = dayjs().add(1, 'week');
  const cancelledConference = weeklyConferences.find(({ start }) => nextWeek.isBefore(start));
  await coordinator.api.post(`/admin/conferences/${cancelledConference.id}/cancel`, {});

  await createOpenConference(context, template);
  return { conferences: await listConferences(coordinator) };
}

module.exports = { seedConferences };
