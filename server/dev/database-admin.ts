import pg from 'pg';
import { createConnectionError } from '../src/db/database.js';

export const DEFAULT_DATABASE_URL = 'postgres://pleat:pleat@127.0.0.1:5432/pleat_dev';

export function replaceDatabaseName(url: string, name: string): string {
  const result = new URL(url);
  result.pathname = name;
  return result.href;
}

/** A database is created and dropped from a connection to another one on the same server. */
async function withMaintenanceClient(
  url: string,
  operation: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(url, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(url, error);
  }
  try {
    await operation(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return withMaintenanceClient(url, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return withMaintenanceClient(url, async (client, name) => {
    // WITH (FORCE) fails for a role without pg_signal_backend while autovacuum is in the database.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
}
