import { Router } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../../http/client-address.js';
import { parseInput } from '../../http/validation.js';
import { COOKIE_OPTIONS, readCookie, SESSION_COOKIE_NAME } from '../../pages/cookies.js';
import { submitForm } from '../../pages/form-errors.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { findUserByEmail } from '../account/user.service.js';
import { emailSchema, signInCodeSchema } from '../auth/auth.schemas.js';
import { createSession, revokeSession } from '../auth/session.service.js';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-code.service.js';
import {
  assertModerator,
  CONSOLE_PATH,
  SESSION_LIFETIME_MS,
  SIGN_IN_PATH,
} from './console-session.js';

const SESSION_COOKIE_OPTIONS = { ...COOKIE_OPTIONS, path: CONSOLE_PATH };

const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export function createSignInPages(services: ApiServices): Router {
  const { database, rateLimiter } = services;
  const router = Router();

  router.get('/sign-in', (_request, response) => renderPage(response, 'console/sign-in'));

  router.post('/sign-in', async (request, response) => {
    const form = parseInput(emailFormSchema, request.body);
    await submitForm(response, 'console/sign-in', form, async () => {
      await rateLimiter.consume('signIn', getClientAddress(request));
      // Any address gets a code, so that the page does not reveal who is a moderator.
      const email = parseInput(emailSchema, form.email);
      await sendSignInCode(services, email);
      renderPage(response, 'console/code', { email });
    });
  });

  router.post('/verify', async (request, response) => {
    const { email, code } = parseInput(codeFormSchema, request.body);
    await submitForm(response, 'console/code', { email }, async () => {
      await rateLimiter.consume('signIn', getClientAddress(request));
      await consumeSignInCode(services, email, code);
      const user = await findUserByEmail(database, email);
      assertModerator(user);
      const { token } = await createSession(services, user);
      response.cookie(SESSION_COOKIE_NAME, token, {
        ...SESSION_COOKIE_OPTIONS,
        maxAge: SESSION_LIFETIME_MS,
      });
      response.redirect(303, CONSOLE_PATH);
    });
  });

  router.post('/sign-out', async (request, response) => {
    await revokeSession(database, readCookie(request, SESSION_COOKIE_NAME));
    response.clearCookie(SESSION_COOKIE_NAME, SESSION_COOKIE_OPTIONS).redirect(303, SIGN_IN_PATH);
  });

  return router;
}
