import type { Request, Response } from 'express';
import { z } from 'zod';
import { authenticateToken } from '../modules/auth/session.service.js';
import type { ApiServices } from '../services.js';
import { KIBIBYTE } from '../units.js';
import type { ErrorCode } from './api-error.js';
import { readBearerToken } from './bearer-token.js';
import { getClientNetwork } from './client-network.js';
import type { RateLimitName } from './rate-limiter.js';
import { createBodyReader, type BodyFormat } from './read-body.js';
import type { ResponseSpec } from './responses.js';
import { parseInput } from './validation.js';

const DEFAULT_MAX_BODY_BYTES = 100 * KIBIBYTE;

type RequestSchemas = Partial<{ params: z.ZodObject; query: z.ZodObject; body: z.ZodType }>;

interface RouteSpec<Schemas extends RequestSchemas, Result> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI's form, as `/media/{key}`. */
  path: string;
  summary: string;
  request: Schemas;
  bodyFormat?: BodyFormat;
  maxBodyBytes?: number;
  response: ResponseSpec<Result>;
  /** The codes that the handler throws. Those of validation and authentication are implied. */
  errors?: ErrorCode[];
  rateLimit?: RateLimitName;
}

type HandlerInput<Schemas extends RequestSchemas, Caller> = z.output<z.ZodObject<Schemas>> &
  Caller & { request: Request; response: Response };

type Handler<Schemas extends RequestSchemas, Caller, Result> = (
  input: HandlerInput<Schemas, Caller>,
  services: ApiServices,
) => Promise<NoInfer<Result>>;

export interface Route extends RouteSpec<RequestSchemas, never> {
  isPublic: boolean;
  serve: (request: Request, response: Response, services: ApiServices) => Promise<void>;
}

function createRequestHandler<Schemas extends RequestSchemas, Caller, Result>(
  spec: RouteSpec<Schemas, Result>,
  handle: Handler<Schemas, Caller, Result>,
  authorizeCaller: (request: Request, services: ApiServices) => Promise<Caller>,
): Route['serve'] {
  const inputSchema = z.object(spec.request);
  const { bodyFormat = 'json', maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = spec;
  const readBody = createBodyReader(bodyFormat, maxBodyBytes);

  return async (request, response, services) => {
    // The body is read last, so that a refused caller costs no parsing.
    const caller = await authorizeCaller(request, services);
    const body = spec.request.body && (await readBody(request, response));
    const input = parseInput(inputSchema, { params: request.params, query: request.query, body });
    const result = await handle({ ...input, ...caller, request, response }, services);
    await spec.response.send(response, result);
  };
}

/** Defines a route that requires a session. `spec` gives validation, types and documentation. */
export function defineRoute<Schemas extends RequestSchemas, Result>(
  spec: RouteSpec<Schemas, Result>,
  handle: Handler<Schemas, { userId: string }, Result>,
): Route {
  const serve = createRequestHandler(spec, handle, async (request, services) => {
    const userId = await authenticateToken(services, readBearerToken(request));
    await services.rateLimiter.consume(spec.rateLimit ?? 'accountRequest', userId);
    return { userId };
  });
  return { ...spec, isPublic: false, serve };
}

export function definePublicRoute<Schemas extends RequestSchemas, Result>(
  spec: RouteSpec<Schemas, Result>,
  handle: Handler<Schemas, object, Result>,
): Route {
  const serve = createRequestHandler(spec, handle, async (request, { rateLimiter }) => {
    await rateLimiter.consume(spec.rateLimit ?? 'publicRequest', getClientNetwork(request));
    return {};
  });
  return { ...spec, isPublic: true, serve };
}
