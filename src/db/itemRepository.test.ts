import { createTestServices } from '../../test/createTestServices';
import { buildItem, buildItemCreate } from '../../test/factories';
import { openTestAccount } from '../../test/testAccount';
import { findItemView, listItemViews } from './itemRepository';

describe('listItemViews', () => {
  it('counts wear records and finds the last worn date', async () => {
    const item = buildItem();
    const wearDays = ['2027-01-02', '2027-01-04'].map((date) => ({
      date,
      outfitId: 'outfit-1',
      itemIds: [item.id],
    }));
    const account = await openTestAccount(createTestServices(), {
      items: [item, buildItem()],
      wearDays,
    });

    expect(await findItemView(account.database.reader, item.id)).toMatchObject({
      wearCount: 2,
      lastWornDate: '2027-01-04',
    });
  });

  it('reports a new item as queued until its photo is uploaded', async () => {
    const account = await openTestAccount(createTestServices());
    await account.mutate(buildItemCreate());

    expect(await listItemViews(account.database.reader)).toMatchObject([
      { processingState: 'queued' },
    ]);
  });

  it('reports only the item with an active job as processing', async () => {
    const items = [buildItem({ id: 'b' }), buildItem({ id: 'a' })];
    const account = await openTestAccount(createTestServices(), { items });
    await account.requestAiJob({ kind: 'removeBg', itemId: 'a' });

    const views = await listItemViews(account.database.reader);
    expect(views.map((view) => view.processingState)).toEqual(['done', 'processing']);
  });

  it('shows the original photo as soon as the cutout is reverted', async () => {
    const item = buildItem({
      processedPhotoKey: 'cutout',
      processedAspectRatio: 1,
      isBackgroundRemoved: true,
    });
    const account = await openTestAccount(createTestServices(), { items: [item] });
    await account.mutate({
      type: 'item.setPhotoOptions',
      rowId: item.id,
      args: { isBackgroundRemoved: false },
    });

    expect(await findItemView(account.database.reader, item.id)).toMatchObject({
      photoKey: item.originalPhotoKey,
      aspectRatio: item.originalAspectRatio,
    });
  });
});
