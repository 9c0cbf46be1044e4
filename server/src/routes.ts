import type { Route } from './http/route.js';
import { aiJobRoutes } from './modules/ai-jobs/ai-job.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { catalogRoutes } from './modules/catalog/catalog.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...aiJobRoutes,
  ...catalogRoutes,
  ...healthRoutes,
];
