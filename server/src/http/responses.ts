import type { ZodContentObject } from '@asteasolutions/zod-to-openapi';
import type { Response } from 'express';
import type { z } from 'zod';

/** How a route's successful response is documented, and how its handler's result is sent. */
export interface ResponseSpec<Result> {
  status: number;
  content?: ZodContentObject;
  send: (response: Response, result: Result) => Response | Promise<void>;
}

export interface Image {
  bytes: Buffer;
  contentType: string;
}

export function defineJsonResponse<Result>(
  schema: z.ZodType<Result>,
  status = 200,
): ResponseSpec<Result> {
  return {
    status,
    content: { 'application/json': { schema } },
    send: (response, result) => response.status(status).json(result),
  };
}

export const emptyResponse: ResponseSpec<void> = {
  status: 204,
  send: (response) => response.status(204).end(),
};

export const imageResponse: ResponseSpec<Image> = {
  status: 200,
  content: { 'image/*': { schema: { type: 'string', format: 'binary' } } },
  send: (response, image) => response.type(image.contentType).send(image.bytes),
};
