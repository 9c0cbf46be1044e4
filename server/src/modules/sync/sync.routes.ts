import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { MEBIBYTE } from '../../units.js';
import { syncRequestSchema, syncResponseSchema } from './sync.schemas.js';
import { syncDevice } from './sync.service.js';

// The largest valid mutation, a cutout repair with every stroke at full length, is about 5 MB.
const MAX_SYNC_BODY_BYTES = 8 * MEBIBYTE;

const syncRoute = defineRoute(
  {
    operationId: 'sync',
    method: 'post',
    path: '/sync',
    summary: 'Apply mutations and read the next page of changes',
    request: { body: syncRequestSchema },
    maxBodyBytes: MAX_SYNC_BODY_BYTES,
    response: defineJsonResponse(syncResponseSchema),
    rateLimit: 'sync',
  },
  ({ userId, body }, services) => syncDevice(services, userId, body),
);

export const syncRoutes = [syncRoute];
