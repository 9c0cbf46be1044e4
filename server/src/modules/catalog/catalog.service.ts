import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { groupByParentId } from '../../db/group-rows.js';
import type { CatalogEntry, CatalogKind } from './catalog.schemas.js';
import { catalogEntries } from './catalog.table.js';
import { normalizeName } from './normalize-name.js';

/** The order is stable, so an unchanged catalog keeps its ETag. */
export async function listCatalogEntries(executor: Executor): Promise<CatalogEntry[]> {
  const rows = await executor
    .select()
    .from(catalogEntries)
    .orderBy(catalogEntries.kind, catalogEntries.normalizedName);
  const aliasIds = groupByParentId(
    rows.flatMap(({ id, mergedIntoId }) =>
      mergedIntoId ? [{ parentId: mergedIntoId, value: id }] : [],
    ),
  );
  return rows
    .filter((row) => row.mergedIntoId === null)
    .map(({ id, kind, name }) => ({ id, kind, name, aliasIds: aliasIds.get(id) ?? [] }));
}

/** Returns the id of the approved entry that has `name` as its name or as an alias. */
export async function findEntryIdByName(
  executor: Executor,
  kind: CatalogKind,
  name: string,
): Promise<string | undefined> {
  const rows = await executor
    .select()
    .from(catalogEntries)
    .where(
      and(eq(catalogEntries.kind, kind), eq(catalogEntries.normalizedName, normalizeName(name))),
    );
  const entry = rows.at(0);
  return entry?.mergedIntoId ?? entry?.id;
}
