import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createItem, createPhoto } from '../../../../test/factories.js';
import { it } from '../../../../test/fixtures.js';
import type { TestServer } from '../../../../test/test-server.js';
import type { TestUser } from '../../../../test/test-user.js';

async function createCutoutItem(server: TestServer, subscriber: TestUser) {
  const itemId = await createItem(subscriber);
  await subscriber.startJob({ kind: 'removeBg', itemId });
  await server.runJobs();
  return subscriber.getRow('item', itemId);
}

describe('analysis', () => {
  it('marks a new item as processing', async ({ user }) => {
    const itemId = await createItem(user);

    expect(await user.getRow('item', itemId)).toMatchObject({ processingState: 'processing' });
  });

  it("reads the colors of a free user's item that has none", async ({ server, user }) => {
    const itemId = await createItem(user, { colors: [] });

    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({
      processingState: 'done',
      colorNames: ['red'],
      defaultFields: expect.arrayContaining(['colors']),
    });
  });

  it('does not reveal the mask that it has found', async ({ server, user }) => {
    await createItem(user, { colors: [] });

    await server.runJobs();

    const { text } = await user.post('/sync', { cursor: null, mutations: [] });
    expect(text).toContain('"maskKey":null');
    expect(text).not.toContain('detectedCutout');
  });

  it('keeps the colors that the user chose', async ({ server, user }) => {
    const itemId = await createItem(user, { colors: ['#24355a'] });

    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({ colors: ['#24355a'] });
  });

  it('keeps colors that the user chooses while it runs', async ({ server, user }) => {
    const itemId = await createItem(user, { colors: [] });

    await server.runJobs({
      segmenter: {
        async segment(photo) {
          await user.mutate('item.update', itemId, { colors: ['#24355a'] });
          return server.services.segmenter.segment(photo);
        },
      },
    });

    expect(await user.getRow('item', itemId)).toMatchObject({ colors: ['#24355a'] });
  });

  it('reads colors from the whole photo when it finds no garment', async ({ server, user }) => {
    server.services.segmenter.extent = 0;
    const itemId = await createItem(user, { colors: [] });

    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({ colorNames: ['red'] });
  });

  it('reads the colors again after the user clears them', async ({ server, user }) => {
    const itemId = await createItem(user, { colors: ['#24355a'] });
    await server.runJobs();

    await user.mutate('item.update', itemId, { colors: [] });
    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({ colorNames: ['red'] });
  });

  it('runs again when the unchanged photo key is sent after a failure', async ({
    server,
    user,
  }) => {
    const itemId = await createItem(user, { colors: [] });
    await server.runJobs({ segmenter: { segment: () => Promise.reject(new Error('crashed')) } });
    const { originalPhotoKey, originalAspectRatio, processingError } = await user.getRow(
      'item',
      itemId,
    );
    expect(processingError).toBe('analyze');

    await user.mutate('item.replacePhoto', itemId, { originalPhotoKey, originalAspectRatio });
    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({
      processingState: 'done',
      processingError: null,
      colorNames: ['red'],
    });
  });
});

describe('background removal', () => {
  it('stores a PNG with alpha, trimmed to the garment', async ({ server, subscriber }) => {
    const item = await createCutoutItem(server, subscriber);

    const metadata = await sharp(await subscriber.download(item.processedPhotoKey)).metadata();

    expect(metadata).toMatchObject({ format: 'png', hasAlpha: true });
    expect(metadata.width).toBeLessThan(60);
  });

  it('leaves the item done with its original when it finds no garment', async ({
    server,
    subscriber,
  }) => {
    server.services.segmenter.extent = 0;

    const item = await createCutoutItem(server, subscriber);

    expect(item).toMatchObject({ processingState: 'done', processedPhotoKey: null });
  });

  it('is reset by a new photo', async ({ server, subscriber }) => {
    const { id } = await createCutoutItem(server, subscriber);
    const originalPhotoKey = await subscriber.upload(await createPhoto('blue'));

    await subscriber.mutate('item.replacePhoto', id, { originalPhotoKey, originalAspectRatio: 1 });

    expect(await subscriber.getRow('item', id)).toMatchObject({
      originalPhotoKey,
      processedPhotoKey: null,
      maskKey: null,
      isBackgroundRemoved: false,
    });
  });
});

describe('photo replacement', () => {
  it("rejects another account's media key", async ({ user, subscriber }) => {
    const originalPhotoKey = await subscriber.upload(await createPhoto('blue'));

    const result = await user.mutate('item.replacePhoto', await createItem(user), {
      originalPhotoKey,
      originalAspectRatio: 1,
    });

    expect(result).toMatchObject({ code: 'media_missing' });
  });
});

