import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  buildItem,
  buildOutfit,
  createCollection,
  createItem,
  createOutfit,
  createPhoto,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { buildMutation } from '../../../test/test-user.js';
import { startNewEpoch } from './cursor.js';
import { PAGE_SIZE } from './read-changes.js';
import { recordChanges, withUserLock } from './user-transaction.js';

describe('pulling', () => {
  it('returns nothing to a cursor that is up to date', async ({ user }) => {
    await createOutfit(user);
    const { cursor } = await user.sync();

    expect(await user.sync({ cursor })).toMatchObject({ cursor, changes: [], hasMore: false });
  });

  it('returns a row once, in its latest state', async ({ user }) => {
    const id = await createOutfit(user);
    await user.mutate('outfit.update', id, { name: 'Renamed' });

    expect(await user.pull()).toMatchObject([{ rowId: id, row: { name: 'Renamed' } }]);
  });

  it('returns a tombstone for a deleted row', async ({ user }) => {
    const id = await createOutfit(user);
    const { cursor } = await user.sync();

    await user.mutate('outfit.delete', id, {});

    expect(await user.pull(cursor)).toEqual([{ entity: 'outfit', rowId: id, row: null }]);
  });

  it('splits changes into pages of 500', async ({ server, user }) => {
    const ids = Array.from({ length: PAGE_SIZE + 1 }, () => randomUUID());
    await withUserLock(server.services, user.id, (context) => recordChanges(context, 'item', ids));

    const firstPage = await user.sync();
    const lastPage = await user.sync({ cursor: firstPage.cursor });

    expect([firstPage, lastPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
      [500, true],
      [1, false],
    ]);
  });

  it('misses no row while eight writers run', async ({ user }) => {
    let isWriting = true;
    const writes = Promise.all(
      Array.from({ length: 8 }, async () => {
        for (let index = 0; index < 8; index++) await createCollection(user);
      }),
    ).finally(() => (isWriting = false));

    const rowIds = new Set<string>();
    let cursor: string | null = null;
    while (isWriting) {
      const page = await user.sync({ cursor });
      page.changes.forEach((change) => rowIds.add(change.rowId));
      cursor = page.cursor;
    }
    await writes;
    (await user.pull(cursor)).forEach((change) => rowIds.add(change.rowId));

    expect(rowIds.size).toBe(64);
  });
});

describe('pushing', () => {
  it('does not apply a replayed mutation again', async ({ user }) => {
    const id = await createOutfit(user);
    const rename = buildMutation('outfit.update', id, { name: 'First' });
    await user.applyAll([rename]);
    await user.mutate('outfit.update', id, { name: 'Second' });

    await user.applyAll([rename]);

    expect(await user.getRow('outfit', id)).toMatchObject({ name: 'Second' });
  });

  it('applies a rejected mutation when it is retried', async ({ user, subscriber }) => {
    const photo = await createPhoto();
    const create = buildMutation(
      'item.create',
      randomUUID(),
      buildItem(await subscriber.upload(photo)),
    );
    expect((await user.sync({ mutations: [create] })).results).toMatchObject([
      { code: 'media_missing' },
    ]);

    await user.upload(photo);

    expect((await user.sync({ mutations: [create] })).results).toMatchObject([
      { status: 'applied' },
    ]);
  });

  it('applies the rest of a batch that has an invalid mutation', async ({ user }) => {
    const mutations = [
      { id: randomUUID(), type: 'unknown.type' },
      buildMutation('outfit.create', randomUUID(), buildOutfit()),
    ];

    const { results } = await user.sync({ mutations });

    expect(results).toMatchObject([{ code: 'invalid_mutation' }, { status: 'applied' }]);
  });

  it('returns the current row with a rejection', async ({ user }) => {
    const id = await createOutfit(user, { name: 'Monday' });

    const result = await user.mutate('outfit.update', id, { name: '' });

    expect(result).toMatchObject({
      code: 'invalid_mutation',
      current: { row: { name: 'Monday' } },
    });
  });

  it('returns the target row after a mutation that changes nothing', async ({ user }) => {
    const id = await createCollection(user);
    const { cursor } = await user.sync();

    await user.mutate('collection.update', id, {});

    expect(await user.pull(cursor)).toMatchObject([{ rowId: id }]);
  });

  it('keeps the existing row when its create arrives under another mutation id', async ({
    user,
  }) => {
    const id = await createOutfit(user, { name: 'First' });

    await user.applyAll([buildMutation('outfit.create', id, buildOutfit({ name: 'Second' }))]);

    expect(await user.getRow('outfit', id)).toMatchObject({ name: 'First' });
  });

  it('rejects an edit after a delete with row_deleted', async ({ user }) => {
    const id = await createItem(user);
    await user.mutate('item.delete', id, {});

    expect(await user.mutate('item.update', id, { name: 'Late' })).toMatchObject({
      code: 'row_deleted',
    });
  });

  it('rejects a create whose delete arrived first', async ({ user }) => {
    const id = randomUUID();
    await user.applyAll([buildMutation('outfit.delete', id, {})]);

    expect(await user.mutate('outfit.create', id, buildOutfit())).toMatchObject({
      code: 'row_deleted',
    });
  });

  it('returns 400 for more than 100 mutations', async ({ user }) => {
    const mutations = Array.from({ length: 101 }, () => ({ id: randomUUID() }));

    await user.post('/sync', { cursor: null, mutations }).expect(400);
  });

  it('merges edits of different profile fields', async ({ user }) => {
    await user.mutate('profile.update', 'profile', { tempUnit: 'F' });
    await user.mutate('profile.update', 'profile', { homeLat: 51.48, homeLon: 0 });

    expect(await user.getRow('profile', 'profile')).toMatchObject({ tempUnit: 'F', homeLon: 0 });
  });
});

