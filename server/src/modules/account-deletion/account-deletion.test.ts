import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import {
  buildPieces,
  createCatalogRequest,
  createCollection,
  createItem,
  createOutfit,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { InMemoryMediaStore } from '../../../test/in-memory-media-store.js';
import type { TestServer } from '../../../test/test-server.js';
import { buildMutation, type TestUser } from '../../../test/test-user.js';
import { waitUntil } from '../../../test/wait-until.js';
import { startBackgroundTasks } from '../../background-tasks.js';
import type { Database } from '../../db/database.js';
import type { MediaStore } from '../media/stores/media-store.js';
import { MEDIA_PURGE_DELAY_MS, purgeDeletedMedia } from './media-purge.js';
import { mediaPurges } from './media-purge.table.js';

/** Reads the tables from the database's schema, so that a table added later is covered. */
async function listTablesContainingUser(database: Database, user: TestUser): Promise<string[]> {
  const tables = await database.execute<{ name: string }>(
    sql`select table_name as name from information_schema.tables where table_schema = 'public'`,
  );
  const tableNames: string[] = [];
  for (const { name } of tables.rows) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(name)} as row where row::text ~ ${`${user.id}|${user.email}`}`,
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

function listFiles(server: TestServer, user: TestUser): string[] {
  return [...server.services.mediaStore.objects.keys()].filter((path) => path.includes(user.id));
}

async function populateAccount(server: TestServer, user: TestUser): Promise<void> {
  const itemId = await createItem(user, { brandId: await createCatalogRequest(user, 'Nordhaven') });
  const outfitId = await createOutfit(user, { pieces: buildPieces([itemId]) });
  await user.applyAll([
    buildMutation('profile.update', 'profile', { tempUnit: 'F' }),
    buildMutation('collection.addOutfit', await createCollection(user), { outfitId }),
    buildMutation('planEntry.assign', '2027-01-11', { outfitId }),
    buildMutation('wearDay.mark', '2027-01-11', { outfitId, itemIds: [itemId] }),
  ]);
  await user.startJob({ id: randomUUID(), kind: 'removeBg', itemId });
  await server.anonymous.post('/auth/code').send({ email: user.email }).expect(204);
  await server.anonymous
    .post('/auth/google')
    .send({ idToken: `email=${user.email}` })
    .expect(200);
  const proof = `subscriptionId=${randomUUID()}&accountId=${user.id}&plan=monthly&periodStartedAt=2027-01-01&expiresAt=2099-01-01`;
  await user.post('/billing/purchases', { store: 'apple', proof }).expect(200);
}

/** Goes through the worker's own tasks, so that it fails when they omit the purge. */
async function runFinalPurge({ services }: TestServer): Promise<void> {
  services.clock.advance(MEDIA_PURGE_DELAY_MS);
  const tasks = startBackgroundTasks(services, 0);
  await waitUntil(async () => (await services.database.$count(mediaPurges)) === 0).finally(() =>
    tasks.stop(),
  );
}

describe('DELETE /account', () => {
  it('leaves only the scheduled purge in the database', async ({ server, subscriber }) => {
    await populateAccount(server, subscriber);

    await subscriber.request('delete', '/account').expect(200);

    expect(await listTablesContainingUser(server.services.database, subscriber)).toEqual([
      'media_purges',
    ]);
  });

  it('deletes the files at once', async ({ server, subscriber }) => {
    await populateAccount(server, subscriber);

    await subscriber.request('delete', '/account').expect(200);

    expect(listFiles(server, subscriber)).toEqual([]);
  });

  it('leaves no row or file when a running job writes after the deletion', async ({
    server,
    subscriber,
  }) => {
    await populateAccount(server, subscriber);
    const { database, mediaStore } = server.services;
    const deletingMediaStore: MediaStore = {
      get: (path) => mediaStore.get(path),
      deleteDirectory: (directory) => mediaStore.deleteDirectory(directory),
      async put(path, bytes) {
        await subscriber.request('delete', '/account');
        await mediaStore.put(path, bytes);
      },
    };
    await server.runJobs({ mediaStore: deletingMediaStore });
    expect(listFiles(server, subscriber)).not.toEqual([]);

    await runFinalPurge(server);

    expect(listFiles(server, subscriber)).toEqual([]);
    expect(await listTablesContainingUser(database, subscriber)).toEqual([]);
  });

  it("keeps another account's rows and files", async ({ server, user, subscriber }) => {
    await populateAccount(server, subscriber);
    const changes = await subscriber.pull();
    const files = listFiles(server, subscriber);

    await user.request('delete', '/account').expect(200);
    await runFinalPurge(server);

    expect(await subscriber.pull()).toEqual(changes);
    expect(listFiles(server, subscriber)).toEqual(files);
  });

  it("returns account_deleted to the account's sessions", async ({ user }) => {
    await user.request('delete', '/account').expect(200);

    const response = await user.post('/sync', { cursor: null, mutations: [] });

    expect(response.body).toMatchObject({ status: 401, code: 'account_deleted' });
  });
});

describe('purgeDeletedMedia', () => {
  it('continues after a directory that cannot be deleted', async ({ server }) => {
    const { database, clock } = server.services;
    await database.delete(mediaPurges);
    await database
      .insert(mediaPurges)
      .values(['first', 'second'].map((directory) => ({ directory, dueAt: clock.now() })));
    const mediaStore = new InMemoryMediaStore();
    mediaStore.deleteDirectory = async (directory) => {
      if (directory === 'first') throw new Error('EACCES');
    };

    await purgeDeletedMedia({ ...server.services, mediaStore });

    expect(await database.select().from(mediaPurges)).toMatchObject([{ directory: 'first' }]);
  });
});

describe('the database schema', () => {
  it('deletes or clears every user_id column with its user', async ({ testDatabase }) => {
    const { rows } = await testDatabase.database.execute(sql`
      select table_name from information_schema.columns
      where table_schema = 'public' and column_name = 'user_id' and not exists (
        select from pg_constraint
        join pg_attribute on attrelid = conrelid and attnum = any(conkey) and attname = 'user_id'
        where conrelid = table_name::text::regclass and contype = 'f' and confdeltype in ('c', 'n')
      )
    `);

    expect(rows).toEqual([]);
  });
});
