import { Router } from 'express';
import { createPageRouter } from '../../pages/page-router.js';
import type { ApiServices } from '../../services.js';
import { CONSOLE_PATH, requireModerator } from './console-session.js';
import { createModerationPages } from './moderation.pages.js';
import { createSignInPages } from './sign-in.pages.js';

export function createConsoleRouter(services: ApiServices): Router {
  const pages = Router()
    .use(createSignInPages(services))
    .use(requireModerator(services))
    .use(createModerationPages(services));
  return createPageRouter(services, CONSOLE_PATH, pages);
}
