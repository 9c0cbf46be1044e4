import { getPhotoErrorMessage } from '../api/errorMessages';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import type { ImportEntry } from '../domain/bulkImport';
import { createEmptyItemFields } from '../domain/itemForm';
import type { Clock } from '../services/Clock';
import type { Account } from './Account';
import { createItem } from './itemEdits';

export interface ImportQueue {
  pending: ImportEntry[];
  savedCount: number;
  failures: { entry: ImportEntry; message: string }[];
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

/** Joins a running import, and replaces the result of a finished one. */
export function enqueueImport(account: Account, entries: ImportEntry[]): Promise<void> {
  return writeQueue(account, (queue) => ({
    ...(queue.pending.length > 0 ? queue : EMPTY_QUEUE),
    pending: [...queue.pending, ...entries],
  }));
}

export function retryFailedImports(account: Account): Promise<void> {
  return writeQueue(account, (queue) => ({
    ...queue,
    pending: [...queue.pending, ...queue.failures.map(({ entry }) => entry)],
    failures: [],
  }));
}

export function clearImportResult(account: Account): Promise<void> {
  return writeQueue(account, ({ pending }) => ({ ...EMPTY_QUEUE, pending }));
}

/** Saves `entry` as an item or records its failure. Either way it leaves `pending`, once. */
export async function importEntry(
  account: Account,
  clock: Clock,
  entry: ImportEntry,
): Promise<void> {
  const { itemId, jobKinds } = entry;
  const omitEntry = (queue: ImportQueue): ImportEntry[] =>
    queue.pending.filter((other) => other.itemId !== itemId);

  try {
    const photo = await account.media.importPhoto(entry.uri);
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
        pending: omitEntry(queue),
        savedCount: queue.savedCount + 1,
      });
    });
  } catch (error) {
    const failure = { entry, message: getPhotoErrorMessage(error) };
    await writeQueue(account, (queue) => ({
      ...queue,
      pending: omitEntry(queue),
      failures: [...queue.failures, failure],
    }));
  }
}
