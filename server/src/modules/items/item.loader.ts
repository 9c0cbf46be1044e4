import type { Executor } from '../../db/database.js';
import { omitOwner } from '../../db/omit-owner.js';
import { matchRows } from '../../db/owned-rows.js';
import { getColorName } from '../../imaging/colors/color-name.js';
import type { Item } from './item.schemas.js';
import { items, type ItemRow } from './item.table.js';

function serializeItem({ detectedCutout: _detectedCutout, ...row }: ItemRow): Item {
  return {
    ...omitOwner(row),
    colorNames: row.colors.map(getColorName),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function loadItems(
  executor: Executor,
  userId: string,
  ids: string[],
): Promise<Map<string, Item>> {
  const rows = await executor
    .select()
    .from(items)
    .where(matchRows(items, userId, ids));
  return new Map(rows.map((row) => [row.id, serializeItem(row)]));
}
