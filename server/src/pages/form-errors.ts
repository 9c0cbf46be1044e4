import type { Response } from 'express';
import { ApiError } from '../http/api-error.js';
import { getErrorText } from './error-text.js';
import { renderPage } from './render-page.js';

/** Runs `submit`. When that is refused, shows the form again with `data` and an `errorMessage`. */
export async function handleFormSubmission(
  response: Response,
  templateName: string,
  data: object,
  submit: () => Promise<void>,
): Promise<void> {
  try {
    await submit();
  } catch (error) {
    // A server fault goes on to the error middleware, which logs it.
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    const errorMessage = getErrorText(error.code).message;
    renderPage(response.status(error.status), templateName, { ...data, errorMessage });
  }
}
