import type { RequestHandler, Response } from 'express';
import { z } from 'zod';
import { getClientNetwork } from '../../http/client-network.js';
import { parseInput } from '../../http/validation.js';
import { handleFormSubmission } from '../../pages/form-errors.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { emailSchema, signInCodeSchema } from './auth.schemas.js';
import { consumeSignInCode, sendSignInCode } from './sign-in-code.service.js';

const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** The template names of the two pages on which a visitor proves an e-mail address. */
interface CodeFormTemplates {
  emailForm: string;
  codeForm: string;
}

/** Sends a code to any address, so that the page reveals no account or role. */
export function createEmailFormHandler(
  services: ApiServices,
  templates: CodeFormTemplates,
): RequestHandler {
  return async (request, response) => {
    const form = parseInput(emailFormSchema, request.body);
    await handleFormSubmission(response, templates.emailForm, form, async () => {
      await services.rateLimiter.consume('signIn', getClientNetwork(request));
      const email = parseInput(emailSchema, form.email);
      await sendSignInCode(services, email);
      renderPage(response, templates.codeForm, { email });
    });
  };
}

/** Calls `onVerified` after a correct code, and shows the code form again after any refusal. */
export function createCodeFormHandler(
  services: ApiServices,
  templates: CodeFormTemplates,
  onVerified: (email: string, response: Response) => Promise<void>,
): RequestHandler {
  return async (request, response) => {
    const { email, code } = parseInput(codeFormSchema, request.body);
    await handleFormSubmission(response, templates.codeForm, { email }, async () => {
      await services.rateLimiter.consume('signIn', getClientNetwork(request));
      await consumeSignInCode(services, email, code);
      await onVerified(email, response);
    });
  };
}
