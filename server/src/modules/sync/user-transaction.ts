import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { runTransaction } from '../../db/transaction.js';
import type { CoreServices } from '../../services.js';
import { AccountDeletedError } from '../account/account-deleted-error.js';
import { users } from '../account/user.table.js';
import type { Entity } from './entity.js';
import { syncChanges } from './sync.table.js';

/** A transaction that holds one user's lock. */
export interface UserTransaction {
  transaction: Executor;
  userId: string;
  now: Date;
}

/**
 * Every write to a user's synced rows goes through here, from requests, jobs and moderators alike.
 * The lock makes the user's versions commit in order, so a cursor never skips a change. `operation` must
 * use only its transaction, and must not wait for the network or process images.
 */
export function withUserLock<Result>(
  { database, clock }: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  operation: (context: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    // Unlike FOR UPDATE, this does not block the foreign key checks of uploads and sign-ins.
    const rows = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (rows.length === 0) throw new AccountDeletedError();
    return operation({ transaction, userId, now: clock.now() });
  });
}

/** A rejection handler for `withUserLock`, for an operation that a deleted account does not need. */
export function ignoreDeletedAccount(error: unknown): void {
  if (!(error instanceof AccountDeletedError)) throw error;
}

/** Gives each created, changed or deleted row the user's next version, so that devices pull it. */
export async function recordChanges(
  { transaction, userId }: UserTransaction,
  entity: Entity,
  rowIds: string[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await transaction.execute(sql`
    insert into ${syncChanges} (user_id, entity, row_id, version)
    select ${userId}, ${entity}, changed.row_id, latest.version + changed.ordinal
    from unnest(${sql.param([...new Set(rowIds)])}::text[]) with ordinality as changed (row_id, ordinal),
      (select coalesce(max(version), 0) as version from ${syncChanges} where user_id = ${userId}) as latest
    on conflict (user_id, entity, row_id) do update set version = excluded.version
  `);
}
