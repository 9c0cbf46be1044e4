import { describe, expect } from 'vitest';
import { createCollection, createItems, createOutfit } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';

describe('dates', () => {
  it('rejects a new collection that ends before it starts', async ({ user }) => {
    await expect(
      createCollection(user, { startDate: '2027-05-02', endDate: '2027-05-01' }),
    ).rejects.toThrow('invalid_mutation');
  });

  it('accepts a collection of one day', async ({ user }) => {
    const dates = { startDate: '2027-05-01', endDate: '2027-05-01' };

    expect(await user.getRow('collection', await createCollection(user, dates))).toMatchObject(
      dates,
    );
  });

  it('rejects an endDate before the stored startDate', async ({ user }) => {
    const id = await createCollection(user, { startDate: '2027-05-02' });

    expect(await user.mutate('collection.update', id, { endDate: '2027-05-01' })).toMatchObject({
      code: 'invalid_mutation',
    });
  });
});

describe('members', () => {
  it('lists each added outfit once, in order', async ({ user }) => {
    const id = await createCollection(user);
    const outfitIds = [await createOutfit(user), await createOutfit(user)];

    for (const outfitId of [...outfitIds, outfitIds[0]])
      await user.mutate('collection.addOutfit', id, { outfitId });

    expect(await user.getRow('collection', id)).toMatchObject({ outfitIds });
  });

  it('removes only the named outfit', async ({ user }) => {
    const id = await createCollection(user);
    const [keptId, removedId] = [await createOutfit(user), await createOutfit(user)];
    for (const outfitId of [keptId, removedId])
      await user.mutate('collection.addOutfit', id, { outfitId });

    await user.mutate('collection.removeOutfit', id, { outfitId: removedId });

    expect(await user.getRow('collection', id)).toMatchObject({ outfitIds: [keptId] });
  });

  it('applies the addition of a deleted outfit as a no-op', async ({ user }) => {
    const [id, outfitId] = [await createCollection(user), await createOutfit(user)];
    await user.mutate('outfit.delete', outfitId, {});

    expect(await user.mutate('collection.addOutfit', id, { outfitId })).toMatchObject({
      status: 'applied',
    });
    expect(await user.getRow('collection', id)).toMatchObject({ outfitIds: [] });
  });

  it("rejects another account's outfit", async ({ user, subscriber }) => {
    const outfitId = await createOutfit(subscriber);

    expect(
      await user.mutate('collection.addOutfit', await createCollection(user), { outfitId }),
    ).toMatchObject({ code: 'reference_not_found' });
  });

  it('keeps the outfits of a deleted collection', async ({ user }) => {
    const [id, outfitId] = [await createCollection(user), await createOutfit(user)];
    await user.mutate('collection.addOutfit', id, { outfitId });

    await user.mutate('collection.delete', id, {});

    expect((await user.pull()).filter((change) => change.row)).toMatchObject([{ rowId: outfitId }]);
  });
});

describe('packing', () => {
  it('sets and clears the mark of each item separately', async ({ user }) => {
    const id = await createCollection(user);
    const [packedId, unpackedId] = await createItems(user, 2);

    await user.mutate('collection.setPacked', id, { itemId: packedId, isPacked: true });
    await user.mutate('collection.setPacked', id, { itemId: unpackedId, isPacked: true });
    await user.mutate('collection.setPacked', id, { itemId: unpackedId, isPacked: false });

    expect(await user.getRow('collection', id)).toMatchObject({ packedItemIds: [packedId] });
  });
});
