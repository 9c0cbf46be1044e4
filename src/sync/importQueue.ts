import { getPhotoErrorMessage } from '../api/errorMessages';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import type { ImportEntry } from '../domain/bulkImport';
import { createEmptyItemFields } from '../domain/itemForm';
import type { Clock } from '../services/Clock';
import type { Account } from './Account';
import { createItem } from './itemEdits';

interface ImportFailure {
  entry: ImportEntry;
  message: string;
}

export interface ImportQueue {
  pending: ImportEntry[];
  savedCount: number;
  failures: ImportFailure[];
}

const EMPTY_QUEUE: ImportQueue = { pending: [], savedCount: 0, failures: [] };

/** Stored, so that an import continues after a restart. */
export const IMPORT_QUEUE: LocalValue<ImportQueue> = {
  key: 'closet.importQueue',
  defaultValue: EMPTY_QUEUE,
};

function writeQueue(account: Account, update: (queue: ImportQueue) => ImportQueue): Promise<void> {
  return account.database.write(async (transaction) =>
    writeLocalValue(
      transaction,
      IMPORT_QUEUE,
      update(await readLocalValue(transaction, IMPORT_QUEUE)),
    ),
  );
}

/** Stages each photo, then queues it. The entries join an import that runs or has failures. */
export async function enqueueImport(account: Account, entries: ImportEntry[]): Promise<void> {
  const stagedEntries: ImportEntry[] = [];
  const stagingFailures: ImportFailure[] = [];
  for (const entry of entries) {
    try {
      await account.media.stagedPhotos.add(entry.itemId, entry.uri);
      stagedEntries.push(entry);
    } catch (error) {
      stagingFailures.push({ entry, message: getPhotoErrorMessage(error) });
    }
  }

  await writeQueue(account, ({ pending, savedCount, failures }) => ({
    pending: [...pending, ...stagedEntries],
    savedCount: pending.length + failures.length > 0 ? savedCount : 0,
    failures: [...failures, ...stagingFailures],
  }));
}

export function retryFailedImports(account: Account): Promise<void> {
  return writeQueue(account, (queue) => ({
    ...queue,
    pending: [...queue.pending, ...queue.failures.map(({ entry }) => entry)],
    failures: [],
  }));
}

/** Gives up the failed photos. */
export async function clearImportResult(account: Account): Promise<void> {
  const { failures } = await readLocalValue(account.database.reader, IMPORT_QUEUE);
  await writeQueue(account, ({ pending }) => ({ ...EMPTY_QUEUE, pending }));
  await account.media.stagedPhotos.delete(failures.map(({ entry }) => entry.itemId));
}

/**
 * Deletes the staged photos that a crash left without an entry. It must not run during
 * `enqueueImport`, whose photos have no entry yet.
 */
export async function deleteOrphanedPhotos({ database, media }: Account): Promise<void> {
  const stagedItemIds = await media.stagedPhotos.listItemIds();
  const { pending, failures } = await readLocalValue(database.reader, IMPORT_QUEUE);
  const queuedItemIds = [...pending, ...failures.map(({ entry }) => entry)].map(
    ({ itemId }) => itemId,
  );
  await media.stagedPhotos.delete(stagedItemIds.filter((id) => !queuedItemIds.includes(id)));
}

function omitEntry(entries: ImportEntry[], { itemId }: ImportEntry): ImportEntry[] {
  return entries.filter((entry) => entry.itemId !== itemId);
}

async function saveEntry(account: Account, clock: Clock, entry: ImportEntry): Promise<void> {
  const { itemId, jobKinds } = entry;
  const uri = (await account.media.stagedPhotos.findUri(itemId)) ?? entry.uri;
  const photo = await account.media.importPhoto(uri);
  const fields = {
    ...createEmptyItemFields(entry.fields.currency),
    ...entry.fields,
    createdAt: clock.now().toISOString(),
  };
  await account.edit(async (edit) => {
    const queue = await readLocalValue(edit.transaction, IMPORT_QUEUE);
    if (!queue.pending.some((other) => other.itemId === itemId)) return;
    await createItem(edit, { itemId, fields, photo, jobKinds });
    await writeLocalValue(edit.transaction, IMPORT_QUEUE, {
      ...queue,
      pending: omitEntry(queue.pending, entry),
      savedCount: queue.savedCount + 1,
    });
  });
}

/** Saves `entry` as an item or records its failure. Either way it leaves `pending`, once. */
export async function importEntry(
  account: Account,
  clock: Clock,
  entry: ImportEntry,
): Promise<void> {
  try {
    await saveEntry(account, clock, entry);
  } catch (error) {
    const failure = { entry, message: getPhotoErrorMessage(error) };
    return writeQueue(account, (queue) => ({
      ...queue,
      pending: omitEntry(queue.pending, entry),
      failures: [...queue.failures, failure],
    }));
  }
  await account.media.stagedPhotos.delete([entry.itemId]);
}
