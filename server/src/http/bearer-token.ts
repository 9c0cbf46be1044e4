import type { Request } from 'express';

/** Returns an empty string when `authorizationHeader` holds no bearer token. */
export function parseBearerToken(authorizationHeader: string | undefined): string {
  return /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? '';
}

export function readBearerToken(request: Request): string {
  return parseBearerToken(request.get('Authorization'));
}
