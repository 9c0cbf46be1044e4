import { z } from 'zod';
import { FIELD_LIMITS } from './vocabulary.js';

// PostgreSQL stores neither NUL nor an unpaired surrogate in text or jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(FIELD_LIMITS.nameLength);
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900', 'year must be >= 1900');
export const timestampSchema = z.iso
  .datetime()
  .refine((time) => time >= '1900', 'year must be >= 1900');
export const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const fractionSchema = z.number().min(0).max(1);

/** The SHA-256 of the uploaded bytes. A key is valid only within the account that uploaded it. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
