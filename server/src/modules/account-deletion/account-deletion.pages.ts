import { Router } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../../http/client-address.js';
import { parseInput } from '../../http/validation.js';
import { submitForm } from '../../pages/form-errors.js';
import { createPageRouter } from '../../pages/page-router.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { findUserByEmail } from '../account/user.service.js';
import { emailSchema, signInCodeSchema } from '../auth/auth.schemas.js';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-code.service.js';
import { deleteAccount } from './account-deletion.service.js';

const requestFormSchema = z.object({ email: z.string() });
const confirmFormSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** Google Play requires a way to delete an account without the app. */
export function createAccountDeletionPages(services: ApiServices): Router {
  const router = Router();

  router.get('/', (_request, response) => renderPage(response, 'account-deletion/request'));

  router.post('/code', async (request, response) => {
    const form = parseInput(requestFormSchema, request.body);
    await submitForm(response, 'account-deletion/request', form, async () => {
      await services.rateLimiter.consume('signIn', getClientAddress(request));
      const email = parseInput(emailSchema, form.email);
      await sendSignInCode(services, email);
      renderPage(response, 'account-deletion/confirm', { email });
    });
  });

  router.post('/confirm', async (request, response) => {
    const { email, code } = parseInput(confirmFormSchema, request.body);
    await submitForm(response, 'account-deletion/confirm', { email }, async () => {
      await services.rateLimiter.consume('signIn', getClientAddress(request));
      await consumeSignInCode(services, email, code);
      // Only the holder of the address learns whether it has an account.
      const user = await findUserByEmail(services.database, email);
      if (!user) return renderPage(response, 'account-deletion/no-account', { email });
      renderPage(response, 'account-deletion/deleted', await deleteAccount(services, user.id));
    });
  });

  return createPageRouter(services, '/delete-account', router);
}
