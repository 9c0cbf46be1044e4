import { z } from 'zod';
import { emptyResponse } from '../../src/http/responses.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { findOrCreateUser } from '../../src/modules/account/user.service.js';
import { emailSchema } from '../../src/modules/auth/auth.schemas.js';
import type { GarmentImageLoader } from './garment-images.js';
import { seedDemoCloset } from './seed-demo-closet.js';

export function createDemoClosetRoute(loadGarmentImages: GarmentImageLoader): Route {
  return definePublicRoute(
    {
      operationId: 'seedDemoCloset',
      method: 'post',
      path: '/dev/demo-closet',
      summary: 'Give an account the demo closet, and create the account if it is missing',
      request: { body: z.object({ email: emailSchema }) },
      response: emptyResponse,
    },
    async ({ body }, services) => {
      const user = await findOrCreateUser(services.database, body.email);
      await seedDemoCloset(services, user.id, loadGarmentImages);
    },
  );
}