describe('deviceCurrency', () => {
  it('becomes the main currency and keeps the other profile fields', async ({ user }) => {
    await user.mutate('profile.update', 'profile', { tempUnit: 'F' });
    const { cursor } = await user.sync();

    const { changes } = await user.sync({ cursor, deviceCurrency: 'CHF' });

    expect(changes).toMatchObject([{ row: { mainCurrency: 'CHF', tempUnit: 'F' } }]);
  });

  it('is ignored when it is malformed', async ({ user }) => {
    expect(await user.sync({ deviceCurrency: 'francs' })).toMatchObject({ changes: [] });
  });
});

describe('after a restore', () => {
  it('applies no mutation that comes with a cursor of the old epoch', async ({ server, user }) => {
    const { cursor } = await user.sync();
    await startNewEpoch(server.services.database);

    const response = await user.sync({
      cursor,
      mutations: [buildMutation('outfit.create', randomUUID(), buildOutfit())],
    });

    expect(response).toMatchObject({ isNewEpoch: true, results: [] });
    expect(await user.pull()).toEqual([]);
  });

  it('returns a cursor that pulls everything again', async ({ server, user }) => {
    const id = await createOutfit(user);
    const { cursor: oldCursor } = await user.sync();
    await startNewEpoch(server.services.database);

    const { cursor } = await user.sync({ cursor: oldCursor });

    expect(await user.pull(cursor)).toMatchObject([{ rowId: id }]);
  });
});

describe('between accounts', () => {
  it("does not return another account's rows", async ({ user, subscriber }) => {
    await createItem(subscriber);

    expect(await user.pull()).toEqual([]);
  });

  it("rejects an edit of another account's row without revealing it", async ({
    user,
    subscriber,
  }) => {
    const id = await createItem(subscriber);

    const result = await user.mutate('item.update', id, { name: 'Mine' });

    expect(result).toMatchObject({ code: 'row_not_found', current: { row: null } });
  });

  it("does not delete another account's row", async ({ user, subscriber }) => {
    const id = await createItem(subscriber);

    await user.mutate('item.delete', id, {});

    expect(await subscriber.getRow('item', id)).toBeDefined();
  });

  it('stores separate rows for the same id', async ({ user, subscriber }) => {
    const id = await createOutfit(subscriber, { name: 'Theirs' });

    await user.mutate('outfit.create', id, buildOutfit({ name: 'Mine' }));

    expect([
      (await user.getRow('outfit', id)).name,
      (await subscriber.getRow('outfit', id)).name,
    ]).toEqual(['Mine', 'Theirs']);
  });
});
