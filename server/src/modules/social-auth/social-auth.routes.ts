import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { definePublicRoute } from '../../http/route.js';
import { newSessionSchema } from '../auth/auth.schemas.js';
import { issueNonce } from './nonce.service.js';
import { signInWithApple, signInWithGoogle } from './social-auth.service.js';

const MAX_CREDENTIAL_LENGTH = 10_000;

const credentialSchema = z.string().min(1).max(MAX_CREDENTIAL_LENGTH);

const nonceRoute = definePublicRoute(
  {
    operationId: 'createSignInNonce',
    method: 'post',
    path: '/auth/nonce',
    summary: 'Issue the single-use nonce that the app passes to Sign in with Apple',
    request: {},
    response: defineJsonResponse(z.object({ nonce: z.string() })),
    rateLimit: 'signIn',
  },
  async (_input, services) => ({ nonce: await issueNonce(services) }),
);

const appleRoute = definePublicRoute(
  {
    operationId: 'signInWithApple',
    method: 'post',
    path: '/auth/apple',
    summary: "Exchange Apple's ID token for a session",
    request: { body: z.object({ idToken: credentialSchema, authorizationCode: credentialSchema }) },
    response: defineJsonResponse(newSessionSchema),
    errors: ['invalid_identity', 'email_not_verified'],
    rateLimit: 'signIn',
  },
  ({ body }, services) => signInWithApple(services, body.idToken, body.authorizationCode),
);

const googleRoute = definePublicRoute(
  {
    operationId: 'signInWithGoogle',
    method: 'post',
    path: '/auth/google',
    summary: "Exchange Google's ID token for a session",
    request: { body: z.object({ idToken: credentialSchema }) },
    response: defineJsonResponse(newSessionSchema),
    errors: ['invalid_identity', 'email_not_verified'],
    rateLimit: 'signIn',
  },
  ({ body }, services) => signInWithGoogle(services, body.idToken),
);

export const socialAuthRoutes = [nonceRoute, appleRoute, googleRoute];
