import { Router } from 'express';
import { COOKIE_OPTIONS, readCookie, SESSION_COOKIE_NAME } from '../../pages/cookies.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { findUserByEmail } from '../account/user.service.js';
import { createSession, revokeSession } from '../auth/session.service.js';
import { createCodeFormHandler, createEmailFormHandler } from '../auth/sign-in-code.forms.js';
import {
  assertModerator,
  CONSOLE_PATH,
  SESSION_LIFETIME_MS,
  SIGN_IN_PATH,
} from './console-session.js';

const SESSION_COOKIE_OPTIONS = { ...COOKIE_OPTIONS, path: CONSOLE_PATH };

const TEMPLATES = { emailForm: 'console/sign-in', codeForm: 'console/code' };

export function createSignInPages(services: ApiServices): Router {
  const { database } = services;
  const router = Router();

  router.get('/sign-in', (_request, response) => renderPage(response, TEMPLATES.emailForm));

  router.post('/sign-in', createEmailFormHandler(services, TEMPLATES));

  router.post(
    '/verify',
    createCodeFormHandler(services, TEMPLATES, async (email, response) => {
      const user = await findUserByEmail(database, email);
      assertModerator(user);
      const { token } = await createSession(services, user);
      response.cookie(SESSION_COOKIE_NAME, token, {
        ...SESSION_COOKIE_OPTIONS,
        maxAge: SESSION_LIFETIME_MS,
      });
      response.redirect(303, CONSOLE_PATH);
    }),
  );

  router.post('/sign-out', async (request, response) => {
    await revokeSession(database, readCookie(request, SESSION_COOKIE_NAME));
    response.clearCookie(SESSION_COOKIE_NAME, SESSION_COOKIE_OPTIONS).redirect(303, SIGN_IN_PATH);
  });

  return router;
}
