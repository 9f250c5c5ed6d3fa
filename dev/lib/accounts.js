// Creates programs and accounts as an operator and a coordinator would: by command line and API.
const { create: createAxios } = require('axios');

const { TEST_PASSWORD } = require('../testLogins');
const { runServerCommand } = require('./server');

/** Returns an axios instance that resolves with the response body and rejects with its detail. */
function createApi(server, accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const api = createAxios({ baseURL: server.baseUrl, headers, proxy: false });

  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const error = new Error(
        `${config.method.toUpperCase()} ${config.url}: ${response?.data?.detail ?? message}`,
      );
      throw Object.assign(error, { status: response?.status, code: response?.data?.code });
    },
  );
  return api;
}

/** An account is the User record, its credentials, and `api`, a client signed in as that user. */
async function startSession(server, path, credentials) {
  const { institutionCode } = credentials;
  const { user, accessToken, refreshToken } = await createApi(server).post(path, {
    ...credentials,
    password: TEST_PASSWORD,
  });
  return {
    ...user,
    institutionCode,
    password: TEST_PASSWORD,
    accessToken,
    refreshToken,
    api: createApi(server, accessToken),
  };
}

function signInAccount(server, { institutionCode, username }) {
  return startSession(server, '/auth/sign-in', { institutionCode, username });
}

async function createInstitution(server, { code, name }) {
  await runServerCommand(server, ['create-institution', `--code=${code}`, `--name=${name}`]);
}

/** Returns the setup code of the new program's first administrator. */
function runCreateProgram(server, { institutionCode, name, timeZone, adminUsername, adminName }) {
  return runServerCommand(server, [
    'create-program',
    `--institution-code=${institutionCode}`,
    `--name=${name}`,
    `--time-zone=${timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone}`,
    `--admin-username=${adminUsername}`,
    `--admin-name=${adminName}`,
  ]);
}

/** Returns the account of the new program's first administrator. */
async function createProgram(server, program) {
  return startSession(server, '/auth/set-password', {
    institutionCode: program.institutionCode,
    username: program.adminUsername,
    setupCode: await runCreateProgram(server, program),
  });
}

/** Adds `newUser` to the program of `admin`, sets their password, and returns their account. */
async function createAccount(server, admin, newUser) {
  const { username, setupCode } = await admin.api.post('/admin/users', newUser);
  return startSession(server, '/auth/set-password', {
    institutionCode: admin.institutionCode,
    username,
    setupCode,
  });
}

/** Returns what the app's credential store holds after `account` signs in with Remember me. */
function buildStoredCredentials({ id, institutionCode, username, password, refreshToken }) {
  return { userId: id, institutionCode, username, password, refreshToken, failureCount: 0 };
}

module.exports = {
  buildStoredCredentials,
  createAccount,
  createApi,
  createInstitution,
  createProgram,
  runCreateProgram,
  signInAccount,
};
