import { randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { idSchema } from '../../wardrobe/field.schemas.js';
import type { NewSession } from './auth.schemas.js';

const ALGORITHM = 'HS256';
const TOKEN_ID_BYTE_COUNT = 32;

const claimsSchema = z.object({ sub: idSchema, email: z.string() });

/**
 * A token authenticates only through its row in `sessions`. Its signed claims grant no access: they
 * prove which account it was issued for after a restore has lost that row.
 */
export function createSessionToken(
  secretKey: string,
  { id, email }: NewSession['user'],
): Promise<string> {
  return new SignJWT({ email })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(id)
    .setJti(randomBytes(TOKEN_ID_BYTE_COUNT).toString('base64url'))
    .sign(Buffer.from(secretKey));
}

/** Returns null unless `token` was signed with `secretKey`. */
export async function readTokenUser(
  secretKey: string,
  token: string,
): Promise<NewSession['user'] | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secretKey), { algorithms: [ALGORITHM] });
    const { sub, email } = claimsSchema.parse(payload);
    return { id: sub, email };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
