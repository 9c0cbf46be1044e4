import { promisify } from 'node:util';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from './api-error.js';

export type BodyFormat = 'json' | 'multipart';
export type BodyReader = (request: Request, response: Response) => Promise<unknown>;

// Boundaries and part headers count toward Content-Length but not toward the file's size.
const MULTIPART_OVERHEAD_BYTES = 16_384;

function createParser(format: BodyFormat, maxBytes: number): RequestHandler {
  if (format === 'json') return express.json({ limit: maxBytes });
  return multer({ limits: { fileSize: maxBytes, files: 1, fields: 0 } }).single('file');
}

function isSizeError(error: unknown): boolean {
  if (error instanceof MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return error instanceof Error && 'type' in error && error.type === 'entity.too.large';
}

/** A multipart body has one part, `file`, and is returned as `{ file: Buffer }`. */
export function createBodyReader(format: BodyFormat, maxBytes: number): BodyReader {
  const parse = promisify(createParser(format, maxBytes));
  const sizeDetail = `body must be <= ${maxBytes} bytes`;

  return async (request, response): Promise<unknown> => {
    if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
      throw new ApiError('payload_too_large', sizeDetail);
    }
    try {
      await parse(request, response);
    } catch (error) {
      if (isSizeError(error)) throw new ApiError('payload_too_large', sizeDetail);
      throw new ApiError('invalid_request', `body must be well-formed ${format}`, { cause: error });
    }
    return format === 'json' ? request.body : { file: request.file?.buffer };
  };
}
