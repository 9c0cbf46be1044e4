import type { Route } from './http/route.js';
import { accountDeletionRoutes } from './modules/account-deletion/account-deletion.routes.js';
import { aiJobRoutes } from './modules/ai-jobs/ai-job.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { billingRoutes } from './modules/billing/billing.routes.js';
import { catalogRoutes } from './modules/catalog/catalog.routes.js';
import { exportRoutes } from './modules/export/export.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { socialAuthRoutes } from './modules/social-auth/social-auth.routes.js';
import { syncRoutes } from './modules/sync/sync.routes.js';
import { cityRoutes } from './modules/cities/city.routes.js';
import { weatherRoutes } from './modules/weather/weather.routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...socialAuthRoutes,
  ...accountDeletionRoutes,
  ...exportRoutes,
  ...billingRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...aiJobRoutes,
  ...catalogRoutes,
  ...weatherRoutes,
  ...cityRoutes,
  ...healthRoutes,
];
