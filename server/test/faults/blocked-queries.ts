import { sql } from 'drizzle-orm';
import { systemClock } from '../../src/clock.js';
import type { Database } from '../../src/db/database.js';
import { withUserLock } from '../../src/modules/sync/user-transaction.js';
import { waitUntil } from '../wait-until.js';

async function hasBlockedQuery(database: Database): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount !== 0;
}

/**
 * Causes a fault at a known point: holds the user's lock, calls `startWrite`, and calls `interrupt`
 * once that write is waiting for the lock. Returns the write's result.
 */
export async function interruptWrite<Result>(
  database: Database,
  userId: string,
  startWrite: () => PromiseLike<Result>,
  interrupt: () => unknown,
): Promise<Result> {
  const { write } = await withUserLock(
    { database, clock: systemClock },
    userId,
    async ({ transaction }) => {
      // A worker takes longer to start on a busy machine than a transaction may normally stay idle.
      await transaction.execute(sql`set local idle_in_transaction_session_timeout = 0`);
      const pendingWrite = Promise.resolve(startWrite());
      await waitUntil(() => hasBlockedQuery(database));
      await interrupt();
      // Wrapped, because returning the promise would wait for it while the lock is held.
      return { write: pendingWrite };
    },
  );
  return write;
}
