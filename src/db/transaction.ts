import type { SqliteConnection } from '../services/SqliteDriver';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after a full disk. ROLLBACK then fails and would hide that cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
