import { describe, expect } from 'vitest';
import { createItems, createOutfit } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestUser } from '../../../test/test-user.js';

const DATE = '2027-01-11';

describe('plan entries', () => {
  it('keeps the later of two assignments to one date', async ({ user }) => {
    await user.mutate('planEntry.assign', DATE, { outfitId: await createOutfit(user) });
    const outfitId = await createOutfit(user);

    await user.mutate('planEntry.assign', DATE, { outfitId });

    expect(await user.getRow('planEntry', DATE)).toEqual({ date: DATE, outfitId });
  });

  it('assigns a date again after its entry was deleted', async ({ user }) => {
    const outfitId = await createOutfit(user);
    await user.mutate('planEntry.assign', DATE, { outfitId });
    await user.mutate('planEntry.delete', DATE, {});
    await expect(user.getRow('planEntry', DATE)).rejects.toThrow('does not exist');

    await user.mutate('planEntry.assign', DATE, { outfitId });

    expect(await user.getRow('planEntry', DATE)).toMatchObject({ outfitId });
  });

  it('applies the assignment of a deleted outfit as a no-op', async ({ user }) => {
    const outfitId = await createOutfit(user);
    await user.mutate('outfit.delete', outfitId, {});

    expect(await user.mutate('planEntry.assign', DATE, { outfitId })).toMatchObject({
      status: 'applied',
    });
    await expect(user.getRow('planEntry', DATE)).rejects.toThrow('does not exist');
  });

  it('rejects a date that does not exist', async ({ user }) => {
    expect(await user.mutate('planEntry.delete', '2027-02-30', {})).toMatchObject({
      code: 'invalid_mutation',
    });
  });
});

describe('wear days', () => {
  it('merges the items of two marks of one date', async ({ user }) => {
    const outfitId = await createOutfit(user);
    const itemIds = await createItems(user, 3);

    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds: itemIds.slice(0, 2) });
    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds: itemIds.slice(1) });

    expect(await user.getRow('wearDay', DATE)).toMatchObject({ itemIds });
  });

  it('removes the items of a day that was unmarked', async ({ user }) => {
    const outfitId = await createOutfit(user);
    const [oldId, newId] = await createItems(user, 2);
    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds: [oldId] });
    await user.mutate('wearDay.delete', DATE, {});

    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds: [newId] });

    expect(await user.getRow('wearDay', DATE)).toMatchObject({ itemIds: [newId] });
  });

  it('records the items of an outfit that was deleted meanwhile', async ({ user }) => {
    const [outfitId, itemIds] = [await createOutfit(user), await createItems(user, 1)];
    await user.mutate('outfit.delete', outfitId, {});

    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds });

    expect(await user.getRow('wearDay', DATE)).toMatchObject({ itemIds });
  });

  it("rejects another account's item", async ({ user, subscriber }) => {
    const args = { outfitId: await createOutfit(user), itemIds: await createItems(subscriber, 1) };

    expect(await user.mutate('wearDay.mark', DATE, args)).toMatchObject({
      code: 'reference_not_found',
    });
  });
});

// A date is the row id in every account, so only userId distinguishes two accounts' rows.
describe.each(['planEntry', 'wearDay'] as const)('the %s of another account', (entity) => {
  async function planAndMarkWorn(user: TestUser): Promise<void> {
    const [outfitId, itemIds] = [await createOutfit(user), await createItems(user, 1)];
    await user.mutate('planEntry.assign', DATE, { outfitId });
    await user.mutate('wearDay.mark', DATE, { outfitId, itemIds });
  }

  it('is not deleted with the same date', async ({ user, subscriber }) => {
    await planAndMarkWorn(subscriber);

    await user.mutate(`${entity}.delete`, DATE, {});

    expect(await subscriber.getRow(entity, DATE)).toMatchObject({ date: DATE });
  });

  it('is not returned for the same date', async ({ user, subscriber }) => {
    await planAndMarkWorn(subscriber);

    await user.mutate(`${entity}.delete`, DATE, {});

    expect(await user.pull()).toEqual([{ entity, rowId: DATE, row: null }]);
  });

  it("does not alter the user's own row", async ({ user, subscriber }) => {
    await planAndMarkWorn(user);
    const expectedRow = await user.getRow(entity, DATE);

    await planAndMarkWorn(subscriber);

    expect(await user.getRow(entity, DATE)).toEqual(expectedRow);
  });
});
