import type { SqliteConnection } from '../services/SqliteDriver';
import { runTransaction } from './transaction';

/** Applies each migration after `PRAGMA user_version` in its own transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [[userVersion]] = await connection.query('PRAGMA user_version', []);
  const schemaVersion = Number(userVersion);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `user_version (${schemaVersion}) is newer than this app supports (${migrations.length})`,
    );
  }

  for (let index = schemaVersion; index < migrations.length; index++) {
    await runTransaction(connection, () =>
      connection.execute(`${migrations[index]}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
