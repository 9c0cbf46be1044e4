import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { idSchema } from '../../wardrobe/field.schemas.js';
import { aiJobRequestSchema, aiJobSchema } from './ai-job.schemas.js';
import { createAiJob, getAiJob } from './ai-job.service.js';

const createAiJobRoute = defineRoute(
  {
    operationId: 'createAiJob',
    method: 'post',
    path: '/ai/jobs',
    summary: 'Start an AI job',
    request: { body: aiJobRequestSchema },
    response: defineJsonResponse(aiJobSchema, 202),
    errors: [
      'subscription_required',
      'quota_exhausted',
      'not_found',
      'closet_incomplete',
      'seed_conflict',
    ],
    rateLimit: 'aiJob',
  },
  ({ userId, body }, services) => createAiJob(services, userId, body),
);

const getAiJobRoute = defineRoute(
  {
    operationId: 'getAiJob',
    method: 'get',
    path: '/ai/jobs/{id}',
    summary: 'Read the state of an AI job',
    request: { params: z.object({ id: idSchema }) },
    response: defineJsonResponse(aiJobSchema),
    errors: ['not_found'],
  },
  ({ userId, params }, { database }) => getAiJob(database, userId, params.id),
);

export const aiJobRoutes = [createAiJobRoute, getAiJobRoute];
