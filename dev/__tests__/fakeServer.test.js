const { randomUUID } = require('node:crypto');

const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const { create: createAxios } = require('axios');
const dayjs = require('dayjs');

const openApiDocument = require('../../server/openapi.json');
const { FAKE_SERVER_FAULTS, startFakeServer } = require('../fakeServer');
const { TEST_PASSWORD } = require('../testLogins');

const ajv = addFormats(new Ajv({ strict: false }));

const LOG_FIELDS = { date: '2026-03-10', ageBand: '18_64' };
const WRITE_FIELDS = {
  '/procedure-logs': { ...LOG_FIELDS, procedureTypeId: randomUUID(), role: 'performed', notes: '' },
  '/patient-logs': { ...LOG_FIELDS, setting: 'icu', diagnosis: 'Sepsis' },
  '/duty-entries': {
    start: '2026-03-10T07:00:00Z',
    end: '2026-03-10T19:00:00Z',
    shiftType: 'regular',
  },
};

let server;
let client;

beforeEach(async () => {
  server = await startFakeServer();
  client = createAxios({ baseURL: server.baseUrl, proxy: false, validateStatus: null });
  const { data } = await postAndValidate('/auth/sign-in', { password: TEST_PASSWORD });
  client.defaults.headers.Authorization = `Bearer ${data.accessToken}`;
});

afterEach(() => server.stopServer());

/** Sends a request, and asserts that the response matches its schema in the OpenAPI document. */
async function postAndValidate(path, body) {
  const { status, data } = await client.post(path, body);
  const { responses } = openApiDocument.paths[path].post;
  const { schema } = (responses[status] ?? responses.default).content['application/json'];

  ajv.validate({ ...schema, components: openApiDocument.components }, data);
  expect(ajv.errors).toBeNull();
  return { status, data };
}

function buildWrite(path) {
  return { id: randomUUID(), writeId: randomUUID(), revision: 1, ...WRITE_FIELDS[path] };
}

function addConference(minutesUntilStart) {
  const start = dayjs().add(minutesUntilStart, 'minute').toISOString();
  const conference = {
    id: randomUUID(),
    title: 'Grand Rounds',
    start,
    code: 'K7M2QX',
    qrToken: 'token',
  };
  server.conferences.push(conference);
  return conference;
}

test('answers any other password with 401', async () => {
  const response = await postAndValidate('/auth/sign-in', { password: 'not the password' });

  expect(response).toMatchObject({ status: 401, data: { code: 'invalid_credentials' } });
});

test('refuses a write without the access token', async () => {
  delete client.defaults.headers.Authorization;

  const { status } = await postAndValidate('/patient-logs', buildWrite('/patient-logs'));

  expect(status).toBe(401);
});

test.each(Object.keys(WRITE_FIELDS))(
  '%s accepts the retry of a write whose response was lost',
  async (path) => {
    const write = buildWrite(path);
    server.injectFaults(FAKE_SERVER_FAULTS.dropResponse);
    await expect(client.post(path, write)).rejects.toMatchObject({ code: 'ECONNRESET' });

    const { data } = await postAndValidate(path, write);

    expect(data).toMatchObject({ id: write.id, revision: 1, status: 'pending' });
  },
);

test('refuses a stale revision', async () => {
  const write = buildWrite('/patient-logs');
  await postAndValidate('/patient-logs', write);

  const { data } = await postAndValidate('/patient-logs', { ...write, writeId: randomUUID() });

  expect(data).toMatchObject({ code: 'revision_conflict', currentRevision: 1 });
});

test('an injected 503 stores nothing', async () => {
  server.injectFaults(FAKE_SERVER_FAULTS.serviceUnavailable);

  const { status } = await postAndValidate('/procedure-logs', buildWrite('/procedure-logs'));

  expect(status).toBe(503);
  expect(server.procedureLogs.size).toBe(0);
});

test('refuses an overlapping duty entry', async () => {
  await postAndValidate('/duty-entries', buildWrite('/duty-entries'));

  const { data } = await postAndValidate('/duty-entries', buildWrite('/duty-entries'));

  expect(data.message).toBe('Overlaps an existing entry');
});

test('records a check-in once', async () => {
  const { id, qrToken, code } = addConference(10);

  const scan = await postAndValidate('/attendance', { sessionId: id, qrToken });
  const repeat = await postAndValidate('/attendance', { code });

  expect(scan.data).toMatchObject({ sessionId: id, method: 'qr' });
  expect(repeat.data.code).toBe('already_checked_in');
});

test.each([45, -75])(
  'refuses a check-in %d minutes before the start',
  async (minutesUntilStart) => {
    const { code } = addConference(minutesUntilStart);

    const { data } = await postAndValidate('/attendance', { code });

    expect(data.code).toBe('check_in_not_open');
  },
);
