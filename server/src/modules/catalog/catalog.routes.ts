import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { catalogEntrySchema } from './catalog.schemas.js';
import { listCatalogEntries } from './catalog.service.js';

// Express derives the ETag from the body and answers a matching If-None-Match itself.
const getCatalogRoute = defineRoute(
  {
    operationId: 'getCatalog',
    method: 'get',
    path: '/catalog',
    summary: 'List the approved brands and materials. Answers 304 to a matching If-None-Match.',
    request: {},
    response: defineJsonResponse(z.object({ entries: z.array(catalogEntrySchema) })),
  },
  async ({ response }, { database }) => {
    response.set('Cache-Control', 'private, no-cache');
    return { entries: await listCatalogEntries(database) };
  },
);

export const catalogRoutes = [getCatalogRoute];
