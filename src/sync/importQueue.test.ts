import { createTestServices } from '../../test/createTestServices';
import { listOutboxMutations, openTestAccount } from '../../test/testAccount';
import { readLocalValue } from '../db/localValueRepository';
import type { ImportEntry } from '../domain/bulkImport';
import {
  clearImportResult,
  deleteOrphanedPhotos,
  enqueueImport,
  IMPORT_QUEUE,
  importEntry,
} from './importQueue';

function buildEntry(itemId: string): ImportEntry {
  return {
    itemId,
    uri: `file:///cache/${itemId}.jpg`,
    fields: { name: 'Shirt', category: 'top', currency: 'EUR', defaultFields: [] },
    jobKinds: [],
  };
}

const ENTRY = buildEntry('first');

async function openWithQueuedEntry() {
  const services = createTestServices();
  const account = await openTestAccount(services);
  await enqueueImport(account, [ENTRY]);
  return { services, account };
}

async function openWithFailedEntry() {
  const { services, account } = await openWithQueuedEntry();
  services.fileStore.isFull = true;
  await importEntry(account, services.clock, ENTRY);
  services.fileStore.isFull = false;
  return account;
}

it("imports a queued photo after the picker's file is deleted", async () => {
  const { services, account } = await openWithQueuedEntry();
  services.photoProcessor.unreadableUris.add(ENTRY.uri);

  await importEntry(account, services.clock, ENTRY);

  expect(await listOutboxMutations(account)).toMatchObject([{ type: 'item.create' }]);
});

it('deletes the staged copy of a saved photo', async () => {
  const { services, account } = await openWithQueuedEntry();

  await importEntry(account, services.clock, ENTRY);

  expect(await account.media.stagedPhotos.listItemIds()).toEqual([]);
});

it('reports a photo that cannot be staged', async () => {
  const services = createTestServices();
  const account = await openTestAccount(services);
  services.fileStore.isFull = true;

  await enqueueImport(account, [ENTRY]);

  expect(await readLocalValue(account.database.reader, IMPORT_QUEUE)).toMatchObject({
    pending: [],
    failures: [{ entry: ENTRY, message: expect.stringContaining('out of storage') }],
  });
});

it('keeps a failure when another import starts', async () => {
  const account = await openWithFailedEntry();

  await enqueueImport(account, [buildEntry('second')]);

  expect(await readLocalValue(account.database.reader, IMPORT_QUEUE)).toMatchObject({
    failures: [{ entry: ENTRY }],
  });
});

it('deletes the staged copy of a dismissed failure', async () => {
  const account = await openWithFailedEntry();

  await clearImportResult(account);

  expect(await account.media.stagedPhotos.listItemIds()).toEqual([]);
});

it('deletes only the staged photos without a pending or a failed entry', async () => {
  const account = await openWithFailedEntry();
  await enqueueImport(account, [buildEntry('second')]);
  await account.media.stagedPhotos.add('orphan', 'file:///cache/orphan.jpg');

  await deleteOrphanedPhotos(account);

  expect(await account.media.stagedPhotos.listItemIds()).toEqual(['first', 'second']);
});
