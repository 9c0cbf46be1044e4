import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createItem, createItems, createOutfit } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';

/** Returns the id of the newest of 11 outfits. */
async function expireWithElevenOutfits(server: TestServer, subscriber: TestUser): Promise<string> {
  await Promise.all(Array.from({ length: 10 }, () => createOutfit(subscriber)));
  const newestId = await createOutfit(subscriber, { createdAt: '2027-06-01T00:00:00.000Z' });
  await server.setPlan(subscriber, 'expired');
  return newestId;
}

describe('the free plan', () => {
  it('rejects the 51st item', async ({ user }) => {
    await createItems(user, 50);

    await expect(createItem(user)).rejects.toThrow('item_limit_reached');
  });

  it('accepts one of two concurrent items when 49 exist', async ({ user }) => {
    await createItems(user, 49);

    const results = await Promise.allSettled([createItem(user), createItem(user)]);

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts exactly 10 of 12 concurrent outfits', async ({ user }) => {
    const results = await Promise.allSettled(Array.from({ length: 12 }, () => createOutfit(user)));

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(10);
  });

  it("does not count another account's rows", async ({ user, subscriber }) => {
    await createItems(subscriber, 50);

    await expect(createItem(user)).resolves.toBeDefined();
  });

  it('keeps its limit while another account has a subscription', async ({ server, user }) => {
    await server.createUser('monthly');
    await createItems(user, 50);

    await expect(createItem(user)).rejects.toThrow('item_limit_reached');
  });

  it('accepts a new outfit after one of 10 is deleted', async ({ user }) => {
    const [id] = await Promise.all(Array.from({ length: 10 }, () => createOutfit(user)));

    await user.mutate('outfit.delete', id, {});

    await expect(createOutfit(user)).resolves.toBeDefined();
  });
});

describe('an expired plan', () => {
  it('keeps the 50th item editable', async ({ server, subscriber }) => {
    const ids = await createItems(subscriber, 51);

    await server.setPlan(subscriber, 'expired');

    expect(await subscriber.mutate('item.update', ids[49], { name: 'Edited' })).toMatchObject({
      status: 'applied',
    });
  });

  it('makes the 51st item read-only', async ({ server, subscriber }) => {
    const ids = await createItems(subscriber, 51);

    await server.setPlan(subscriber, 'expired');

    expect(await subscriber.mutate('item.update', ids[50], { name: 'Edited' })).toMatchObject({
      code: 'read_only',
    });
  });

  it('makes the 11th outfit read-only', async ({ server, subscriber }) => {
    const id = await expireWithElevenOutfits(server, subscriber);

    expect(await subscriber.mutate('outfit.update', id, { name: 'Edited' })).toMatchObject({
      code: 'read_only',
    });
  });

  it('rejects a canvas save of the 11th outfit', async ({ server, subscriber }) => {
    const id = await expireWithElevenOutfits(server, subscriber);
    const { canvasRevision, background } = await subscriber.getRow('outfit', id);

    const result = await subscriber.mutate('outfit.saveCanvas', id, {
      baseCanvasRevision: canvasRevision,
      canvasRevision: randomUUID(),
      background,
      pieces: [],
    });

    expect(result).toMatchObject({ code: 'read_only' });
  });

  it('applies the mutations of a read-only outfit that are not edits', async ({
    server,
    subscriber,
  }) => {
    const outfitId = await expireWithElevenOutfits(server, subscriber);

    const results = [
      await subscriber.mutate('outfit.setThumbnail', outfitId, {
        thumbnailKey: null,
        thumbnailSignature: null,
      }),
      await subscriber.mutate('planEntry.assign', '2027-01-11', { outfitId }),
      await subscriber.mutate('wearDay.mark', '2027-01-11', { outfitId, itemIds: [] }),
      await subscriber.mutate('outfit.delete', outfitId, {}),
    ];

    expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
  });

  it('is reported as inactive', async ({ server, subscriber }) => {
    await server.setPlan(subscriber, 'expired');

    expect((await subscriber.sync()).entitlement).toMatchObject({ plan: 'monthly', active: false });
  });
});
