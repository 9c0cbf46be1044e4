import { z } from 'zod';
import { defineJsonResponse, emptyResponse, imageResponse } from './http/responses.js';
import type { Route } from './http/route.js';
import { aiJobRequestSchema, aiJobSchema } from './modules/ai-jobs/ai-job.schemas.js';
import { emailSchema, newSessionSchema, signInCodeSchema } from './modules/auth/auth.schemas.js';
import { catalogEntrySchema } from './modules/catalog/catalog.schemas.js';
import { mediaSizeSchema, uploadSchema } from './modules/media/media.schemas.js';
import { syncRequestSchema, syncResponseSchema } from './modules/sync/sync.schemas.js';
import { idSchema, mediaKeySchema } from './wardrobe/field.schemas.js';

export const routes: Route[] = [
  {
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by e-mail',
    isPublic: true,
    request: { body: z.object({ email: emailSchema }) },
    response: emptyResponse,
    errors: ['mail_unavailable'],
  },
  {
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    isPublic: true,
    request: { body: z.object({ email: emailSchema, code: signInCodeSchema }) },
    response: defineJsonResponse(newSessionSchema),
    errors: ['invalid_code'],
  },
  {
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current session',
    isPublic: false,
    request: {},
    response: emptyResponse,
  },
  {
    operationId: 'sync',
    method: 'post',
    path: '/sync',
    summary: 'Apply mutations and read the next page of changes',
    isPublic: false,
    request: { body: syncRequestSchema },
    response: defineJsonResponse(syncResponseSchema),
  },
  {
    operationId: 'uploadMedia',
    method: 'post',
    path: '/media',
    summary: 'Upload an image',
    isPublic: false,
    bodyFormat: 'multipart',
    request: { body: uploadSchema },
    response: defineJsonResponse(z.object({ key: mediaKeySchema }), 201),
    errors: ['unsupported_media_type', 'corrupt_image', 'storage_limit_reached'],
  },
  {
    operationId: 'getMedia',
    method: 'get',
    path: '/media/{key}',
    summary: 'Download an image',
    isPublic: false,
    request: {
      params: z.object({ key: mediaKeySchema }),
      query: z.object({ size: mediaSizeSchema.default('full') }),
    },
    response: imageResponse,
    errors: ['not_found'],
  },
  {
    operationId: 'createAiJob',
    method: 'post',
    path: '/ai/jobs',
    summary: 'Start an AI job',
    isPublic: false,
    request: { body: aiJobRequestSchema },
    response: defineJsonResponse(aiJobSchema, 202),
    errors: ['subscription_required', 'quota_exhausted', 'not_found'],
  },
  {
    operationId: 'getAiJob',
    method: 'get',
    path: '/ai/jobs/{id}',
    summary: 'Read the state of an AI job',
    isPublic: false,
    request: { params: z.object({ id: idSchema }) },
    response: defineJsonResponse(aiJobSchema),
    errors: ['not_found'],
  },
  {
    operationId: 'getCatalog',
    method: 'get',
    path: '/catalog',
    summary: 'List the approved brands and materials. Answers 304 to a matching If-None-Match.',
    isPublic: false,
    request: {},
    response: defineJsonResponse(z.object({ entries: z.array(catalogEntrySchema) })),
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the API can reach its database',
    isPublic: true,
    request: {},
    response: defineJsonResponse(z.object({ status: z.literal('ok') })),
  },
];
