const dayjs = require('dayjs');

const { getDate, getInterval } = require('../lib/relativeDates');
const { createSyncedRecord } = require('../lib/syncedWrites');

const DAYS_PER_WEEK = 7;
const LAST_DAY_OFF = -6;
const LAST_VERIFIED_DAY = -4;
// The last one follows a call, which gives a forecast warning. The others become suggestions.
const EVENING_CLINIC_DAYS = [-8, -2, -1, 3];

// Days are offsets from today.
const DEFAULT_PLAN = {
  firstDay: -8,
  lastDay: -1,
  startTime: '07:00',
  hours: 10,
  callHours: 24,
  extraShifts: [],
};
const PLANS_BY_USERNAME = {
  arivera: {
    firstDay: -27,
    startTime: '06:30',
    hours: 12,
    extraShifts: [buildShift(-33, '07:00', 29.5, 'call')],
    leave: { firstDay: -47, lastDay: -41 },
  },
  lwen: { firstDay: -28, startTime: '06:00', hours: 14.5 },
  sokafor: { callHours: 30, explanation: 'Stayed for a family meeting.' },
  jmunoz: { extraShifts: [buildShift(LAST_DAY_OFF, '16:00', 9, 'regular')] },
  ehoffman: { extraShifts: [buildShift(LAST_DAY_OFF, '09:00', 8, 'moonlighting')] },
  dpark: { firstDay: -15, lastDay: -11 },
  gmensah: { firstDay: -14, lastDay: -11, leave: { firstDay: -9, lastDay: 4 } },
};

function buildShift(day, startTime, hours, shiftType) {
  return { ...getInterval(day, startTime, hours), shiftType };
}

/** Scheduled call replaces the usual shift of its day and of the next. */
function buildPlannedShifts(plan, scheduledShifts) {
  const isCallDay = (day) =>
    scheduledShifts.some(
      ({ shiftType, start }) => shiftType === 'call' && dayjs(start).isSame(getDate(day), 'day'),
    );

  const shifts = [];
  for (let day = plan.firstDay; day <= plan.lastDay; day += 1) {
    const isDayOff = (day - LAST_DAY_OFF) % DAYS_PER_WEEK === 0 || isCallDay(day - 1);
    if (isCallDay(day)) shifts.push(buildShift(day, '07:00', plan.callHours, 'call'));
    else if (!isDayOff) shifts.push(buildShift(day, plan.startTime, plan.hours, 'regular'));
  }
  return [...shifts, ...plan.extraShifts];
}

async function logHistory(trainee) {
  const plan = { ...DEFAULT_PLAN, ...PLANS_BY_USERNAME[trainee.username] };
  const { leave, explanation } = plan;
  const { items: scheduledShifts } = await trainee.api.get('/duty-suggestions');

  const entries = [];
  for (const shift of buildPlannedShifts(plan, scheduledShifts)) {
    entries.push(await createSyncedRecord(trainee, '/duty-entries', shift));
  }

  if (leave) {
    const dates = { startDate: getDate(leave.firstDay), endDate: getDate(leave.lastDay) };
    await createSyncedRecord(trainee, '/leave-periods', dates);
  }
  if (explanation) {
    const { items: violations } = await trainee.api.get('/violations');
    await trainee.api.put(`/violations/${violations[0].id}/explanation`, { explanation });
  }
  return entries;
}

function scheduleEveningClinic(coordinator, trainee, day) {
  const { start, end } = buildShift(day, '19:00', 2);
  return coordinator.api.post('/admin/schedule-entries', {
    userIds: [trainee.id],
    kind: 'clinic',
    title: 'Evening clinic',
    location: 'Pavilion 3',
    start,
    end,
  });
}

async function seedDutyHours({ coordinator, trainees, accounts: { arivera } }) {
  const { api } = coordinator;
  const entries = (await Promise.all(trainees.map(logHistory))).flat();
  await api.post('/admin/duty-entries/verify', {
    entries: entries.filter(
      ({ start }) => !dayjs(start).isAfter(getDate(LAST_VERIFIED_DAY), 'day'),
    ),
  });

  const mistakenShift = buildShift(LAST_DAY_OFF, '06:30', 12, 'regular');
  const { id, revision } = await createSyncedRecord(arivera, '/duty-entries', mistakenShift);
  await api.post(`/admin/duty-entries/${id}/reject`, {
    revision,
    reason: 'This was your day off.',
  });

  const { items: violations } = await arivera.api.get('/violations');
  await api.post(`/admin/violations/${violations.at(-1).id}/review`);

  await Promise.all(
    EVENING_CLINIC_DAYS.map((day) => scheduleEveningClinic(coordinator, arivera, day)),
  );
}

module.exports = { seedDutyHours };
