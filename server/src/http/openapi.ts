import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import * as vocabulary from '../wardrobe/vocabulary.js';
import { problemSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './api-error.js';
import type { Route } from './route.js';

export type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const MEDIA_TYPE_BY_BODY_FORMAT = { json: 'application/json', multipart: 'multipart/form-data' };

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = ['rate_limited', 'service_unavailable', ...(route.errors ?? [])];
  if (!route.isPublic) codes.push('unauthorized', 'account_deleted');
  if (Object.keys(route.request).length > 0) codes.push('invalid_request');
  if (route.request.body) codes.push('payload_too_large');
  return codes;
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const { status, content } = route.response;
  const responses: RouteConfig['responses'] = {
    [status]: { description: STATUS_CODES[status] ?? 'Success', content },
  };
  const codes = listErrorCodes(route);
  for (const errorStatus of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[errorStatus] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === errorStatus).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const { params, query, body } = route.request;
  const mediaType = MEDIA_TYPE_BY_BODY_FORMAT[route.bodyFormat ?? 'json'];
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { [mediaType]: { schema: body } } },
    },
    responses: describeResponses(route),
  };
}

/** `extraSchemas` are components that the app needs although no route refers to them. */
export function createOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]): OpenApiDocument {
  const generator = new OpenApiGeneratorV31(
    [
      {
        type: 'component',
        componentType: 'securitySchemes',
        name: 'sessionToken',
        component: { type: 'http', scheme: 'bearer' },
      },
      ...extraSchemas,
      ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
    ],
    { sortComponents: 'alphabetically' },
  );
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pleat API', version: '1.0.0' },
    'x-vocabulary': { ...vocabulary },
  });
}
