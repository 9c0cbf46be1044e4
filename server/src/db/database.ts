import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../process/startup-error.js';

const CONNECTION_TIMEOUT_MS = 10_000;
// Bounds how long a frozen process can hold a user's lock.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

interface DatabaseOptions {
  url: string;
  poolSize?: number;
  logger: Logger;
}

export function createConnectionError(url: string, cause: unknown): StartupError {
  const { host, pathname } = new URL(url);
  // A failed connection to a name with several addresses is an AggregateError without a message.
  const reason = cause instanceof Error && cause.message ? cause.message : 'connection failed';
  return new StartupError(
    `Cannot reach PostgreSQL at ${host}${pathname} (${reason}). Start it or correct DATABASE_URL.`,
    { cause },
  );
}

/** Throws a StartupError when the database is unreachable. */
export async function connectDatabase({
  url,
  poolSize,
  logger,
}: DatabaseOptions): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC',
  });
  // Without both listeners, a restart of PostgreSQL is an uncaught exception. The pool reports
  // idle connections, and a connection that a transaction holds reports itself.
  const logLostConnection = (error: Error): void => {
    logger.warn({ error }, 'database connection lost');
  };
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(url, error);
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}
