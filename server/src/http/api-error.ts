import { z } from 'zod';

/** The HTTP status of each error code. The app maps these codes to text, so never rename one. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_identity: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  account_deleted: 401,
  subscription_required: 402,
  forbidden: 403,
  email_not_verified: 403,
  form_expired: 403,
  not_found: 404,
  purchase_in_use: 409,
  payload_too_large: 413,
  storage_limit_reached: 413,
  unsupported_media_type: 415,
  corrupt_image: 422,
  closet_incomplete: 422,
  seed_conflict: 422,
  quota_exhausted: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    detail: z.string().describe('For developers. The app shows its own text for each code.'),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document.' });
export type Problem = z.infer<typeof problemSchema>;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An expected failure of a request. The error middleware sends it as a problem document. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
