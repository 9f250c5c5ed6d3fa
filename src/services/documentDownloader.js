import { HttpStatusCode } from 'axios';

import { ApiError, ERROR_CODES, createOfflineError, createResponseError } from './errors';
import { documentStrings } from '../i18n/documents';

/** @param {number} [status] Absent if the transfer itself failed. */
function createDownloadError(status) {
  if (status >= HttpStatusCode.InternalServerError) return createResponseError({ status });

  return status === HttpStatusCode.NotFound
    ? new ApiError({
        code: ERROR_CODES.notFound,
        message: documentStrings.noLongerAvailable,
        status,
      })
    : new ApiError({
        code: ERROR_CODES.invalidResponse,
        message: documentStrings.downloadInterrupted,
      });
}

/**
 * Downloads go straight to disk and bypass axios, so this does for them what `apiClient` does for
 * other requests: it sends the user's token, reauthenticates once, and rejects with an `ApiError`.
 *
 * @param {{ apiBaseUrl: string, fileStore: object, networkStore: object, session: object }} dependencies
 */
export function createDocumentDownloader({ apiBaseUrl, fileStore, networkStore, session }) {
  /**
   * @param {object} request
   * @param {import('./apiTypes').Document} request.document
   * @param {string} request.userId
   * @param {string} request.fileName Holds a partial file after a failure.
   * @param {AbortSignal} request.signal
   * @param {(fraction: number) => void} request.onProgress
   * @param {string} [rejectedToken]
   * @returns {Promise<void>}
   */
  async function downloadDocument(request, rejectedToken) {
    const { document, userId, fileName, signal, onProgress } = request;
    if (networkStore.getState().isDisconnected) throw createOfflineError();
    const accessToken = await session.getAccessToken({ userId, rejectedToken });

    let byteCount;
    try {
      byteCount = await fileStore.downloadFile(fileName, {
        url: `${apiBaseUrl}${document.url}`,
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress: (writtenCount) => onProgress(Math.min(writtenCount / document.byteCount, 1)),
      });
    } catch (error) {
      const canReauthenticate = error.status === HttpStatusCode.Unauthorized && !rejectedToken;
      if (canReauthenticate) return downloadDocument(request, accessToken);
      throw createDownloadError(error.status);
    }

    // A cut connection or a captive portal's page can look like a successful download.
    if (byteCount !== document.byteCount) throw createDownloadError();
  }

  return { downloadDocument };
}
