import { expect } from 'vitest';
import { createPhoto } from '../../test/factories.js';
import { it } from '../../test/fixtures.js';
import type { TestServer } from '../../test/test-server.js';
import type { TestUser } from '../../test/test-user.js';
import { deriveRowId } from '../seed-mutations.js';
import { DEMO_GARMENT_KEYS } from './demo-garments.js';
import { DEMO_OUTFIT_KEYS } from './demo-outfits.js';
import { formatCalendarDate } from './relative-dates.js';
import { seedDemoCloset } from './seed-demo-closet.js';

async function seedAccount(server: TestServer, user: TestUser): Promise<void> {
  const image = await createPhoto();
  await seedDemoCloset(server.services, user.id, () =>
    Promise.resolve({ photo: image, mask: image }),
  );
}

async function listRowIds(user: TestUser, entity: string): Promise<string[]> {
  const changes = await user.pull();
  return changes
    .filter((change) => change.entity === entity && change.row)
    .map(({ rowId }) => rowId);
}

it('creates every demo item, outfit and collection for a subscriber', async ({
  server,
  subscriber,
}) => {
  await seedAccount(server, subscriber);

  expect(await listRowIds(subscriber, 'item')).toHaveLength(DEMO_GARMENT_KEYS.length);
  expect(await listRowIds(subscriber, 'outfit')).toHaveLength(DEMO_OUTFIT_KEYS.length);
  expect(await listRowIds(subscriber, 'collection')).toHaveLength(3);
});

it('stores an item as a finished cutout without running a job', async ({ server, subscriber }) => {
  await seedAccount(server, subscriber);

  const item = await subscriber.getRow('item', deriveRowId('bretonTop'));
  expect(item).toMatchObject({ processingState: 'done', isBackgroundRemoved: true });
  expect(await subscriber.download(item.processedPhotoKey)).toEqual(await createPhoto());
});

it('records wear days only before today', async ({ server, subscriber }) => {
  await seedAccount(server, subscriber);

  const today = formatCalendarDate(server.services.clock.now());
  const wornDates = await listRowIds(subscriber, 'wearDay');
  expect(wornDates.length).toBeGreaterThan(60);
  expect(wornDates.filter((date) => date >= today)).toEqual([]);
});

it('stays below the outfit limit of a free account', async ({ server, user }) => {
  await seedAccount(server, user);

  expect(await listRowIds(user, 'outfit')).toHaveLength(9);
});

it('changes nothing when repeated after demo rows were deleted', async ({ server, subscriber }) => {
  await seedAccount(server, subscriber);
  await subscriber.mutate('outfit.delete', deriveRowId('galleryOpening'), {});
  const expectedChanges = await subscriber.pull();

  await seedAccount(server, subscriber);

  expect(await subscriber.pull()).toEqual(expectedChanges);
});
