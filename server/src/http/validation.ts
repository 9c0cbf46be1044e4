import type { z } from 'zod';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 3;

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
}

/** Throws `invalid_request` when `input` does not match `schema`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', describeIssues(result.error));
  return result.data;
}
