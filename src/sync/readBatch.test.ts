import { createTestServices } from '../../test/createTestServices';
import {
  buildCollectionCreate,
  buildItem,
  buildItemCreate,
  buildOutfitCreate,
  buildPieces,
} from '../../test/factories';
import { openTestAccount, updateOutbox } from '../../test/testAccount';
import type { MutationInput } from '../domain/mutations/mutation';
import { FIELD_LIMITS } from '../generated/vocabulary';
import type { Account } from './Account';
import { readBatch } from './readBatch';

const syncedItem = buildItem();
let account: Account;

beforeEach(async () => {
  account = await openTestAccount(createTestServices(), { items: [syncedItem] });
});

function buildRename(rowId: string): MutationInput {
  return { type: 'item.update', rowId, args: { name: 'Renamed' } };
}

async function listBatchTypes() {
  return (await account.database.write(readBatch)).map((entry) => entry.mutation.type);
}

describe('while the photo of a new item is not uploaded', () => {
  const creation = buildItemCreate();
  beforeEach(() => account.mutate(creation));

  it('holds its create and sends the mutations of other rows', async () => {
    await account.mutate(buildCollectionCreate());
    expect(await listBatchTypes()).toEqual(['collection.create']);
  });

  it('holds a later edit of the item', async () => {
    await account.mutate(buildRename(creation.rowId));
    expect(await listBatchTypes()).toEqual([]);
  });

  it('holds an outfit that references the item', async () => {
    await account.mutate(buildOutfitCreate({ pieces: buildPieces([creation.rowId]) }));
    expect(await listBatchTypes()).toEqual([]);
  });

  it('sends a delete of the item', async () => {
    await account.mutate({ type: 'item.delete', rowId: creation.rowId, args: {} });
    expect(await listBatchTypes()).toEqual(['item.delete']);
  });
});

it('holds the edits of a row whose create was rejected', async () => {
  const creation = buildItemCreate();
  await account.mutate(creation);
  await updateOutbox(account, { state: 'rejected' });

  await account.mutate(buildRename(creation.rowId));

  expect(await listBatchTypes()).toEqual([]);
});

it('sends an edit that follows a rejected edit of its row', async () => {
  await account.mutate(buildRename(syncedItem.id));
  await updateOutbox(account, { state: 'rejected' });

  await account.mutate(buildRename(syncedItem.id));

  expect(await listBatchTypes()).toEqual(['item.update']);
});

it("returns no more mutations than the server's batch size", async () => {
  const { mutationBatchSize } = FIELD_LIMITS;
  await account.mutate(...Array(mutationBatchSize + 1).fill(buildRename(syncedItem.id)));

  expect(await listBatchTypes()).toHaveLength(mutationBatchSize);
});

it('sends mutations that exceed the character limit one at a time', async () => {
  const points = Array(FIELD_LIMITS.strokePointCount).fill({ x: 0.1234, y: 0.1234 });
  const strokes = Array(FIELD_LIMITS.strokeCount).fill({ mode: 'erase', radius: 0.1, points });
  const repair: MutationInput = {
    type: 'item.repairCutout',
    rowId: syncedItem.id,
    args: { originalPhotoKey: syncedItem.originalPhotoKey, strokes },
  };
  await account.mutate(repair, repair);

  expect(await listBatchTypes()).toEqual(['item.repairCutout']);
});
