import type { CookieOptions, Request } from 'express';

export const SESSION_COOKIE_NAME = 'pleat_session';

export const COOKIE_OPTIONS: CookieOptions = { httpOnly: true, secure: true, sameSite: 'lax' };

/** Returns an empty string when the cookie is absent. */
export function readCookie(request: Request, name: string): string {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : '';
}
