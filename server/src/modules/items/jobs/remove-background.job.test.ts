import { describe, expect } from 'vitest';
import { createItem, createPhoto } from '../../../../test/factories.js';
import { it } from '../../../../test/fixtures.js';
import type { TestUser } from '../../../../test/test-user.js';

async function importItem(subscriber: TestUser): Promise<string> {
  const itemId = await createItem(subscriber, {
    name: 'New item',
    category: 'other',
    colors: [],
    defaultFields: ['name', 'category', 'garmentType', 'colors'],
  });
  await subscriber.startJob({ kind: 'removeBg', itemId });
  return itemId;
}

describe('removeBg job', () => {
  it('fills the default name, category and type', async ({ server, subscriber }) => {
    const itemId = await importItem(subscriber);

    await server.runJobs();

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      name: 'Red trousers',
      category: 'bottom',
      garmentType: 'trousers',
    });
  });

  it('leaves the choice to the user when the classifier is unsure', async ({
    server,
    subscriber,
  }) => {
    server.services.classifier.isCertain = false;
    const itemId = await importItem(subscriber);

    await server.runJobs();

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      name: 'New item',
      category: 'other',
    });
  });

  it('keeps a name that the user types while it runs', async ({ server, subscriber }) => {
    const itemId = await importItem(subscriber);

    await server.runJobs({
      classifier: {
        async classify() {
          await subscriber.mutate('item.update', itemId, { name: 'Party trousers' });
          return server.services.classifier.classify();
        },
      },
    });

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      name: 'Party trousers',
      category: 'bottom',
    });
  });

  it('reuses the mask that the analysis has found', async ({ server, subscriber }) => {
    const itemId = await createItem(subscriber, { colors: [] });
    await server.runJobs();

    await subscriber.startJob({ kind: 'removeBg', itemId });
    await server.runJobs({ segmenter: { segment: () => Promise.reject(new Error('called')) } });

    expect(await subscriber.getRow('item', itemId)).toMatchObject({ isBackgroundRemoved: true });
  });

  it('does not reuse the mask of a replaced photo', async ({ server, subscriber }) => {
    const itemId = await importItem(subscriber);
    await server.runJobs();
    const originalPhotoKey = await subscriber.upload(await createPhoto('blue'));
    await subscriber.mutate('item.replacePhoto', itemId, {
      originalPhotoKey,
      originalAspectRatio: 1,
    });
    server.services.segmenter.confidence = 0.5;

    await subscriber.startJob({ kind: 'removeBg', itemId });
    await server.runJobs();

    expect(await subscriber.getRow('item', itemId)).toMatchObject({ needsCutoutCheck: true });
  });

  it.for([
    { confidence: 0.5, needsCutoutCheck: true },
    { confidence: 1, needsCutoutCheck: false },
  ])(
    'sets needsCutoutCheck to $needsCutoutCheck at confidence $confidence',
    async ({ confidence, needsCutoutCheck }, { server, subscriber }) => {
      server.services.segmenter.confidence = confidence;
      const itemId = await importItem(subscriber);

      await server.runJobs();

      expect(await subscriber.getRow('item', itemId)).toMatchObject({ needsCutoutCheck });
    },
  );
});
