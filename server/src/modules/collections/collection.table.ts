import {
  bigserial,
  date,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { COLLECTION_TYPES } from '../../wardrobe/vocabulary.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';
import type { Collection } from './collection.schemas.js';

export const collections = pgTable(
  'collections',
  {
    userId: defineOwnerColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    type: text({ enum: COLLECTION_TYPES }).notNull(),
    startDate: date(),
    endDate: date(),
    destination: jsonb().$type<Collection['destination']>(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
export type CollectionRow = typeof collections.$inferSelect;

export const collectionOutfits = pgTable(
  'collection_outfits',
  {
    userId: uuid().notNull(),
    collectionId: uuid().notNull(),
    outfitId: uuid().notNull(),
    insertionOrder: bigserial({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collectionId, table.outfitId] }),
    foreignKey({
      name: 'collection_outfits_collection_fk',
      columns: [table.userId, table.collectionId],
      foreignColumns: [collections.userId, collections.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.userId, table.outfitId],
      foreignColumns: [outfits.userId, outfits.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.outfitId),
  ],
);

export const packedItems = pgTable(
  'packed_items',
  {
    userId: uuid().notNull(),
    collectionId: uuid().notNull(),
    itemId: uuid().notNull(),
    insertionOrder: bigserial({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collectionId, table.itemId] }),
    foreignKey({
      name: 'packed_items_collection_fk',
      columns: [table.userId, table.collectionId],
      foreignColumns: [collections.userId, collections.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.userId, table.itemId],
      foreignColumns: [items.userId, items.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.itemId),
  ],
);
