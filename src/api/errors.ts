import type { components } from '../generated/api';

export type ApiErrorCode = components['schemas']['ErrorCode'];

/** The request timed out, did not reach the server, or lost its response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(
    readonly isTimeout: boolean,
    cause: unknown,
  ) {
    super(isTimeout ? 'The request timed out' : 'The connection failed', { cause });
  }
}

/** The server answered with a status of 400 or above. `code` is null when a proxy answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: ApiErrorCode | null,
    detail: string,
  ) {
    super(`HTTP ${status} ${code ?? 'without a problem document'}: ${detail}`);
  }
}

/** True when repeating the same request, with a valid session, would give the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status >= 500) return false;
  return error.status === 429
    ? error.code === 'quota_exhausted'
    : ![401, 408].includes(error.status);
}

export function isSessionEnded(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}
