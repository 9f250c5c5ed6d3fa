import { ERROR_CODES } from './errors';
import { defineQuery } from './queryDefinitions';
import { RESOURCES } from '../constants/resources';

/** @typedef {import('./apiTypes').SessionResponse} SessionResponse */
/** @typedef {import('axios').AxiosInstance} Client */

/**
 * @param {Client} httpClient
 * @param {import('./apiTypes').SignInRequest} request
 * @returns {Promise<SessionResponse>}
 */
export function postSignIn(httpClient, { institutionCode, username, password }) {
  return httpClient.post('/auth/sign-in', { institutionCode, username, password });
}

/**
 * @param {Client} httpClient
 * @param {import('./apiTypes').SetPasswordRequest} request
 * @returns {Promise<SessionResponse>}
 */
export function postSetPassword(httpClient, { institutionCode, username, setupCode, password }) {
  return httpClient.post('/auth/set-password', { institutionCode, username, setupCode, password });
}

/**
 * Signs in silently: with the refresh token and, if that is rejected, with the password.
 *
 * @param {Client} httpClient
 * @param {{ refreshToken: string } & Partial<import('./apiTypes').SignInRequest>} credentials
 * @returns {Promise<SessionResponse | null>} Null if the server rejects the credentials.
 */
export async function requestNewTokens(httpClient, credentials) {
  const response = await httpClient
    .post('/auth/refresh', { refreshToken: credentials.refreshToken })
    .catch(ignoreErrorCode(ERROR_CODES.invalidToken));
  if (response || !credentials.password) return response;

  return postSignIn(httpClient, credentials).catch(ignoreErrorCode(ERROR_CODES.invalidCredentials));
}

/**
 * Ends the server's session. It starts from the refresh token, as the access token may be stale.
 *
 * @param {Client} httpClient
 * @param {string} refreshToken
 */
export async function postSignOut(httpClient, refreshToken) {
  const { accessToken } = await httpClient.post('/auth/refresh', { refreshToken });
  await httpClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

/**
 * @param {Client} apiClient
 * @param {import('./apiTypes').ChangePasswordRequest} request
 */
export function changePassword(apiClient, request) {
  return apiClient.post('/auth/change-password', request);
}

/** Data: {@link import('./apiTypes').User} */
export function getCurrentUserQuery() {
  return defineQuery({ path: '/me', resources: [RESOURCES.users] });
}

function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}
