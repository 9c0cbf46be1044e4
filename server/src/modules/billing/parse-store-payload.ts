import { z } from 'zod';
import { InvalidPurchaseError } from './store-gateway.js';

export function parseStorePayload<Schema extends z.ZodType>(
  schema: Schema,
  payload: unknown,
): z.output<Schema> {
  const result = schema.safeParse(payload);
  if (!result.success) throw new InvalidPurchaseError(z.prettifyError(result.error));
  return result.data;
}
