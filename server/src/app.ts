import express, { type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from './http/api-error.js';
import { createErrorMiddleware, sendProblem } from './http/error-middleware.js';
import { createRequestLog } from './http/request-log.js';
import { createRouter } from './http/router.js';
import { createAccountDeletionPages } from './modules/account-deletion/account-deletion.pages.js';
import { createConsoleRouter } from './modules/console/console.router.js';
import { createLegalPages } from './modules/legal/legal.pages.js';
import { createStaticRouter } from './pages/static-files.js';
import { routes } from './routes.js';
import type { ApiServices } from './services.js';

export function createApp(services: ApiServices): Express {
  const app = express();
  app.set('trust proxy', services.settings.trustedProxyCount);
  app.use(createRequestLog(services.logger));
  app.use(helmet());
  app.use(createRouter(routes, services));
  app.use(createStaticRouter());
  app.use(createConsoleRouter(services));
  app.use(createLegalPages(services));
  app.use(createAccountDeletionPages(services));
  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorMiddleware(services.logger, sendProblem));
  return app;
}
