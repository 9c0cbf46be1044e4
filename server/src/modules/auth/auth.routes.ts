import { z } from 'zod';
import { readBearerToken } from '../../http/bearer-token.js';
import { defineJsonResponse, emptyResponse } from '../../http/responses.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { findOrCreateUser } from '../account/user.service.js';
import { emailSchema, newSessionSchema, signInCodeSchema } from './auth.schemas.js';
import { createSession, revokeSession } from './session.service.js';
import { consumeSignInCode, sendSignInCode } from './sign-in-code.service.js';

const requestCodeRoute = definePublicRoute(
  {
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by e-mail',
    request: { body: z.object({ email: emailSchema }) },
    response: emptyResponse,
    errors: ['mail_unavailable'],
    rateLimit: 'signIn',
  },
  ({ body }, services) => sendSignInCode(services, body.email),
);

const verifyCodeRoute = definePublicRoute(
  {
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    request: { body: z.object({ email: emailSchema, code: signInCodeSchema }) },
    response: defineJsonResponse(newSessionSchema),
    errors: ['invalid_code'],
    rateLimit: 'signIn',
  },
  async ({ body }, services) => {
    await consumeSignInCode(services, body.email, body.code);
    return createSession(services, await findOrCreateUser(services.database, body.email));
  },
);

const signOutRoute = defineRoute(
  {
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current session',
    request: {},
    response: emptyResponse,
  },
  ({ request }, { database }) => revokeSession(database, readBearerToken(request)),
);

export const authRoutes = [requestCodeRoute, verifyCodeRoute, signOutRoute];
