import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { Response } from 'express';

// `<%= %>` escapes its value. Only markup from another template may go through `<%~ %>`.
const templates = new Eta({
  views: fileURLToPath(new URL('../../views', import.meta.url)),
  autoEscape: true,
  cache: true,
});

/** Sends `views/<templateName>.eta`, whose `it` holds `data` and `response.locals`. */
export function renderPage(response: Response, templateName: string, data: object = {}): void {
  response
    .set('Cache-Control', 'no-store')
    .send(templates.render(templateName, { ...response.locals, ...data }));
}
