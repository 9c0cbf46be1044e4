import { eq, inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Item, WearDay } from '../domain/entities';
import type { EntityName, EntityRows } from '../domain/mutations/mutation';
import { PROFILE_ROW_ID } from '../domain/mutations/profileRules';
import { normalizeSearchText } from '../domain/text';
import type { Sql } from './LocalDatabase';
import {
  catalogRequests,
  collections,
  items,
  outfits,
  planEntries,
  profiles,
  wearDays,
  wearRecords,
} from './schema';

/** How the sync engine stores the rows of one entity. */
interface EntityTable<Row> {
  readRow(sql: Sql, rowId: string): Promise<Row | undefined>;
  insertRows(sql: Sql, rows: Row[]): Promise<unknown>;
  deleteRows(sql: Sql, rowIds: string[]): Promise<unknown>;
}

function createEntityTable<Table extends SQLiteTable>(
  table: Table,
  idColumn: SQLiteColumn,
): EntityTable<Table['$inferSelect']> {
  return {
    readRow: (sql, rowId) => sql.select().from<SQLiteTable>(table).where(eq(idColumn, rowId)).get(),
    insertRows: (sql, rows) => sql.insert<SQLiteTable>(table).values(rows),
    deleteRows: (sql, rowIds) => sql.delete(table).where(inArray(idColumn, rowIds)),
  };
}

function addSearchText(item: Item): typeof items.$inferInsert {
  return { ...item, searchText: [item.name, ...item.labels].map(normalizeSearchText).join('\n') };
}

const wearDayTable: EntityTable<WearDay> = {
  ...createEntityTable(wearDays, wearDays.date),
  async insertRows(sql, days) {
    await sql.insert(wearDays).values(days);
    const records = days.flatMap(({ date, itemIds }) =>
      itemIds.map((itemId) => ({ date, itemId })),
    );
    if (records.length > 0) await sql.insert(wearRecords).values(records);
  },
  async deleteRows(sql, dates) {
    await sql.delete(wearDays).where(inArray(wearDays.date, dates));
    await sql.delete(wearRecords).where(inArray(wearRecords.date, dates));
  },
};

const TABLES_BY_ENTITY: { [Entity in EntityName]: EntityTable<EntityRows[Entity]> } = {
  profile: {
    ...createEntityTable(profiles, profiles.id),
    insertRows: (sql, [profile]) => sql.insert(profiles).values({ ...profile, id: PROFILE_ROW_ID }),
  },
  item: {
    ...createEntityTable(items, items.id),
    insertRows: (sql, rows) => sql.insert(items).values(rows.map(addSearchText)),
  },
  outfit: createEntityTable(outfits, outfits.id),
  collection: createEntityTable(collections, collections.id),
  planEntry: createEntityTable(planEntries, planEntries.date),
  wearDay: wearDayTable,
  catalogRequest: createEntityTable(catalogRequests, catalogRequests.id),
};

/** False for an entity that a newer server has introduced. */
export function isKnownEntity(entity: string): entity is EntityName {
  return entity in TABLES_BY_ENTITY;
}

export async function readEntityRow<Entity extends EntityName>(
  sql: Sql,
  entity: Entity,
  rowId: string,
): Promise<EntityRows[Entity] | null> {
  return (await TABLES_BY_ENTITY[entity].readRow(sql, rowId)) ?? null;
}

/** Replaces each row of `rowsById`. A null value deletes the row. */
export async function replaceEntityRows<Entity extends EntityName>(
  sql: Sql,
  entity: Entity,
  rowsById: ReadonlyMap<string, EntityRows[Entity] | null>,
): Promise<void> {
  const table = TABLES_BY_ENTITY[entity];
  await table.deleteRows(sql, [...rowsById.keys()]);
  const rows = [...rowsById.values()].filter((row) => row !== null);
  if (rows.length > 0) await table.insertRows(sql, rows);
}
