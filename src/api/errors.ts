import type { ErrorBody } from './generated';

/** `status` is null when no response arrived. `message` is empty unless the server sent its error body. */
export type ApiError = ErrorBody & { status: number | null };

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'fieldErrors' in error;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error) && error.code === code;
}

/** A refusal is final: sending the same request again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || error.status === null) {
    return false;
  }
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}
