import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits headers, which hold tokens, and query strings, which hold locations. */
export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        path: request.originalUrl.split('?')[0],
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      // The error middleware logs the cause.
      err: () => undefined,
    },
  });
}
