/**
 * @param {import('axios').AxiosInstance} httpClient
 * @param {import('./apiTypes').ForgotPasswordRequest} request
 * @returns {Promise<import('./apiTypes').ForgotPasswordResponse>}
 */
export function requestPasswordReset(httpClient, request) {
  return httpClient.post('/auth/forgot-password', request);
}
