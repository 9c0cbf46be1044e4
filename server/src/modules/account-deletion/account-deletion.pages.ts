import { Router } from 'express';
import { createPageRouter } from '../../pages/page-router.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { findUserByEmail } from '../account/user.service.js';
import { createCodeFormHandler, createEmailFormHandler } from '../auth/sign-in-code.forms.js';
import { deleteAccount } from './account-deletion.service.js';

const TEMPLATES = { emailForm: 'account-deletion/request', codeForm: 'account-deletion/confirm' };

/** Google Play requires a way to delete an account without the app. */
export function createAccountDeletionPages(services: ApiServices): Router {
  const router = Router();

  router.get('/', (_request, response) => renderPage(response, TEMPLATES.emailForm));

  router.post('/code', createEmailFormHandler(services, TEMPLATES));

  router.post(
    '/confirm',
    createCodeFormHandler(services, TEMPLATES, async (email, response) => {
      // Only the holder of the address learns whether it has an account.
      const user = await findUserByEmail(services.database, email);
      if (!user) return renderPage(response, 'account-deletion/no-account', { email });
      renderPage(response, 'account-deletion/deleted', await deleteAccount(services, user.id));
    }),
  );

  return createPageRouter(services, '/delete-account', router);
}
