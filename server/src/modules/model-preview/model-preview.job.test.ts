import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createItem, createOutfit, createPhoto } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';
import { modelPreviewResultSchema } from './model-preview.schemas.js';

const REQUEST = { kind: 'modelPreview', figure: 'feminineMedium', tone: 'sand' } as const;

async function createPreview(server: TestServer, user: TestUser, itemIds: string[]) {
  const { id } = await user.startJob({ ...REQUEST, itemIds });
  await server.runJobs();
  return user.getJob(id);
}

async function createTop(user: TestUser) {
  return createItem(user, {
    originalPhotoKey: await user.upload(await createPhoto('#2040d0', 300, 400)),
  });
}

describe('modelPreview job', () => {
  it('dresses the figure in an item that has no cutout', async ({ server, subscriber }) => {
    const job = await createPreview(server, subscriber, [await createTop(subscriber)]);

    const image = await subscriber.download(modelPreviewResultSchema.parse(job.result).mediaKey);
    const [red, , blue] = await sharp(image)
      .extract({ left: 540, top: 500, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(blue).toBeGreaterThan(2 * red);
  });

  it("leaves the item's own photo unchanged", async ({ server, subscriber }) => {
    const itemId = await createTop(subscriber);

    await createPreview(server, subscriber, [itemId]);

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      isBackgroundRemoved: false,
      processedPhotoKey: null,
    });
  });

  it('uses an existing cutout without segmenting again', async ({ server, subscriber }) => {
    const itemId = await createTop(subscriber);
    await subscriber.startJob({ kind: 'removeBg', itemId });
    await server.runJobs();
    const { id } = await subscriber.startJob({ ...REQUEST, itemIds: [itemId] });

    await server.runJobs({
      segmenter: { segment: () => Promise.reject(new Error('unexpected call')) },
    });

    expect(await subscriber.getJob(id)).toMatchObject({ state: 'done' });
  });

  it('omits the background while the cutout awaits its render job', async ({
    server,
    subscriber,
  }) => {
    const photo = await sharp(await createPhoto('#2040d0', 180, 240))
      .extend({ top: 80, bottom: 80, left: 60, right: 60, background: '#00c000' })
      .toBuffer();
    const itemId = await createItem(subscriber, {
      originalPhotoKey: await subscriber.upload(photo),
    });
    await subscriber.startJob({ kind: 'removeBg', itemId });
    await subscriber.startJob({ kind: 'enhance', itemId });
    await server.runJobs();
    await subscriber.mutate('item.setPhotoOptions', itemId, { isBackgroundRemoved: false });
    await server.runJobs();
    await subscriber.mutate('item.setPhotoOptions', itemId, { isBackgroundRemoved: true });

    const job = await createPreview(server, subscriber, [itemId]);

    const image = await subscriber.download(modelPreviewResultSchema.parse(job.result).mediaKey);
    const rgb = await sharp(image).raw().toBuffer();
    const hasGreenPixel = rgb.some(
      (green, offset) => offset % 3 === 1 && green > 2 * Math.max(rgb[offset - 1], rgb[offset + 1]),
    );
    expect(hasGreenPixel).toBe(false);
  });

  it('reports progress after each cutout', async ({ server, subscriber }) => {
    const itemIds = [await createTop(subscriber), await createTop(subscriber)];
    await server.runJobs();
    const { id } = await subscriber.startJob({ ...REQUEST, itemIds });
    const progressValues: number[] = [];

    await server.runJobs({
      segmenter: {
        async segment(photo) {
          progressValues.push((await subscriber.getJob(id)).progress);
          return server.services.segmenter.segment(photo);
        },
      },
    });

    expect(progressValues).toEqual([0, expect.closeTo(1 / 3)]);
  });

  it('lists the items that are beside the figure', async ({ server, subscriber }) => {
    const scarfId = await createItem(subscriber, { category: 'accessory', garmentType: 'scarf' });

    const job = await createPreview(server, subscriber, [await createTop(subscriber), scarfId]);

    expect(job.result).toMatchObject({ besideItemIds: [scarfId] });
  });

  it('charges one job for all cutouts and the preview', async ({ server, subscriber }) => {
    await createPreview(server, subscriber, [
      await createTop(subscriber),
      await createTop(subscriber),
    ]);

    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('returns a media key that an outfit accepts', async ({ server, subscriber }) => {
    const itemIds = [await createTop(subscriber)];
    const { mediaKey } = modelPreviewResultSchema.parse(
      (await createPreview(server, subscriber, itemIds)).result,
    );

    const outfitId = await createOutfit(subscriber, {
      modelPreviewKey: mediaKey,
      modelPreviewItemIds: itemIds,
    });

    expect(await subscriber.getRow('outfit', outfitId)).toMatchObject({
      modelPreviewKey: mediaKey,
    });
  });

  it('fails when a photo shows no garment', async ({ server, subscriber }) => {
    server.services.segmenter.extent = 0;

    const job = await createPreview(server, subscriber, [await createTop(subscriber)]);

    expect(job).toMatchObject({ state: 'failed', error: 'no_garment_found' });
  });

  it('fails when an item is deleted before it runs', async ({ server, subscriber }) => {
    const itemId = await createTop(subscriber);
    const { id } = await subscriber.startJob({ ...REQUEST, itemIds: [itemId] });
    await subscriber.mutate('item.delete', itemId, {});

    await server.runJobs();

    expect(await subscriber.getJob(id)).toMatchObject({ state: 'failed', error: 'source_changed' });
  });

  it('returns 402 without a subscription', async ({ user }) => {
    const response = await user.post('/ai/jobs', { ...REQUEST, itemIds: [await createItem(user)] });

    expect(response.status).toBe(402);
  });

  it("returns 404 for another account's item", async ({ user, subscriber }) => {
    const response = await subscriber.post('/ai/jobs', {
      ...REQUEST,
      itemIds: [await createItem(user)],
    });

    expect(response.status).toBe(404);
  });

  it('returns 400 for an empty list of items', async ({ subscriber }) => {
    const response = await subscriber.post('/ai/jobs', { ...REQUEST, itemIds: [] });

    expect(response.status).toBe(400);
  });
});
