import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { definePublicRoute } from '../../http/route.js';

const getHealthRoute = definePublicRoute(
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the API can reach its database',
    request: {},
    response: defineJsonResponse(z.object({ status: z.literal('ok') })),
  },
  async (_input, { database }) => {
    await database.execute(sql`select 1`);
    return { status: 'ok' as const };
  },
);

export const healthRoutes = [getHealthRoute];
