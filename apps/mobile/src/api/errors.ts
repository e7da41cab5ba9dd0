import type { ErrorResponse } from './generated';

const UNREACHABLE_MESSAGE =
  "Can't reach the server. Check your signal and try again.";

/** An error response of the API. Any other failure of a request has no answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(`request failed with status ${status}, code ${body.code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.body.code === code;
}

export function isSessionError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'session_expired') ||
    hasErrorCode(error, 'account_deactivated')
  );
}

/** Whether the server refused the request itself, so that a retry would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![408, 429].includes(error.status) &&
    !isSessionError(error)
  );
}

/** Returns the text to show the user for a failed request. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.body.message : UNREACHABLE_MESSAGE;
}
