import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { createItem, createOutfit, createPhoto } from '../test/factories.js';
import { it } from '../test/fixtures.js';
import type { TestServer } from '../test/test-server.js';
import { buildMutation } from '../test/test-user.js';
import { JOB_RETENTION_MS, runCleanup } from './cleanup.js';
import { jobs } from './modules/ai-jobs/job.table.js';
import { signInCodes } from './modules/auth/auth.table.js';
import { MEDIA_GRACE_PERIOD_MS } from './modules/media/media-cleanup.js';
import { media } from './modules/media/media.table.js';
import { DAY_MS } from './units.js';

async function runCleanupAfter({ services }: TestServer, delayMs: number): Promise<void> {
  services.clock.advance(delayMs);
  await runCleanup(services);
}

async function runCleanupAcrossGracePeriod(server: TestServer): Promise<void> {
  await runCleanupAfter(server, 0);
  await runCleanupAfter(server, MEDIA_GRACE_PERIOD_MS + 1);
}

describe('media cleanup', () => {
  it('deletes every size of an unreferenced image after the grace period', async ({
    server,
    user,
  }) => {
    await user.upload(await createPhoto());

    await runCleanupAcrossGracePeriod(server);

    expect(server.services.mediaStore.objects.size).toBe(0);
  });

  it("starts the grace period when an old photo's item is deleted", async ({ server, user }) => {
    const originalPhotoKey = await user.upload(await createPhoto());
    const itemId = await createItem(user, { originalPhotoKey });
    await runCleanupAcrossGracePeriod(server);
    await user.mutate('item.delete', itemId, {});

    await runCleanupAfter(server, 0);
    await runCleanupAfter(server, MEDIA_GRACE_PERIOD_MS);

    await user.get(`/media/${originalPhotoKey}`).expect(200);
  });

  it('starts the grace period again when the image is uploaded again', async ({ server, user }) => {
    const key = await user.upload(await createPhoto());
    await runCleanupAfter(server, 0);
    await user.upload(await createPhoto());

    await runCleanupAfter(server, MEDIA_GRACE_PERIOD_MS + 1);

    await user.get(`/media/${key}`).expect(200);
  });

  it("keeps an item's original, mask and cutout", async ({ server, subscriber }) => {
    const itemId = await createItem(subscriber);
    await subscriber.startJob({ kind: 'removeBg', itemId });
    await server.runJobs();

    await runCleanupAcrossGracePeriod(server);

    const { originalPhotoKey, maskKey, processedPhotoKey } = await subscriber.getRow(
      'item',
      itemId,
    );
    for (const key of [originalPhotoKey, maskKey, processedPhotoKey])
      await subscriber.get(`/media/${key}`).expect(200);
  });

  it("keeps an outfit's background, inspiration, preview and thumbnail", async ({
    server,
    user,
  }) => {
    const keys = await Promise.all(
      ['red', 'green', 'blue', 'black'].map(async (color) => user.upload(await createPhoto(color))),
    );
    const outfitId = await createOutfit(user, {
      background: { type: 'image', value: keys[0] },
      inspirationImages: [{ id: randomUUID(), photoKey: keys[1] }],
      modelPreviewKey: keys[2],
    });
    await user.mutate('outfit.setThumbnail', outfitId, {
      thumbnailKey: keys[3],
      thumbnailSignature: null,
    });

    await runCleanupAcrossGracePeriod(server);

    for (const key of keys) await user.get(`/media/${key}`).expect(200);
  });

  it("keeps another account's copy of a deleted image", async ({ server, user, subscriber }) => {
    const originalPhotoKey = await user.upload(await createPhoto());
    await subscriber.upload(await createPhoto());
    await createItem(subscriber, { originalPhotoKey });

    await runCleanupAcrossGracePeriod(server);

    await user.get(`/media/${originalPhotoKey}`).expect(404);
    await subscriber.get(`/media/${originalPhotoKey}`).expect(200);
  });

  it('continues with the other accounts after an error', async ({ server, user, subscriber }) => {
    const { database, mediaStore } = server.services;
    await user.upload(await createPhoto());
    await subscriber.upload(await createPhoto());
    vi.spyOn(mediaStore, 'deleteDirectory').mockRejectedValueOnce(new Error('EACCES'));

    await runCleanupAcrossGracePeriod(server);

    expect(await database.$count(media)).toBe(1);
  });
});

describe('row cleanup', () => {
  it('keeps the id of a mutation that a device sends again a year later', async ({
    server,
    user,
  }) => {
    const outfitId = await createOutfit(user);
    const rename = buildMutation('outfit.update', outfitId, { name: 'First' });
    await user.applyAll([rename]);
    await user.mutate('outfit.update', outfitId, { name: 'Second' });
    await runCleanupAfter(server, 365 * DAY_MS);

    await user.applyAll([rename]);

    expect(await user.getRow('outfit', outfitId)).toMatchObject({ name: 'Second' });
  });

  it('deletes expired sign-in codes', async ({ server }) => {
    await server.anonymous.post('/auth/code').send({ email: 'owner@pleat.test' });

    await runCleanupAfter(server, DAY_MS);

    expect(await server.services.database.$count(signInCodes)).toBe(0);
  });

  it('deletes old jobs only when they have finished', async ({ server, user }) => {
    await createItem(user);
    await server.runJobs();
    await createItem(user);

    await runCleanupAfter(server, JOB_RETENTION_MS + 1);

    expect(await server.services.database.select().from(jobs)).toMatchObject([{ state: 'queued' }]);
  });
});
