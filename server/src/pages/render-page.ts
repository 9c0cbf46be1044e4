import type { Response } from 'express';
import { templates } from './templates.js';

/** Sends `views/<templateName>.eta`, whose `it` holds `data` and `response.locals`. */
export function renderPage(response: Response, templateName: string, data: object = {}): void {
  response
    .set('Cache-Control', 'no-store')
    .send(templates.render(templateName, { ...response.locals, ...data }));
}
