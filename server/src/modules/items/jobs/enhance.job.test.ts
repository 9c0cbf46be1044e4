import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createItem } from '../../../../test/factories.js';
import { it } from '../../../../test/fixtures.js';
import type { TestServer } from '../../../../test/test-server.js';
import type { TestUser } from '../../../../test/test-user.js';

async function processItem(
  server: TestServer,
  subscriber: TestUser,
  kinds: ('enhance' | 'removeBg')[],
) {
  const itemId = await createItem(subscriber);
  for (const kind of kinds) await subscriber.startJob({ kind, itemId });
  await server.runJobs();
  return subscriber.getRow('item', itemId);
}

async function getFormat(subscriber: TestUser, mediaKey: string | null) {
  return (await sharp(await subscriber.download(mediaKey)).metadata()).format;
}

describe('enhance job', () => {
  it('stores an enhanced JPEG beside the original', async ({ server, subscriber }) => {
    const item = await processItem(server, subscriber, ['enhance']);

    expect(item).toMatchObject({ isEnhanced: true, hasEnhancement: true, processingState: 'done' });
    expect(await getFormat(subscriber, item.processedPhotoKey)).toBe('jpeg');
  });

  it('gives the same cutout before and after the background removal', async ({
    server,
    subscriber,
  }) => {
    const first = await processItem(server, subscriber, ['enhance', 'removeBg']);
    const second = await processItem(server, subscriber, ['removeBg', 'enhance']);

    expect(second.processedPhotoKey).toBe(first.processedPhotoKey);
    expect(await getFormat(subscriber, first.processedPhotoKey)).toBe('png');
  });

  it('stays in effect when the cutout is turned off', async ({ server, subscriber }) => {
    const { id } = await processItem(server, subscriber, ['removeBg', 'enhance']);

    await subscriber.mutate('item.setPhotoOptions', id, { isBackgroundRemoved: false });
    await server.runJobs();

    const { processedPhotoKey } = await subscriber.getRow('item', id);
    expect(await getFormat(subscriber, processedPhotoKey)).toBe('jpeg');
  });

  it('can be reverted to the original photo', async ({ server, subscriber }) => {
    const { id } = await processItem(server, subscriber, ['enhance']);

    await subscriber.mutate('item.setPhotoOptions', id, { isEnhanced: false });
    await server.runJobs();

    expect(await subscriber.getRow('item', id)).toMatchObject({
      processedPhotoKey: null,
      hasEnhancement: true,
    });
  });

  it('returns 402 on the free plan', async ({ user }) => {
    const response = await user.post('/ai/jobs', {
      kind: 'enhance',
      itemId: await createItem(user),
    });

    expect(response.status).toBe(402);
  });
});
