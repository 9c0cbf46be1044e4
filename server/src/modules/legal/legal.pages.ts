import { Router } from 'express';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { GIBIBYTE, MINUTE_MS } from '../../units.js';
import { MEDIA_PURGE_DELAY_MS } from '../account-deletion/media-purge.js';
import { PLAN_LIMITS } from '../billing/entitlement.service.js';

/** These pages have no form, and so set no cookie. */
export function createLegalPages({ settings }: Pick<ApiServices, 'settings'>): Router {
  const data = {
    ...PLAN_LIMITS,
    operatorName: settings.operatorName,
    supportEmail: settings.supportEmail,
    storageLimitGigabytes: Math.floor(settings.accountStorageLimitBytes / GIBIBYTE),
    purgeDelayMinutes: MEDIA_PURGE_DELAY_MS / MINUTE_MS,
  };
  return Router()
    .get('/terms', (_request, response) => renderPage(response, 'legal/terms', data))
    .get('/privacy', (_request, response) => renderPage(response, 'legal/privacy', data));
}
