const dayjs = require('dayjs');

const { seedConferences } = require('./conferences');
const { getInstant } = require('../lib/relativeDates');

const ROTATIONS = [
  { name: 'Medical ICU', location: 'Tower 6', callTitle: 'ICU overnight call' },
  { name: 'General wards', location: '4 West', callTitle: 'Ward overnight call' },
  { name: 'Cardiology', location: 'Heart Center', callTitle: 'Cardiology overnight call' },
  { name: 'Oncology', location: '7 East', callTitle: 'Oncology overnight call' },
];
const BLOCK_DAY_COUNT = 28;
const BLOCK_OFFSETS = [-1, 0, 1];
const CALL_DAY_OFFSETS = [-11, -4, 2, 8, 15, 22];
const FIRST_CLINIC_DAY_OFFSET = -14;
const CLINIC_DAY_COUNT = 43;
const MONDAY = 1;
const TUESDAY = 2;

function formatDate(date) {
  return date.format('YYYY-MM-DD');
}

/** People are divided among as many teams as there are rotations. */
function listTeamIds(people, teamIndex) {
  return people.filter((_, index) => index % ROTATIONS.length === teamIndex).map(({ id }) => id);
}

/** Trainees move to the next rotation with each block, and faculty stay on theirs. */
function buildRotationEntries({ trainees, faculty }, rotationId, rotationIndex) {
  const currentBlockStart = dayjs().subtract(1, 'day').day(MONDAY);

  return BLOCK_OFFSETS.map((blockOffset) => {
    const teamIndex = (rotationIndex + blockOffset + ROTATIONS.length) % ROTATIONS.length;
    const startDate = currentBlockStart.add(blockOffset * BLOCK_DAY_COUNT, 'day');
    return {
      userIds: [...listTeamIds(trainees, teamIndex), ...listTeamIds(faculty, rotationIndex)],
      kind: 'rotation',
      rotationId,
      startDate: formatDate(startDate),
      endDate: formatDate(startDate.add(BLOCK_DAY_COUNT - 1, 'day')),
    };
  });
}

function buildShiftEntries(trainees, teamIndex) {
  const userIds = listTeamIds(trainees, teamIndex);
  const callOffsets = CALL_DAY_OFFSETS.map((dayOffset) => dayOffset + teamIndex);

  function isClinicDay(dayOffset) {
    const isUsualWeekday = dayjs().add(dayOffset, 'day').day() === TUESDAY + teamIndex;
    const isOnCall = callOffsets.includes(dayOffset) || callOffsets.includes(dayOffset - 1);
    // The first team, which has the test login, always has a clinic today.
    return (isUsualWeekday && !isOnCall) || (teamIndex === 0 && dayOffset === 0);
  }

  const calls = callOffsets.map((dayOffset) => ({
    userIds,
    kind: 'call',
    title: ROTATIONS[teamIndex].callTitle,
    location: ROTATIONS[teamIndex].location,
    start: getInstant(dayOffset, '07:00'),
    end: getInstant(dayOffset + 1, '07:00'),
  }));
  const clinics = Array.from(
    { length: CLINIC_DAY_COUNT },
    (_, index) => FIRST_CLINIC_DAY_OFFSET + index,
  )
    .filter(isClinicDay)
    .map((dayOffset) => ({
      userIds,
      kind: 'clinic',
      title: 'Continuity clinic',
      location: 'Pavilion 3',
      start: getInstant(dayOffset, '13:30'),
      end: getInstant(dayOffset, '17:00'),
    }));
  return [...calls, ...clinics];
}

async function seedSchedules(context) {
  const { api } = context.coordinator;

  for (const [index, { name }] of ROTATIONS.entries()) {
    const rotation = await api.post('/admin/rotations', { name });
    const entries = [
      ...buildRotationEntries(context, rotation.id, index),
      ...buildShiftEntries(context.trainees, index),
    ];
    await Promise.all(entries.map((entry) => api.post('/admin/schedule-entries', entry)));
  }

  return seedConferences(context);
}

module.exports = { seedSchedules };
