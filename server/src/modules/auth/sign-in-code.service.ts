import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error.js';
import type { ApiServices } from '../../services.js';
import { MINUTE_MS } from '../../units.js';
import { signInCodes } from './auth.table.js';
import { createCodeMail } from './sign-in-code.mail.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

type CodeServices = Pick<ApiServices, 'database' | 'clock' | 'settings'>;

// An unkeyed hash of six digits can be reversed by brute force.
function hashCode(secretKey: string, email: string, code: string): string {
  return createHmac('sha256', secretKey).update(`sign-in-code:${email}:${code}`).digest('hex');
}

/** Replaces any earlier code. Does the same whether or not `email` has an account. */
export async function sendSignInCode(
  services: CodeServices & Pick<ApiServices, 'mailSender' | 'rateLimiter'>,
  email: string,
): Promise<void> {
  const { database, clock, settings, mailSender, rateLimiter } = services;
  await rateLimiter.consume('codePerEmail', email);
  await rateLimiter.consume('codePerEmailDaily', email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(settings.secretKey, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  try {
    await mailSender.send(createCodeMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    throw new ApiError('mail_unavailable', 'the mail server did not accept the code', {
      cause: error,
    });
  }
}

/** Deletes the code, or throws `invalid_code` when it is wrong, expired, used or exhausted. */
export async function consumeSignInCode(
  { database, clock, settings }: CodeServices,
  email: string,
  code: string,
): Promise<void> {
  // Counting before comparing keeps concurrent guesses within the limit.
  const attempts = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, clock.now()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    );
  if (attempts.rowCount === 1) {
    const codeHash = hashCode(settings.secretKey, email, code);
    const matches = await database
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    if (matches.rowCount === 1) return;
  }
  throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
}
