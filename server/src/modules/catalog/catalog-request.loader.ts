import type { Executor } from '../../db/database.js';
import { matchRows } from '../../db/owned-rows.js';
import type { CatalogRequest } from './catalog.schemas.js';
import { catalogRequests } from './catalog.table.js';

export async function loadCatalogRequests(
  executor: Executor,
  userId: string,
  ids: string[],
): Promise<Map<string, CatalogRequest>> {
  const rows = await executor
    .select()
    .from(catalogRequests)
    .where(matchRows(catalogRequests, userId, ids));
  return new Map(
    rows.map(({ id, kind, name, note, status, entryId, createdAt }) => [
      id,
      { id, kind, name, note, status, entryId, createdAt: createdAt.toISOString() },
    ]),
  );
}