describe('photo options', () => {
  it('returns to the original photo and keeps the mask', async ({ server, subscriber }) => {
    const { id, maskKey } = await createCutoutItem(server, subscriber);

    await subscriber.mutate('item.setPhotoOptions', id, { isBackgroundRemoved: false });
    await server.runJobs();

    expect(await subscriber.getRow('item', id)).toMatchObject({ processedPhotoKey: null, maskKey });
  });

  it('restores the cutout without another charge', async ({ server, subscriber }) => {
    const { id, processedPhotoKey } = await createCutoutItem(server, subscriber);
    await subscriber.mutate('item.setPhotoOptions', id, { isBackgroundRemoved: false });
    await server.runJobs();

    await subscriber.mutate('item.setPhotoOptions', id, { isBackgroundRemoved: true });
    await server.runJobs();

    expect(await subscriber.getRow('item', id)).toMatchObject({ processedPhotoKey });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('does not turn on an option whose AI job has not run', async ({ server, user }) => {
    const itemId = await createItem(user);

    await user.mutate('item.setPhotoOptions', itemId, {
      isBackgroundRemoved: true,
      isEnhanced: true,
    });
    await server.runJobs();

    expect(await user.getRow('item', itemId)).toMatchObject({
      isBackgroundRemoved: false,
      isEnhanced: false,
      processedPhotoKey: null,
    });
  });
});

describe('cutout repair', () => {
  const strokes = [{ mode: 'erase' as const, radius: 0.1, points: [{ x: 0.5, y: 0.5 }] }];

  it('erases the mask under a stroke', async ({ server, subscriber }) => {
    const { id, originalPhotoKey } = await createCutoutItem(server, subscriber);

    await subscriber.mutate('item.repairCutout', id, { originalPhotoKey, strokes });
    await server.runJobs();

    const { maskKey } = await subscriber.getRow('item', id);
    const centerPixel = await sharp(await subscriber.download(maskKey))
      .extract({ left: 30, top: 40, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(centerPixel[0]).toBe(0);
  });

  it('applies the strokes of a failed repair on a retry', async ({ server, subscriber }) => {
    const { id, originalPhotoKey, originalAspectRatio, maskKey } = await createCutoutItem(
      server,
      subscriber,
    );
    await subscriber.mutate('item.repairCutout', id, { originalPhotoKey, strokes });
    server.services.mediaStore.writeError = new Error('write failed');
    await server.runJobs();
    server.services.mediaStore.writeError = null;

    await subscriber.mutate('item.replacePhoto', id, { originalPhotoKey, originalAspectRatio });
    await server.runJobs();

    expect((await subscriber.getRow('item', id)).maskKey).not.toBe(maskKey);
  });

  it('costs no AI job', async ({ server, subscriber }) => {
    const { id, originalPhotoKey } = await createCutoutItem(server, subscriber);

    await subscriber.mutate('item.repairCutout', id, { originalPhotoKey, strokes });
    await server.runJobs();

    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('marks the cutout as checked when there are no strokes', async ({ server, subscriber }) => {
    server.services.segmenter.confidence = 0.5;
    const { id, originalPhotoKey, maskKey } = await createCutoutItem(server, subscriber);

    await subscriber.mutate('item.repairCutout', id, { originalPhotoKey, strokes: [] });
    await server.runJobs();

    expect(await subscriber.getRow('item', id)).toMatchObject({ maskKey, needsCutoutCheck: false });
  });

  it('keeps the mask when the strokes would erase all of it', async ({ server, subscriber }) => {
    const { id, originalPhotoKey, maskKey } = await createCutoutItem(server, subscriber);

    await subscriber.mutate('item.repairCutout', id, {
      originalPhotoKey,
      strokes: [{ ...strokes[0], radius: 1 }],
    });
    await server.runJobs();

    expect(await subscriber.getRow('item', id)).toMatchObject({ maskKey, processingState: 'done' });
  });

  it('rejects strokes that were drawn on another photo', async ({ server, subscriber }) => {
    const { id } = await createCutoutItem(server, subscriber);

    const result = await subscriber.mutate('item.repairCutout', id, {
      originalPhotoKey: 'a'.repeat(64),
      strokes,
    });

    expect(result).toMatchObject({ status: 'rejected', code: 'invalid_mutation' });
  });
});
