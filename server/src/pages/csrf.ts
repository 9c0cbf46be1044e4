import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { COOKIE_OPTIONS, readCookie, SESSION_COOKIE_NAME } from './cookies.js';

const BROWSER_COOKIE_NAME = 'pleat_browser';

const formSchema = z.object({ csrfToken: z.string() });

function isEqualToken(actualToken: string, expectedToken: string): boolean {
  const [actual, expected] = [Buffer.from(actualToken), Buffer.from(expectedToken)];
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/**
 * The signed double-submit cookie pattern. A POST must carry the token that `views/csrf.eta` puts
 * into a form, which is bound to the browser and, after sign-in, to its session.
 */
export function createCsrfProtection(secretKey: string): RequestHandler {
  return (request, response, next) => {
    const browserId = readCookie(request, BROWSER_COOKIE_NAME) || randomUUID();
    response.cookie(BROWSER_COOKIE_NAME, browserId, COOKIE_OPTIONS);
    const token = createHmac('sha256', secretKey)
      .update(`csrf:${browserId}:${readCookie(request, SESSION_COOKIE_NAME)}`)
      .digest('base64url');
    response.locals.csrfToken = token;

    const submittedToken = formSchema.safeParse(request.body).data?.csrfToken ?? '';
    if (request.method === 'POST' && !isEqualToken(submittedToken, token)) {
      throw new ApiError('form_expired', 'csrfToken is missing or belongs to another session');
    }
    next();
  };
}
