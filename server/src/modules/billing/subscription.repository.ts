import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { idSchema } from '../../wardrobe/field.schemas.js';
import { users } from '../account/user.table.js';
import type { Store } from './store-gateway.js';
import { storeSubscriptions, type StoreSubscription } from './subscription.table.js';

/** Takes an advisory lock, because the subscription may have no row yet. */
export async function lockSubscription(
  transaction: Executor,
  subscriptionId: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`,
  );
}

/** Locks those of `candidateIds` that are users, in a fixed order, and returns their ids. */
export async function lockUsers(transaction: Executor, candidateIds: unknown[]): Promise<string[]> {
  const ids = candidateIds.flatMap((id) => idSchema.safeParse(id).data ?? []);
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return rows.map((row) => row.id);
}

export async function findSubscription(
  executor: Executor,
  store: Store,
  subscriptionId: string | null,
): Promise<StoreSubscription | undefined> {
  if (subscriptionId === null) return undefined;
  const rows = await executor
    .select()
    .from(storeSubscriptions)
    .where(
      and(
        eq(storeSubscriptions.store, store),
        eq(storeSubscriptions.subscriptionId, subscriptionId),
      ),
    );
  return rows.at(0);
}

export function listSubscriptions(
  executor: Executor,
  userId: string,
): Promise<StoreSubscription[]> {
  return executor.select().from(storeSubscriptions).where(eq(storeSubscriptions.userId, userId));
}

export async function saveSubscription(
  executor: Executor,
  subscription: StoreSubscription,
): Promise<void> {
  await executor
    .insert(storeSubscriptions)
    .values(subscription)
    .onConflictDoUpdate({
      target: [storeSubscriptions.store, storeSubscriptions.subscriptionId],
      set: subscription,
    });
}
