import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/migrate.js';
import { findOrCreateUser } from '../../src/modules/account/user.service.js';
import { listCatalogEntries } from '../../src/modules/catalog/catalog.service.js';
import { syncDevice } from '../../src/modules/sync/sync.service.js';
import { FakeClock } from '../fake-clock.js';
import { createTemporaryDirectory } from '../temporary-directory.js';
import { createEmptyDatabase } from '../test-database.js';
import initialSync from './initial-sync.json' with { type: 'json' };

async function applyInitialMigration(database: Database): Promise<void> {
  const directory = await createTemporaryDirectory();
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const journal: { entries: unknown[] } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrate(database, { migrationsFolder: directory });
}

async function createUpgradedDatabase(): Promise<Database> {
  const { database, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  await applyInitialMigration(database);
  await database.$client.query(
    await readFile(new URL('initial-data.sql', import.meta.url), 'utf8'),
  );
  await migrateDatabase(database);
  return database;
}

describe('migrateDatabase', () => {
  it('keeps the rows, cursor and entitlement of a database from the first release', async () => {
    const database = await createUpgradedDatabase();
    const clock = new FakeClock();
    const user = await findOrCreateUser(database, 'owner@pleat.test');

    const response = await syncDevice({ database, clock }, user.id, {
      cursor: null,
      mutations: [],
    });

    expect(response).toMatchObject(initialSync);
  });

  it('does not change the catalog on a second run', async () => {
    const database = await createUpgradedDatabase();
    const entries = await listCatalogEntries(database);

    await migrateDatabase(database);

    expect(await listCatalogEntries(database)).toEqual(entries);
  });
});
