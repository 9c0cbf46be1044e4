import cookieParser from 'cookie-parser';
import express, { Router } from 'express';
import { ApiError } from '../http/api-error.js';
import { getClientNetwork } from '../http/client-network.js';
import { createErrorMiddleware } from '../http/error-middleware.js';
import type { ApiServices } from '../services.js';
import { createCsrfProtection } from './csrf.js';
import { getErrorText } from './error-text.js';
import { renderPage } from './render-page.js';

/**
 * Serves `pages` below `basePath`, with form parsing, CSRF protection, a rate limit and errors as
 * HTML. The paths within `pages` are relative to `basePath`.
 */
export function createPageRouter(services: ApiServices, basePath: string, pages: Router): Router {
  return Router().use(
    basePath,
    Router()
      .use(async (request, _response, next) => {
        await services.rateLimiter.consume('publicRequest', getClientNetwork(request));
        next();
      })
      .use(cookieParser(), express.urlencoded(), createCsrfProtection(services.settings.secretKey))
      .use(pages)
      .use((request) => {
        throw new ApiError('not_found', `no page matches ${request.method} ${request.path}`);
      })
      .use(
        createErrorMiddleware(services.logger, (response, error) => {
          renderPage(response, 'error', { ...getErrorText(error.code), basePath });
        }),
      ),
  );
}
