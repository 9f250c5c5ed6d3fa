const { runSql } = require('../lib/database');
const { getDate } = require('../lib/relativeDates');
const { createSyncedRecord } = require('../lib/syncedWrites');

// Name, required count and a typical note.
const PROCEDURE_TYPES = [
  ['Central line', 5, 'Right IJ, ultrasound-guided, first pass.'],
  ['Paracentesis', 5, 'Left lower quadrant, 4 L drained, albumin given.'],
  ['Arterial line', 5, 'Left radial, ultrasound-guided.'],
  ['Lumbar puncture', 5, 'L3–L4, opening pressure measured.'],
  ['Thoracentesis', 3, 'Right effusion, 900 mL drained.'],
  ['Arthrocentesis', 3, 'Knee, lateral approach.'],
  ['Nasogastric tube placement', 3, 'Position confirmed on X-ray.'],
  ['Point-of-care ultrasound', 0, 'Cardiac and IVC views.'],
];

// Indexes into PROCEDURE_TYPES, weighted as on a medicine service.
const TYPE_SEQUENCE = [0, 1, 3, 2, 1, 0, 2, 1, 2, 4, 0, 1, 2, 7];
const ROLE_SEQUENCE = [
  'performed',
  'performed',
  'performed',
  'performed',
  'performed',
  'performed',
  'performed',
  'performed',
  'assisted',
  'observed',
];
const AGE_BANDS = ['18_64', '65_plus', '18_64'];

const ENCOUNTERS = [
  ['Septic shock', 'icu'],
  ['Diabetic ketoacidosis', 'icu'],
  ['Community-acquired pneumonia', 'inpatient'],
  ['Acute decompensated heart failure with reduced ejection fraction', 'inpatient'],
  ['Upper GI bleed', 'emergency'],
  ['Type 2 diabetes follow-up', 'outpatient'],
];

const PROCEDURE_COUNT_PER_PGY_LEVEL = 3;
const FEATURED_PROCEDURE_COUNT = 26;
const DAYS_BETWEEN_LOGS = 4;
const REJECTED_LOG_INDEX = 2;

function getCyclicItem(items, index) {
  return items[index % items.length];
}

function saveLog(trainee, path, daysAgo, fields) {
  return createSyncedRecord(trainee, path, {
    date: getDate(-daysAgo),
    ageBand: getCyclicItem(AGE_BANDS, daysAgo + 1),
    ...fields,
  });
}

/** The first `pendingCount` logs stay pending, one is rejected, and the older ones are verified. */
function seedProcedures({ trainee, types, supervisors, offset, logCount, pendingCount }) {
  async function seedProcedure(_, index) {
    const type = types[getCyclicItem(TYPE_SEQUENCE, offset + index)];
    const supervisor = getCyclicItem(supervisors, offset + index);
    const daysAgo = 1 + (offset % DAYS_BETWEEN_LOGS) + index * DAYS_BETWEEN_LOGS;
    const { id } = await saveLog(trainee, '/procedure-logs', daysAgo, {
      procedureTypeId: type.id,
      role: getCyclicItem(ROLE_SEQUENCE, offset + index),
      supervisorId: supervisor.id,
      notes: type.notes,
    });

    if (index === REJECTED_LOG_INDEX) {
      const reason = 'I was off service that day. Please check who supervised.';
      await supervisor.api.post(`/procedure-logs/${id}/reject`, { revision: 1, reason });
    } else if (index >= pendingCount) {
      await supervisor.api.post(`/procedure-logs/${id}/verify`, { revision: 1 });
    }
  }

  return Promise.all(Array.from({ length: logCount }, seedProcedure));
}

async function seedPatientLogs({ arivera, lwen, sokafor, ohaddad }) {
  await Promise.all(
    ENCOUNTERS.map(async ([diagnosis, setting], index) => {
      const fields = { diagnosis, setting, supervisorId: ohaddad.id };
      const { id } = await saveLog(arivera, '/patient-logs', 1 + index * DAYS_BETWEEN_LOGS, fields);
      if (index > 0) await ohaddad.api.post(`/patient-logs/${id}/verify`, { revision: 1 });
    }),
  );
  await saveLog(lwen, '/patient-logs', 6, { diagnosis: 'COPD exacerbation', setting: 'inpatient' });
  await saveLog(sokafor, '/patient-logs', 2, { diagnosis: 'Gout flare', setting: 'outpatient' });
}

/** Dates each log to the evening of its day, and keeps only the last week's notifications. */
function backdateLogs(server) {
  const buildStatements = (table) => `
    UPDATE ${table}
    SET created_at = date + interval '18 hours',
        reviewed_at = CASE WHEN reviewed_at IS NOT NULL THEN date + interval '39 hours' END;
    UPDATE notifications
    SET created_at = CASE WHEN kind LIKE '%to_verify' THEN log.created_at ELSE log.reviewed_at END
    FROM ${table} AS log
    WHERE log.id = record_id;
    DELETE FROM notifications
    USING ${table} AS log
    WHERE log.id = record_id
      AND (log.date < current_date - 7 OR (kind LIKE '%to_verify' AND log.status <> 'pending'));`;

  return runSql(
    server.databaseUrl,
    ['procedure_logs', 'patient_logs'].map(buildStatements).join(''),
  );
}

async function seedLogs({ server, coordinator, accounts, trainees }) {
  const supervisors = [
    accounts.ohaddad,
    accounts.mchen,
    accounts.pnair,
    accounts.ykim,
    accounts.wfoster,
  ];
  const types = await Promise.all(
    PROCEDURE_TYPES.map(async ([name, requiredCount, notes]) => ({
      ...(await coordinator.api.post('/admin/procedure-types', { name, requiredCount })),
      notes,
    })),
  );

  for (const [offset, trainee] of trainees.entries()) {
    const counts =
      trainee === accounts.arivera
        ? { logCount: FEATURED_PROCEDURE_COUNT, pendingCount: 2 }
        : { logCount: trainee.pgyLevel * PROCEDURE_COUNT_PER_PGY_LEVEL, pendingCount: 1 };
    await seedProcedures({ trainee, types, supervisors, offset, ...counts });
  }
  await seedPatientLogs(accounts);
  await backdateLogs(server);
}

module.exports = { seedLogs };
