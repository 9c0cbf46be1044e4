import { and, isNotNull, notInArray } from 'drizzle-orm';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { catalogEntries, catalogRequests } from '../db/schema';
import type { SyncContext } from './SyncContext';

const CATALOG_MAX_AGE_MS = 60 * 60 * 1000;

const CATALOG_VERSION: LocalValue<{ etag: string | null; fetchedAt: number } | null> = {
  key: 'catalog.version',
  defaultValue: null,
};

async function hasUnknownApprovedEntry({ database: { reader } }: SyncContext): Promise<boolean> {
  const entryIds = reader.select({ id: catalogEntries.id }).from(catalogEntries);
  const isUnknown = and(
    isNotNull(catalogRequests.entryId),
    notInArray(catalogRequests.entryId, entryIds),
  );
  return (await reader.$count(catalogRequests, isUnknown)) > 0;
}

/** Fetches the approved catalog every hour, and at once when one of the user's requests joins it. */
export async function refreshCatalog(context: SyncContext): Promise<void> {
  const { api, database, clock } = context;
  const fetchedAt = clock.now().getTime();
  const version = await readLocalValue(database.reader, CATALOG_VERSION);
  const isFresh = version !== null && Math.abs(fetchedAt - version.fetchedAt) < CATALOG_MAX_AGE_MS;
  if (isFresh && !(await hasUnknownApprovedEntry(context))) return;

  // A 304 response has no data.
  const { data, response } = await api.GET('/catalog', {
    headers: { 'If-None-Match': version?.etag },
  });
  await database.write(async (transaction) => {
    await writeLocalValue(transaction, CATALOG_VERSION, {
      etag: response.headers.get('ETag'),
      fetchedAt,
    });
    if (!data) return;
    await transaction.delete(catalogEntries);
    if (data.entries.length > 0) await transaction.insert(catalogEntries).values(data.entries);
  });
}
