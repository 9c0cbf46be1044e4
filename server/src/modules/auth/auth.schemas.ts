import { z } from 'zod';
import { idSchema } from '../../wardrobe/field.schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 32;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const signInCodeSchema = z
  .string()
  .max(MAX_CODE_INPUT_LENGTH)
  .overwrite((code) => code.replace(/\s/g, ''))
  .describe('Six digits. Whitespace is ignored.');

export const newSessionSchema = z
  .object({
    token: z.string(),
    user: z.object({ id: idSchema, email: z.string() }).meta({ id: 'User' }),
  })
  .meta({ id: 'Session' });
export type NewSession = z.infer<typeof newSessionSchema>;
