import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { describe, expect } from 'vitest';
import {
  buildPieces,
  createCatalogRequest,
  createItem,
  createItems,
  createOutfit,
  createPhoto,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestUser } from '../../../test/test-user.js';
import { getMediaDirectory } from '../media/media.service.js';
import { PAGE_SIZE } from '../sync/read-changes.js';

async function downloadExport(user: TestUser): Promise<Unzipped> {
  const response = await user
    .get('/account/export')
    .responseType('blob')
    .expect('Content-Type', 'application/zip');
  return unzipSync(response.body);
}

function readItemRows(files: Unzipped): Record<string, string>[] {
  return parse(strFromU8(files['items.csv']), { columns: true, bom: true });
}

describe('GET /account/export', () => {
  it('contains the account and its rows as JSON', async ({ user }) => {
    const itemId = await createItem(user);
    const outfitId = await createOutfit(user, { pieces: buildPieces([itemId]) });
    await user.mutate('planEntry.assign', '2027-01-11', { outfitId });

    const files = await downloadExport(user);

    expect(JSON.parse(strFromU8(files['data.json']))).toMatchObject({
      account: { email: user.email },
      items: [{ id: itemId }],
      outfits: [{ id: outfitId, pieces: [{ itemId }] }],
      planEntries: [{ date: '2027-01-11', outfitId }],
    });
  });

  it("lists an item with its brand's name and its wear count", async ({ user }) => {
    const itemId = await createItem(user, {
      brandId: await createCatalogRequest(user, 'Nordhaven'),
    });
    const outfitId = await createOutfit(user);
    await user.mutate('wearDay.mark', '2027-01-11', { outfitId, itemIds: [itemId] });

    expect(readItemRows(await downloadExport(user))).toMatchObject([
      { Brand: 'Nordhaven', 'Times worn': '1' },
    ]);
  });

  it("stores an item's photo at the path that its row names", async ({ user }) => {
    const originalPhotoKey = await user.upload(await createPhoto());
    await createItem(user, { originalPhotoKey });

    const files = await downloadExport(user);

    expect(Buffer.from(files[readItemRows(files)[0].Photo])).toEqual(
      await user.download(originalPhotoKey),
    );
  });

  it("omits deleted items and other accounts' items", async ({ server, user }) => {
    await createItem(await server.createUser());
    await user.mutate('item.delete', await createItem(user), {});

    const files = await downloadExport(user);

    expect(Object.keys(files)).toEqual(['data.json', 'items.csv']);
    expect(readItemRows(files)).toEqual([]);
  });

  it('skips a photo that the media store has lost', async ({ server, user }) => {
    const originalPhotoKey = await user.upload(await createPhoto());
    await createItem(user, { originalPhotoKey });
    await server.services.mediaStore.deleteDirectory(getMediaDirectory(user.id, originalPhotoKey));

    expect(Object.keys(await downloadExport(user))).toEqual(['data.json', 'items.csv']);
  });

  it('contains every item of a large closet after expiry', async ({ server, subscriber }) => {
    await createItems(subscriber, PAGE_SIZE + 1);
    await server.setPlan(subscriber, 'expired');

    expect(readItemRows(await downloadExport(subscriber))).toHaveLength(PAGE_SIZE + 1);
  });
});
