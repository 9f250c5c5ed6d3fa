const { createTestProgram } = require('./testProgram');
const { getDate } = require('../../dev/lib/relativeDates');
const { createSyncedRecord } = require('../../dev/lib/syncedWrites');

/** Creates a program with a trainee, a faculty member, "Central line" and "Paracentesis". */
async function createLogProgram() {
  const program = await createTestProgram();
  const createType = (name, requiredCount) =>
    program.admin.api.post('/admin/procedure-types', { name, requiredCount });

  const [trainee, faculty, centralLine, paracentesis] = await Promise.all([
    program.addTrainee(),
    program.addFaculty(),
    createType('Central line', 1),
    createType('Paracentesis', 5),
  ]);
  return { ...program, trainee, faculty, centralLine, paracentesis };
}

function saveLog({ trainee, faculty }, path, fields) {
  return createSyncedRecord(trainee, path, {
    date: getDate(-1),
    ageBand: '18_64',
    supervisorId: faculty.id,
    ...fields,
  });
}

/** Logs a central line that the trainee performed yesterday under the faculty member. */
function logProcedure(program, overrides) {
  const fields = { procedureTypeId: program.centralLine.id, role: 'performed', notes: '' };
  return saveLog(program, '/procedure-logs', { ...fields, ...overrides });
}

function logPatient(program, overrides) {
  return saveLog(program, '/patient-logs', { setting: 'icu', diagnosis: 'Sepsis', ...overrides });
}

function verifyProcedure({ faculty }, { id, revision }) {
  return faculty.api.post(`/procedure-logs/${id}/verify`, { revision });
}

async function listProcedures(account) {
  return (await account.api.get('/procedure-logs')).items;
}

module.exports = { createLogProgram, listProcedures, logPatient, logProcedure, verifyProcedure };
