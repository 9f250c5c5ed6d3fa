import { HttpStatusCode, create as createAxios, isCancel } from 'axios';

import { createOfflineError, createResponseError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

function isApiResponse({ status, headers, config, data }) {
  if (config.responseType) return !headers['content-type']?.includes('text/html');
  return status === HttpStatusCode.NoContent || (typeof data === 'object' && data !== null);
}

/**
 * Creates an axios instance without credentials. It resolves with the response body, rejects with
 * an `ApiError`, and records in `networkStore` whether the server is reachable.
 *
 * @param {object} options
 * @param {string} options.apiBaseUrl
 * @param {import('zustand').StoreApi<object>} options.networkStore
 * @param {(error: Error, config?: object) => Promise<unknown>} [options.handleError] Can recover.
 * @returns {import('axios').AxiosInstance}
 */
export function createHttpClient({
  apiBaseUrl,
  networkStore,
  handleError = (error) => Promise.reject(error),
}) {
  const httpClient = createAxios({ baseURL: apiBaseUrl, timeout: REQUEST_TIMEOUT_MS });

  function handleFailure(response) {
    const error = createResponseError(response);
    networkStore.setState({ isServerUnreachable: error.isOffline });
    return handleError(error, response?.config);
  }

  httpClient.interceptors.request.use((config) => {
    if (networkStore.getState().isDisconnected) throw createOfflineError();
    return config;
  });

  httpClient.interceptors.response.use(
    (response) => {
      if (!isApiResponse(response)) return handleFailure(response);
      networkStore.setState({ isServerUnreachable: false });
      return response.status === HttpStatusCode.NoContent ? null : response.data;
    },
    (error) => {
      if (!error.isAxiosError || isCancel(error)) throw error;
      return handleFailure(error.response);
    },
  );

  return httpClient;
}
