import type { Request, RequestHandler } from 'express';
import { ApiError } from '../../http/api-error.js';
import { readBearerToken } from '../../http/bearer-token.js';
import { readCookie, SESSION_COOKIE_NAME } from '../../pages/cookies.js';
import type { CoreServices } from '../../services.js';
import { HOUR_MS } from '../../units.js';
import { findUserById } from '../account/user.service.js';
import type { User } from '../account/user.table.js';
import { findSession } from '../auth/session.service.js';

export const CONSOLE_PATH = '/console';
export const SIGN_IN_PATH = `${CONSOLE_PATH}/sign-in`;
export const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export interface ConsoleLocals {
  moderator: User;
}

/** Handles a request that `requireModerator` has admitted. */
export type ConsoleHandler = RequestHandler<
  Request['params'],
  unknown,
  unknown,
  Request['query'],
  ConsoleLocals
>;

export function assertModerator(user: User | undefined): asserts user is User {
  if (user?.role !== 'moderator') throw new ApiError('forbidden', 'role must be moderator');
}

/** Reads the role on every request, so that revoking it takes effect at once. */
export function requireModerator({
  database,
  clock,
}: Pick<CoreServices, 'database' | 'clock'>): ConsoleHandler {
  return async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE_NAME) || readBearerToken(request);
    const session = await findSession(database, token);
    if (!session?.userId) return response.redirect(303, SIGN_IN_PATH);

    const user = await findUserById(database, session.userId);
    assertModerator(user);
    const isExpired = clock.now().getTime() - session.createdAt.getTime() > SESSION_LIFETIME_MS;
    if (isExpired) return response.redirect(303, SIGN_IN_PATH);

    response.locals.moderator = user;
    next();
  };
}
