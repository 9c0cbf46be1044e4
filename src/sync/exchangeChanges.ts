import { readBody } from '../api/client';
import {
  ENTITLEMENT,
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../db/localValueRepository';
import { requeueAppliedEntries, type OutboxEntry } from '../db/outboxRepository';
import { readBatch } from './readBatch';
import { storeChanges } from './storeChanges';
import { storeResults } from './storeResults';
import type { SyncContext } from './SyncContext';

const CURSOR: LocalValue<string | null> = { key: 'sync.cursor', defaultValue: null };

/** When this device last received the final page. Null until its first sync is complete. */
export const LAST_SYNCED_AT: LocalValue<string | null> = {
  key: 'sync.lastSyncedAt',
  defaultValue: null,
};

/** Sends `batch` and stores one page with its cursor. Returns true when more pages follow. */
async function exchangePage(
  { api, database, clock, locale }: SyncContext,
  batch: OutboxEntry[],
): Promise<boolean> {
  const cursor = await readLocalValue(database.reader, CURSOR);
  const mutations = batch.map((entry) => entry.mutation);
  const response = await readBody(
    api.POST('/sync', {
      body: { cursor, mutations, timeZone: locale.timeZone, deviceCurrency: locale.currency },
    }),
  );

  return database.write(async (transaction) => {
    await writeLocalValue(transaction, CURSOR, response.cursor);
    if (response.isNewEpoch) {
      await requeueAppliedEntries(transaction);
      return true;
    }

    const now = clock.now();
    const rejectedRows = await storeResults(transaction, batch, response.results, now);
    // A page is read after the batch is applied, so its version of a row comes last and wins.
    await storeChanges(transaction, [...rejectedRows, ...response.changes]);
    await writeLocalValue(transaction, ENTITLEMENT, response.entitlement);
    if (!response.hasMore) await writeLocalValue(transaction, LAST_SYNCED_AT, now.toISOString());
    return response.hasMore;
  });
}

/** Sends every sendable mutation and receives every page of changes. */
export async function exchangeChanges(context: SyncContext): Promise<void> {
  const { database } = context;
  let batch = await database.write(readBatch);
  let hasMorePages: boolean;
  do {
    hasMorePages = await exchangePage(context, batch);
    batch = await database.write(readBatch);
  } while (hasMorePages || batch.length > 0);
}
