const dayjs = require('dayjs');

/** Creates a one-hour "Grand Rounds". Its `qrPayload` is the content of its QR code. */
async function createConference({ admin }, { minutesFromNow = 10, ...overrides } = {}) {
  const start = dayjs().add(minutesFromNow, 'minute');
  const conference = await admin.api.post('/admin/conferences', {
    title: 'Grand Rounds',
    location: 'Auditorium B',
    start: start.toISOString(),
    end: start.add(1, 'hour').toISOString(),
    ...overrides,
  });
  return { ...conference, qrPayload: `session:${conference.id}:${conference.qrToken}` };
}

function createCmeTemplate({ admin }) {
  return admin.api.post('/admin/templates', {
    name: 'CME session',
    kind: 'cme',
    questions: [{ type: 'yesno', text: 'Was it free of commercial bias?', required: true }],
  });
}

/** Puts the trainee on "Night call". `fields` has at least `start` and `end`. */
async function scheduleCall({ admin, trainee }, fields) {
  const { items } = await admin.api.post('/admin/schedule-entries', {
    userIds: [trainee.id],
    kind: 'call',
    title: 'Night call',
    ...fields,
  });
  return items[0];
}

/** Puts the trainee on the new rotation "Medical ICU". */
async function scheduleRotation({ admin, trainee }, startDate, endDate) {
  const rotation = await admin.api.post('/admin/rotations', { name: 'Medical ICU' });
  await admin.api.post('/admin/schedule-entries', {
    userIds: [trainee.id],
    kind: 'rotation',
    rotationId: rotation.id,
    startDate,
    endDate,
  });
}

module.exports = {
  createCmeTemplate,
  createConference,
  scheduleCall,
  scheduleRotation,
};
