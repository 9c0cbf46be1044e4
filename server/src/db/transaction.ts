import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Database, Executor } from './database.js';

/**
 * Use this in place of `database.transaction`, which never returns its connection to the pool when
 * BEGIN fails, as it does while PostgreSQL restarts.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(operation, config);
  } finally {
    client.release();
  }
}
