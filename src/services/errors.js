import { commonStrings } from '../i18n/common';

export const ERROR_CODES = {
  invalidCredentials: 'invalid_credentials',
  invalidToken: 'invalid_token',
  forbidden: 'forbidden',
  notFound: 'not_found',
  overlappingEntry: 'overlapping_entry',
  revisionConflict: 'revision_conflict',
  checkInNotOpen: 'check_in_not_open',
  alreadyCheckedIn: 'already_checked_in',
  invalidCheckInCode: 'invalid_check_in_code',
  // The last three never come from the server.
  noResponse: 'no_response',
  invalidResponse: 'invalid_response',
  sessionEnded: 'session_ended',
};

const FIRST_SERVER_ERROR_STATUS = 500;
// Unauthorized, Request Timeout and Too Many Requests say nothing about the request's content.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. `message` is always fit to show to the user. */
export class ApiError extends Error {
  /** @param {Partial<import('./apiTypes').ApiError> & { status?: number }} body */
  constructor({ code, message, field, currentRevision, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.currentRevision = currentRevision;
    // Undefined unless our API answered.
    this.status = status;
  }

  /** True if our API refused the request, so that sending it again would not help. */
  get isRefusal() {
    return (
      this.status < FIRST_SERVER_ERROR_STATUS && !TRANSIENT_CLIENT_STATUSES.includes(this.status)
    );
  }

  get isServerError() {
    return this.status >= FIRST_SERVER_ERROR_STATUS;
  }

  get isOffline() {
    return this.code === ERROR_CODES.noResponse;
  }
}

/** @returns {ApiError} */
export function createOfflineError() {
  return new ApiError({ code: ERROR_CODES.noResponse, message: commonStrings.needsConnection });
}

/** @returns {ApiError} */
export function createSessionEndedError() {
  return new ApiError({ code: ERROR_CODES.sessionEnded, message: commonStrings.sessionEnded });
}

/**
 * @param {{ status: number, data: unknown }} [response] Absent if the request got none.
 * @returns {ApiError}
 */
export function createResponseError(response) {
  const { status, data } = response ?? {};
  const isOurErrorBody = [data?.code, data?.message, data?.detail].every(
    (value) => typeof value === 'string',
  );

  if (status >= FIRST_SERVER_ERROR_STATUS) {
    const code = isOurErrorBody ? data.code : ERROR_CODES.invalidResponse;
    return new ApiError({ code, message: commonStrings.serverBusy, status });
  }
  // Any other foreign body comes from a captive portal or a proxy, so our API was not reached.
  return isOurErrorBody ? new ApiError({ ...data, status }) : createOfflineError();
}

/** A failed write to the phone's storage. */
export class StorageError extends Error {
  /** @param {unknown} cause */
  constructor(cause) {
    super(commonStrings.storageFailed, { cause });
    this.name = 'StorageError';
  }
}

/**
 * @param {unknown} error
 * @returns {string} Text for the user.
 */
export function getErrorMessage(error) {
  const hasUserMessage = error instanceof ApiError || error instanceof StorageError;
  return hasUserMessage ? error.message : commonStrings.unexpectedError;
}
