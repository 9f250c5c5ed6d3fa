// Sends the first write of a synced record, as the app's queue would.
const { randomUUID } = require('node:crypto');

function buildFirstWrite(fields) {
  return { writeId: randomUUID(), revision: 1, ...fields };
}

/** Creates a log, a duty entry or a leave period of `account` at the API's `path`. */
function createSyncedRecord(account, path, fields) {
  return account.api.post(path, buildFirstWrite({ id: randomUUID(), ...fields }));
}

/** `fields` has at least `answers` and `status`. */
function writeEvaluation(evaluator, evaluationId, fields) {
  return evaluator.api.put(`/evaluations/${evaluationId}`, buildFirstWrite(fields));
}

module.exports = { createSyncedRecord, writeEvaluation };
