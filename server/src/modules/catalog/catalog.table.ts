import {
  bigserial,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import { users } from '../account/user.table.js';
import type { CatalogKind, CatalogRequest } from './catalog.schemas.js';

export const catalogEntries = pgTable(
  'catalog_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<CatalogKind>().notNull(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    /** Set on an alias, whose id and name stand for another entry. That entry is never an alias. */
    mergedIntoId: uuid().references((): AnyPgColumn => catalogEntries.id),
  },
  (table) => [uniqueIndex().on(table.kind, table.normalizedName)],
);

export const catalogRequests = pgTable(
  'catalog_requests',
  {
    userId: defineOwnerColumn(),
    id: uuid().notNull(),
    kind: text().$type<CatalogKind>().notNull(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    note: text(),
    status: text().$type<CatalogRequest['status']>().notNull(),
    entryId: uuid().references(() => catalogEntries.id),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.userId, table.kind, table.normalizedName),
    index().on(table.status, table.kind, table.normalizedName),
  ],
);

export const catalogDecisions = pgTable('catalog_decisions', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  action: text({ enum: ['approve', 'merge', 'reject'] }).notNull(),
  kind: text().$type<CatalogKind>().notNull(),
  name: text().notNull(),
  /** The entry that the name became, or was merged into. */
  entryId: uuid().references(() => catalogEntries.id),
  requestCount: integer().notNull(),
  decidedAt: defineTimestamp().notNull(),
});
