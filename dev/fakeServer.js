// An in-memory stand-in for the API: sign-in, the three log writes and check-in.
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const { json: readJson } = require('node:stream/consumers');

const dayjs = require('dayjs');

const { TEST_PASSWORD } = require('./testLogins');

const CHECK_IN_MINUTES_BEFORE_START = 30;
const CHECK_IN_MINUTES_AFTER_START = 60;

const ACCESS_TOKEN = 'fake-access-token';
const REFRESH_TOKEN = 'fake-refresh-token';
const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  institutionId: '00000000-0000-4000-8000-000000000002',
  programId: '00000000-0000-4000-8000-000000000003',
  programName: 'Internal Medicine',
  username: 'arivera',
  displayName: 'Ana Rivera',
  roles: ['trainee'],
  pgyLevel: 2,
  isActive: true,
};

const ERRORS = {
  malformed_request: [400, 'The request could not be read'],
  invalid_credentials: [401, 'Username or password not recognised'],
  invalid_token: [401, 'Your session has ended. Sign in again.'],
  not_found: [404, 'This item is no longer available'],
  already_checked_in: [409, 'Already checked in'],
  check_in_not_open: [409, 'Check-in is not open'],
  overlapping_entry: [409, 'Overlaps an existing entry'],
  revision_conflict: [409, 'This was changed on another device'],
  invalid_check_in_code: [422, 'This is not one of our codes'],
  service_unavailable: [503, 'Server busy, try again'],
};

/** Each fault gets `processRequest()`, and returns the reply, or nothing to drop the connection. */
const FAKE_SERVER_FAULTS = {
  serviceUnavailable: () => buildError('service_unavailable', 'injected fault'),
  dropRequest: () => undefined,
  dropResponse(processRequest) {
    processRequest();
  },
};

function buildSuccess(body) {
  return { status: 200, body };
}

function buildError(code, detail, otherFields) {
  const [status, message] = ERRORS[code];
  return { status, body: { code, message, detail, ...otherFields } };
}

function buildSession() {
  return buildSuccess({ accessToken: ACCESS_TOKEN, refreshToken: REFRESH_TOKEN, user: USER });
}

function signIn(_state, { password }) {
  if (password !== TEST_PASSWORD) return buildError('invalid_credentials', 'password is wrong');
  return buildSession();
}

function refreshSession(_state, { refreshToken }) {
  if (refreshToken !== REFRESH_TOKEN) return buildError('invalid_token', 'refreshToken is unknown');
  return buildSession();
}

/** A repeated `writeId` gets its first reply again. `refusal` applies unless the revision is stale. */
function saveRecord({ repliesByWriteId }, records, { writeId, ...fields }, refusal) {
  function applyWrite() {
    const currentRevision = records.get(fields.id)?.revision ?? 0;
    if (fields.revision <= currentRevision) {
      const detail = `revision ${fields.revision} is not above ${currentRevision}`;
      return buildError('revision_conflict', detail, { currentRevision });
    }
    if (refusal) return refusal;

    records.set(fields.id, { ...fields, userId: USER.id, status: 'pending' });
    return buildSuccess(records.get(fields.id));
  }

  if (!repliesByWriteId.has(writeId)) repliesByWriteId.set(writeId, applyWrite());
  return repliesByWriteId.get(writeId);
}

function saveLog(state, logs, fields) {
  const createdAt = logs.get(fields.id)?.createdAt ?? dayjs().toISOString();
  return saveRecord(state, logs, {
    ...fields,
    userName: USER.displayName,
    programId: USER.programId,
    createdAt,
  });
}

function saveProcedureLog(state, fields) {
  return saveLog(state, state.procedureLogs, {
    notes: '',
    ...fields,
    procedureType: 'Central line',
    isImported: false,
  });
}

function savePatientLog(state, fields) {
  return saveLog(state, state.patientLogs, fields);
}

function saveDutyEntry(state, entry) {
  const overlappedEntry = [...state.dutyEntries.values()].find(
    ({ id, start, end }) =>
      id !== entry.id && dayjs(start).isBefore(entry.end) && dayjs(end).isAfter(entry.start),
  );
  const refusal =
    overlappedEntry &&
    buildError('overlapping_entry', `entry ${entry.id} overlaps ${overlappedEntry.id}`);
  return saveRecord(state, state.dutyEntries, entry, refusal);
}

function recordAttendance({ conferences, attendance }, { sessionId, qrToken, code }) {
  const conference = conferences.find((candidate) =>
    code ? candidate.code === code : candidate.id === sessionId && candidate.qrToken === qrToken,
  );
  if (!conference) return buildError('invalid_check_in_code', 'code or qrToken is unknown');

  const { id, title, start } = conference;
  if (attendance.has(id)) return buildError('already_checked_in', `user attends conference ${id}`);

  const minutesSinceStart = dayjs().diff(start, 'minute', true);
  if (
    minutesSinceStart < -CHECK_IN_MINUTES_BEFORE_START ||
    minutesSinceStart > CHECK_IN_MINUTES_AFTER_START
  ) {
    return buildError('check_in_not_open', `conference ${id} starts at ${start}`);
  }

  attendance.set(id, {
    id: randomUUID(),
    sessionId: id,
    conferenceTitle: title,
    conferenceStart: start,
    isConferenceCancelled: false,
    userId: USER.id,
    userName: USER.displayName,
    userProgramId: USER.programId,
    recordedBy: USER.id,
    method: code ? 'code' : 'qr',
    at: dayjs().toISOString(),
  });
  return buildSuccess(attendance.get(id));
}

const HANDLERS = {
  'POST /auth/sign-in': signIn,
  'POST /auth/refresh': refreshSession,
  'POST /procedure-logs': saveProcedureLog,
  'POST /patient-logs': savePatientLog,
  'POST /duty-entries': saveDutyEntry,
  'POST /attendance': recordAttendance,
};

function routeRequest(state, { method, url, headers }, body) {
  const handler = HANDLERS[`${method} ${url}`];
  if (!handler) return buildError('not_found', `${method} ${url} is not implemented`);

  const isAuthorized =
    url.startsWith('/auth/') || headers.authorization === `Bearer ${ACCESS_TOKEN}`;
  if (!isAuthorized) return buildError('invalid_token', 'bearer token is missing or unknown');

  return body ? handler(state, body) : buildError('malformed_request', 'body is not JSON');
}

/**
 * Starts the server on a free loopback port. Its result exposes the stored records as maps, and
 * `injectFaults(...faults)`, which applies one of `FAKE_SERVER_FAULTS` to each of the next requests.
 *
 * @param {{ conferences?: { id: string, title: string, start: string, code: string, qrToken: string }[] }} [options]
 */
async function startFakeServer({ conferences = [] } = {}) {
  const pendingFaults = [];
  const state = {
    conferences,
    attendance: new Map(),
    dutyEntries: new Map(),
    patientLogs: new Map(),
    procedureLogs: new Map(),
    repliesByWriteId: new Map(),
  };

  const server = http.createServer(async (request, response) => {
    const body = await readJson(request).catch(() => null);
    const processRequest = () => routeRequest(state, request, body);
    const fault = pendingFaults.shift();

    const reply = fault ? fault(processRequest) : processRequest();
    if (!reply) return response.destroy();
    response
      .writeHead(reply.status, { 'content-type': 'application/json' })
      .end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...state,
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    injectFaults: (...faults) => pendingFaults.push(...faults),
    stopServer: () => server.close().closeAllConnections(),
  };
}

module.exports = { FAKE_SERVER_FAULTS, startFakeServer };
