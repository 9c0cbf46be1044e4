import type { Sql } from '../db/LocalDatabase';
import { listUnappliedEntries, type OutboxEntry } from '../db/outboxRepository';
import { listUnfinishedUploadKeys } from '../db/transferRepository';
import { isCreateMutation } from '../domain/mutations/mutation';
import { FIELD_LIMITS } from '../generated/vocabulary';
import { HeldRows } from './HeldRows';

// Keeps a batch below the server's body limit even at three bytes per character.
const BATCH_CHARACTER_LIMIT = 300_000;

/**
 * An entry waits for its uploads, for earlier held entries of its row, and for the creation of the
 * rows that it references.
 */
function selectSendableEntries(
  unappliedEntries: OutboxEntry[],
  unfinishedUploadKeys: ReadonlySet<string>,
): OutboxEntry[] {
  const heldRows = new HeldRows();
  const sendableEntries: OutboxEntry[] = [];

  for (const entry of unappliedEntries) {
    if (entry.state === 'rejected') {
      if (isCreateMutation(entry.mutation)) heldRows.add(entry);
    } else if (
      heldRows.isBlocking(entry) ||
      entry.mediaKeys.some((key) => unfinishedUploadKeys.has(key))
    ) {
      heldRows.add(entry);
    } else {
      sendableEntries.push(entry);
    }
  }
  return sendableEntries;
}

/** Returns the next outbox entries that the server can apply, as many as fit in one request. */
export async function readBatch(transaction: Sql): Promise<OutboxEntry[]> {
  const uploadKeys = new Set(await listUnfinishedUploadKeys(transaction));
  const sendableEntries = selectSendableEntries(
    await listUnappliedEntries(transaction),
    uploadKeys,
  );

  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of sendableEntries.slice(0, FIELD_LIMITS.mutationBatchSize)) {
    characterCount += JSON.stringify(entry.mutation).length;
    if (characterCount > BATCH_CHARACTER_LIMIT && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}
