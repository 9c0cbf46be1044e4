import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.js';
import { connectDatabase, type Database } from '../src/db/database.js';
import { migrateDatabase } from '../src/migrate.js';
import { createLogger } from '../src/process/logger.js';

export interface TestDatabase {
  url: string;
  database: Database;
  drop: () => Promise<void>;
}

/** Creates a database of its own on the server of DATABASE_URL, and leaves that one untouched. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `pleat_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  const database = await connectDatabase({ url, logger: createLogger('silent') });
  async function drop(): Promise<void> {
    await database.$client.end();
    await dropDatabase(url);
  }
  return { url, database, drop };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}
