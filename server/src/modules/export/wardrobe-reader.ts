import type { Database } from '../../db/database.js';
import type { Entity, RowByEntity } from '../sync/entity.js';
import { readChangePage, type ChangeOf } from '../sync/read-changes.js';

export type Wardrobe = { [Each in Entity]: Map<string, RowByEntity[Each]> };

function applyChange<Target extends Entity>(
  wardrobe: Wardrobe,
  { entity, rowId, row }: ChangeOf<Target>,
): void {
  if (row) wardrobe[entity].set(rowId, row);
  else wardrobe[entity].delete(rowId);
}

/** Reads every row as a new device does, so that the export holds whatever the app holds. */
export async function readAllRows(database: Database, userId: string): Promise<Wardrobe> {
  const wardrobe: Wardrobe = {
    profile: new Map(),
    item: new Map(),
    outfit: new Map(),
    collection: new Map(),
    planEntry: new Map(),
    wearDay: new Map(),
    catalogRequest: new Map(),
  };
  let page = { lastVersion: 0, hasMore: true };
  while (page.hasMore) {
    const nextPage = await readChangePage(database, userId, page.lastVersion);
    for (const change of nextPage.changes) applyChange(wardrobe, change);
    page = nextPage;
  }
  return wardrobe;
}
