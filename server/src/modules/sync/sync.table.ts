import { bigint, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../account/owner-column.js';
import type { Entity } from './entity.js';

/** The latest version of each row. An entry whose row no longer exists is its tombstone. */
export const syncChanges = pgTable(
  'sync_changes',
  {
    userId: defineOwnerColumn(),
    entity: text().$type<Entity>().notNull(),
    rowId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entity, table.rowId] }),
    uniqueIndex().on(table.userId, table.version),
  ],
);

/**
 * Kept until the account is deleted. A device that missed a response sends the mutation again after
 * any time offline, so no age makes an id safe to delete.
 */
export const processedMutations = pgTable(
  'processed_mutations',
  { userId: defineOwnerColumn(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Has one row. The restore procedure replaces its id, which invalidates every cursor. */
export const syncEpoch = pgTable('sync_epoch', { id: uuid().primaryKey().defaultRandom() });
