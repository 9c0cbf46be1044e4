import { bigserial, date, foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineOwnerColumn } from '../account/owner-column.js';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';

export const planEntries = pgTable(
  'plan_entries',
  { userId: defineOwnerColumn(), date: date().notNull(), outfitId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    foreignKey({
      columns: [table.userId, table.outfitId],
      foreignColumns: [outfits.userId, outfits.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.outfitId),
  ],
);

export const wearDays = pgTable(
  'wear_days',
  {
    userId: defineOwnerColumn(),
    date: date().notNull(),
    // No foreign key: the record of what was worn outlives its outfit.
    outfitId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export const wearRecords = pgTable(
  'wear_records',
  {
    userId: uuid().notNull(),
    date: date().notNull(),
    itemId: uuid().notNull(),
    insertionOrder: bigserial({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date, table.itemId] }),
    foreignKey({
      columns: [table.userId, table.date],
      foreignColumns: [wearDays.userId, wearDays.date],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.userId, table.itemId],
      foreignColumns: [items.userId, items.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.itemId),
  ],
);
