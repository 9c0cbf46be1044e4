import { randomUUID } from 'node:crypto';
import { listOutfitViews } from '../../src/db/outfitRepository';
import type { ItemFields, Outfit } from '../../src/domain/entities';
import type { MutationInput } from '../../src/domain/mutations/mutation';
import { buildCollectionCreate, buildPieces } from '../factories';
import { openTwoDevices, syncInOrder, type TestDevice } from './TestDevice';

const DATE = '2027-01-11';

/** Two devices that both hold two items and an outfit of the first item. */
async function openSyncedDevices() {
  const { phone, tablet } = await openTwoDevices();
  const itemIds = [await phone.addItem({ name: 'Shirt' }), await phone.addItem({ name: 'Jeans' })];
  const outfitId = await phone.addOutfit([itemIds[0]]);
  await syncInOrder(phone, tablet);
  return { phone, tablet, itemIds, outfitId };
}

function updateItem(device: TestDevice, rowId: string, args: Partial<ItemFields>) {
  return device.account.mutate({ type: 'item.update', rowId, args });
}

async function findItem(device: TestDevice, itemId: string) {
  return (await device.listItems()).find((item) => item.id === itemId);
}

async function saveCanvas(device: TestDevice, outfitId: string, itemIds: string[]) {
  const [{ canvasRevision, background }] = await listOutfitViews(device.sql, {
    outfitIds: [outfitId],
  });
  const args = {
    baseCanvasRevision: canvasRevision,
    canvasRevision: randomUUID(),
    background,
    pieces: buildPieces(itemIds),
  };
  await device.account.mutate({ type: 'outfit.saveCanvas', rowId: outfitId, args });
}

async function listOutfitItemIds(device: TestDevice, outfitId: string) {
  const { outfits } = await device.readRows();
  const getItemIds = (outfit: Outfit) => outfit.pieces.map((piece) => piece.itemId);
  return {
    original: outfits.filter((outfit) => outfit.id === outfitId).flatMap(getItemIds),
    copies: outfits.filter((outfit) => outfit.id !== outfitId).map(getItemIds),
  };
}

describe('concurrent edits on two devices', () => {
  it('keeps edits of different fields', async () => {
    const { phone, tablet, itemIds } = await openSyncedDevices();
    await updateItem(phone, itemIds[0], { name: 'Oxford shirt' });
    await updateItem(tablet, itemIds[0], { labels: ['work'] });
    await syncInOrder(phone, tablet);

    expect(await findItem(phone, itemIds[0])).toMatchObject({
      name: 'Oxford shirt',
      labels: ['work'],
    });
  });

  it('lets the later arrival win on the same field', async () => {
    const { phone, tablet, itemIds } = await openSyncedDevices();
    await updateItem(tablet, itemIds[0], { name: 'From the tablet' });
    await updateItem(phone, itemIds[0], { name: 'From the phone' });
    await syncInOrder(phone, tablet);

    expect((await findItem(phone, itemIds[0]))?.name).toBe('From the tablet');
  });

  it('saves the later canvas as a copy', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    await saveCanvas(phone, outfitId, itemIds);
    await saveCanvas(tablet, outfitId, [itemIds[1]]);
    await syncInOrder(phone, tablet);

    expect(await listOutfitItemIds(tablet, outfitId)).toEqual({
      original: itemIds,
      copies: [[itemIds[1]]],
    });
  });

  it('applies a second offline save to the same copy', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    await saveCanvas(phone, outfitId, itemIds);
    await saveCanvas(tablet, outfitId, [itemIds[0]]);
    await saveCanvas(tablet, outfitId, [itemIds[1]]);
    await syncInOrder(phone, tablet);

    expect(await listOutfitItemIds(tablet, outfitId)).toEqual({
      original: itemIds,
      copies: [[itemIds[1]]],
    });
  });

  it('makes no copy after a thumbnail update and an item deletion', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    await phone.account.mutate(
      {
        type: 'outfit.setThumbnail',
        rowId: outfitId,
        args: { thumbnailKey: null, thumbnailSignature: 'stale' },
      },
      { type: 'item.delete', rowId: itemIds[0], args: {} },
    );
    await saveCanvas(tablet, outfitId, [itemIds[1]]);
    await syncInOrder(phone, tablet);

    expect(await listOutfitItemIds(phone, outfitId)).toEqual({
      original: [itemIds[1]],
      copies: [],
    });
  });

  it('visibly rejects an edit of a deleted item', async () => {
    const { phone, tablet, itemIds } = await openSyncedDevices();
    await phone.account.mutate({ type: 'item.delete', rowId: itemIds[0], args: {} });
    await updateItem(tablet, itemIds[0], { name: 'Oxford shirt' });
    await syncInOrder(phone, tablet);

    expect(await tablet.listRejectedChanges()).toMatchObject([
      { rejectionCode: 'row_deleted', rowName: 'Oxford shirt' },
    ]);
    expect(await findItem(tablet, itemIds[0])).toBeUndefined();
  });

  it('merges an addition to a collection with a removal', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    const collection = buildCollectionCreate();
    await phone.account.mutate(collection, {
      type: 'collection.addOutfit',
      rowId: collection.rowId,
      args: { outfitId },
    });
    await syncInOrder(phone, tablet);

    const addedOutfitId = await phone.addOutfit(itemIds);
    await phone.account.mutate({
      type: 'collection.addOutfit',
      rowId: collection.rowId,
      args: { outfitId: addedOutfitId },
    });
    await tablet.account.mutate({
      type: 'collection.removeOutfit',
      rowId: collection.rowId,
      args: { outfitId },
    });
    await syncInOrder(phone, tablet);

    expect((await phone.readRows()).collections[0].outfitIds).toEqual([addedOutfitId]);
  });

  it('keeps one plan entry for a day that was planned twice', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    const laterOutfitId = await tablet.addOutfit(itemIds);
    await phone.account.mutate({ type: 'planEntry.assign', rowId: DATE, args: { outfitId } });
    await tablet.account.mutate({
      type: 'planEntry.assign',
      rowId: DATE,
      args: { outfitId: laterOutfitId },
    });
    await syncInOrder(phone, tablet);

    expect((await phone.readRows()).planEntries).toEqual([{ date: DATE, outfitId: laterOutfitId }]);
  });

  it('counts one wear for a day that was marked twice', async () => {
    const { phone, tablet, itemIds, outfitId } = await openSyncedDevices();
    const mutation: MutationInput = {
      type: 'wearDay.mark',
      rowId: DATE,
      args: { outfitId, itemIds: [itemIds[0]] },
    };
    await phone.account.mutate(mutation);
    await tablet.account.mutate(mutation);
    await syncInOrder(phone, tablet);

    expect((await findItem(phone, itemIds[0]))?.wearCount).toBe(1);
  });
});
