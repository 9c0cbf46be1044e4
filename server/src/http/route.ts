import type { z } from 'zod';
import type { ErrorCode } from './api-error.js';
import type { ResponseSpec } from './responses.js';

interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
}

export interface Route {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  isPublic: boolean;
  request: RequestSchemas;
  bodyFormat?: 'json' | 'multipart';
  response: ResponseSpec<never>;
  errors?: ErrorCode[];
}
