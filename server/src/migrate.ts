import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './db/database.js';
import { seedCatalog } from './modules/catalog/seed/seed-catalog.js';
import { initializeEpoch } from './modules/sync/cursor.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations and inserts the rows that every installation needs. Idempotent. */
export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await initializeEpoch(database);
  await seedCatalog(database);
}
