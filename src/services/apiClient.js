import { ERROR_CODES } from './errors';
import { createHttpClient } from './httpClient';

/**
 * Creates the client for signed-in requests. A request belongs to one user (`config.userId`, by
 * default the current one), never carries another's token, and reauthenticates at most once.
 *
 * @param {{ apiBaseUrl: string, networkStore: object, session: object }} dependencies
 * @returns {import('axios').AxiosInstance} Resolves with the response body.
 */
export function createApiClient({ apiBaseUrl, networkStore, session }) {
  const apiClient = createHttpClient({ apiBaseUrl, networkStore, handleError: retryExpiredToken });

  apiClient.interceptors.request.use(async (config) => {
    config.userId ??= session.getUserId();
    config.accessToken = await session.getAccessToken(config);
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  });

  async function retryExpiredToken(error, config) {
    if (error.code !== ERROR_CODES.invalidToken || config.rejectedToken) throw error;
    return apiClient.request({ ...config, rejectedToken: config.accessToken });
  }

  return apiClient;
}
