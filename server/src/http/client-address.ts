import type { Request } from 'express';

/** Express has no address for a request whose socket has already closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown';
}
