import { randomBytes } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { CoreServices } from '../../services.js';
import { MINUTE_MS } from '../../units.js';
import { InvalidIdTokenError } from './id-token.js';
import { signInNonces } from './social-auth.table.js';

const NONCE_BYTE_COUNT = 32;
const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

type NonceServices = Pick<CoreServices, 'database' | 'clock'>;

export async function issueNonce({ database, clock }: NonceServices): Promise<string> {
  const now = clock.now();
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('hex');
  await database.delete(signInNonces).where(lte(signInNonces.expiresAt, now));
  await database
    .insert(signInNonces)
    .values({ nonce, expiresAt: new Date(now.getTime() + NONCE_LIFETIME_MS) });
  return nonce;
}

/** A nonce works once, so an ID token that carries it cannot be replayed. */
export async function consumeNonce(
  { database, clock }: NonceServices,
  nonce: string | null,
): Promise<void> {
  const { rowCount } = await database
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonce, nonce ?? ''), gt(signInNonces.expiresAt, clock.now())));
  if (rowCount !== 1) throw new InvalidIdTokenError('nonce is missing, expired or already used');
}
