import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { AccountDeletedError } from '../account/account-deleted-error.js';
import { users } from '../account/user.table.js';
import { jobs } from '../ai-jobs/job.table.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import type { Entitlement } from './entitlement.schemas.js';
import { entitlements } from './entitlement.table.js';

export const PLAN_LIMITS = {
  freeItemLimit: 50,
  freeOutfitLimit: 10,
  monthlyJobLimit: 100,
} as const;

export type Subscription = Omit<typeof entitlements.$inferSelect, 'userId'>;

function formatMonth(time: Date, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit' });
  const parts = Object.fromEntries(
    format.formatToParts(time).map((part) => [part.type, part.value]),
  );
  return `${parts.year}-${parts.month}`;
}

export async function readEntitlement(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const rows = await executor
    .select({
      timeZone: users.timeZone,
      plan: entitlements.plan,
      expiresAt: entitlements.expiresAt,
    })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(users.id, userId));
  const row = rows.at(0);
  if (!row) throw new AccountDeletedError();

  const usageMonth = formatMonth(now, row.timeZone);
  return {
    plan: row.plan ?? 'free',
    active: row.expiresAt !== null && row.expiresAt > now,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    ...PLAN_LIMITS,
    usedJobCount: await executor.$count(
      jobs,
      and(eq(jobs.userId, userId), eq(jobs.chargedMonth, usageMonth)),
    ),
    usageMonth,
  };
}

export async function isSubscriber({
  transaction,
  userId,
  now,
}: UserTransaction): Promise<boolean> {
  const activeCount = await transaction.$count(
    entitlements,
    and(eq(entitlements.userId, userId), gt(entitlements.expiresAt, now)),
  );
  return activeCount > 0;
}

/** A null `subscription` returns the account to the free plan. */
export async function setSubscription(
  executor: Executor,
  userId: string,
  subscription: Subscription | null,
): Promise<void> {
  if (!subscription) {
    await executor.delete(entitlements).where(eq(entitlements.userId, userId));
    return;
  }
  await executor
    .insert(entitlements)
    .values({ userId, ...subscription })
    .onConflictDoUpdate({ target: entitlements.userId, set: subscription });
}
