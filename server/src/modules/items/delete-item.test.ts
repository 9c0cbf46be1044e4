import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  buildPieces,
  createCollection,
  createItems,
  createOutfit,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestUser } from '../../../test/test-user.js';

/** Returns the rows, other than the item's tombstone, that an up-to-date device then receives. */
async function deleteAndPull(user: TestUser, itemId: string) {
  const { cursor } = await user.sync();
  await user.mutate('item.delete', itemId, {});
  return (await user.pull(cursor))
    .filter((change) => change.entity !== 'item')
    .map((change) => change.row);
}

describe('item.delete', () => {
  it('leaves a missing piece on its outfits, at the same canvas revision', async ({ user }) => {
    const [keptId, deletedId] = await createItems(user, 2);
    const canvasRevision = randomUUID();
    await createOutfit(user, { canvasRevision, pieces: buildPieces([keptId, deletedId]) });

    expect(await deleteAndPull(user, deletedId)).toMatchObject([
      { pieces: [{ itemId: keptId }], missingPieceCount: 1, canvasRevision },
    ]);
  });

  it('removes its wear records', async ({ user }) => {
    const [keptId, deletedId] = await createItems(user, 2);
    await user.mutate('wearDay.mark', '2027-01-11', {
      outfitId: await createOutfit(user),
      itemIds: [keptId, deletedId],
    });

    expect(await deleteAndPull(user, deletedId)).toMatchObject([{ itemIds: [keptId] }]);
  });

  it('removes its packed marks', async ({ user }) => {
    const [itemId] = await createItems(user, 1);
    await user.mutate('collection.setPacked', await createCollection(user), {
      itemId,
      isPacked: true,
    });

    expect(await deleteAndPull(user, itemId)).toMatchObject([{ packedItemIds: [] }]);
  });
});
