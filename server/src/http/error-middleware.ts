import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { ApiError, type Problem } from './api-error.js';
import { isOutage } from './outage.js';

const OUTAGE_RETRY_SECONDS = 5;

/** Express marks its own errors, such as a malformed escape in the path, with a 4xx status. */
function isClientError(error: unknown): boolean {
  return error instanceof Error && 'status' in error && String(error.status).startsWith('4');
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) return new ApiError('invalid_request', 'request is malformed');
  if (isOutage(error)) {
    return new ApiError('service_unavailable', 'the database or the media store is unavailable', {
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  }
  return new ApiError('internal_error', 'unexpected error; see the server log');
}

export function sendProblem(response: Response, { status, code, message }: ApiError): void {
  const problem: Problem = { title: STATUS_CODES[status] ?? code, status, code, detail: message };
  response.type('application/problem+json').json(problem);
}

/** Logs server faults and sets the status. `sendBody` writes the error in the caller's format. */
export function createErrorMiddleware(
  logger: Logger,
  sendBody: (response: Response, error: ApiError) => void,
): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) logger.error({ error, path: request.path }, 'request failed');
    if (response.headersSent) return next(apiError);
    if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds));
    if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
    sendBody(response.status(apiError.status).set('Cache-Control', 'no-store'), apiError);
  };
}
