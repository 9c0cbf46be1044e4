import { differenceInDays } from 'date-fns/differenceInDays';
import { subDays } from 'date-fns/subDays';
import { deleteFinishedAiJobsBefore } from '../db/aiJobRepository';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { listReferencedMediaKeys } from '../db/mediaReferences';
import { deleteEntriesAppliedBefore } from '../db/outboxRepository';
import type { SyncContext } from './SyncContext';

/** Applied mutations are replayed when the server is restored from a backup of at most this age. */
const HISTORY_DAYS = 30;
const CLEANUP_INTERVAL_DAYS = 7;

const LAST_CLEANUP_AT: LocalValue<string | null> = { key: 'cleanup.lastRunAt', defaultValue: null };
const UNREFERENCED_KEYS: LocalValue<string[]> = {
  key: 'cleanup.unreferencedKeys',
  defaultValue: [],
};

/**
 * Deletes old history and unused images once a week. An image is deleted only when two consecutive
 * runs find no reference to it, which protects a photo whose form is still open.
 */
export async function deleteExpiredData({ database, media, clock }: SyncContext): Promise<void> {
  const now = clock.now();
  const lastCleanupAt = await readLocalValue(database.reader, LAST_CLEANUP_AT);
  if (lastCleanupAt && Math.abs(differenceInDays(now, lastCleanupAt)) < CLEANUP_INTERVAL_DAYS)
    return;

  const storedKeys = await media.listKeys();
  const expiredKeys = await database.write(async (transaction) => {
    await deleteEntriesAppliedBefore(transaction, subDays(now, HISTORY_DAYS));
    await deleteFinishedAiJobsBefore(transaction, subDays(now, HISTORY_DAYS));

    const previousKeys = new Set(await readLocalValue(transaction, UNREFERENCED_KEYS));
    // The previous list is itself a local value and must not count as a reference.
    await writeLocalValue(transaction, UNREFERENCED_KEYS, []);
    const referencedKeys = await listReferencedMediaKeys(transaction);
    const unreferencedKeys = storedKeys.filter((key) => !referencedKeys.has(key));

    await writeLocalValue(
      transaction,
      UNREFERENCED_KEYS,
      unreferencedKeys.filter((key) => !previousKeys.has(key)),
    );
    await writeLocalValue(transaction, LAST_CLEANUP_AT, now.toISOString());
    return unreferencedKeys.filter((key) => previousKeys.has(key));
  });
  for (const mediaKey of expiredKeys) await media.delete(mediaKey);
}
