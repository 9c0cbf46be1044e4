import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  buildOutfit,
  buildPieces,
  createCollection,
  createItem,
  createItems,
  createOutfit,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';

const UNKNOWN_KEY = 'a'.repeat(64);

describe('outfit.create', () => {
  it('stores every field, and the pieces in order', async ({ user }) => {
    const id = randomUUID();
    const shoppingLinks = [{ id: randomUUID(), url: 'https://example.com/coat', title: null }];
    const outfit = buildOutfit({
      pieces: buildPieces(await createItems(user, 5)),
      tempMinC: 0,
      tempMaxC: 0,
      shoppingLinks,
    });

    await user.mutate('outfit.create', id, outfit);

    expect(await user.getRow('outfit', id)).toMatchObject(outfit);
  });

  it('counts a piece whose item was deleted as missing', async ({ user }) => {
    const itemId = await createItem(user);
    await user.mutate('item.delete', itemId, {});

    const id = await createOutfit(user, { pieces: buildPieces([itemId]) });

    expect(await user.getRow('outfit', id)).toMatchObject({ pieces: [], missingPieceCount: 1 });
  });

  it("rejects another account's item and stores nothing", async ({ user, subscriber }) => {
    const pieces = buildPieces([await createItem(subscriber)]);

    await expect(createOutfit(user, { pieces })).rejects.toThrow('reference_not_found');
    expect(await user.pull()).toEqual([]);
  });

  it('rejects an item that is placed twice', async ({ user }) => {
    const itemId = await createItem(user);

    await expect(createOutfit(user, { pieces: buildPieces([itemId, itemId]) })).rejects.toThrow(
      'invalid_mutation',
    );
  });

  it.for([
    { background: { type: 'image' as const, value: UNKNOWN_KEY } },
    { inspirationImages: [{ id: randomUUID(), photoKey: UNKNOWN_KEY }] },
    { modelPreviewKey: UNKNOWN_KEY },
  ])('rejects an unknown media key in %o', async (fields, { user }) => {
    await expect(createOutfit(user, fields)).rejects.toThrow('media_missing');
  });

  it('rejects a shopping link that is not http or https', async ({ user }) => {
    const shoppingLinks = [{ id: randomUUID(), url: 'javascript:alert(1)', title: null }];

    await expect(createOutfit(user, { shoppingLinks })).rejects.toThrow('invalid_mutation');
  });
});

describe('outfit.update', () => {
  it('rejects a tempMinC above the stored tempMaxC', async ({ user }) => {
    const id = await createOutfit(user, { tempMaxC: 10 });

    expect(await user.mutate('outfit.update', id, { tempMinC: 20 })).toMatchObject({
      detail: 'tempMinC (20) must be <= tempMaxC (10)',
    });
  });
});

describe('outfit.setThumbnail', () => {
  it('is ignored without a rejection when the outfit is deleted', async ({ user }) => {
    const outfitId = await createOutfit(user);
    await user.mutate('outfit.delete', outfitId, {});
    const args = { thumbnailKey: null, thumbnailSignature: 'signature' };

    expect(await user.mutate('outfit.setThumbnail', outfitId, args)).toMatchObject({
      status: 'applied',
    });
  });

  it('rejects an unknown media key', async ({ user }) => {
    const args = { thumbnailKey: UNKNOWN_KEY, thumbnailSignature: 'signature' };

    expect(await user.mutate('outfit.setThumbnail', await createOutfit(user), args)).toMatchObject({
      code: 'media_missing',
    });
  });
});

describe('outfit.delete', () => {
  it('removes its plan entries and collection memberships', async ({ user }) => {
    const outfitId = await createOutfit(user);
    await user.mutate('planEntry.assign', '2027-01-11', { outfitId });
    await user.mutate('collection.addOutfit', await createCollection(user), { outfitId });
    const { cursor } = await user.sync();

    await user.mutate('outfit.delete', outfitId, {});

    expect(await user.pull(cursor)).toMatchObject([
      { entity: 'planEntry', row: null },
      { entity: 'collection', row: { outfitIds: [] } },
      { entity: 'outfit', row: null },
    ]);
  });

  it('keeps its wear records', async ({ user }) => {
    const [outfitId, itemIds] = [await createOutfit(user), await createItems(user, 1)];
    await user.mutate('wearDay.mark', '2027-01-11', { outfitId, itemIds });

    await user.mutate('outfit.delete', outfitId, {});

    expect(await user.getRow('wearDay', '2027-01-11')).toMatchObject({ itemIds });
  });
});
