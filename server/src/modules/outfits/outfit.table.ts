import {
  bigserial,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import type { Occasion } from '../../wardrobe/vocabulary.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import { items } from '../items/item.table.js';
import type { Outfit } from './outfit.schemas.js';

export const outfits = pgTable(
  'outfits',
  {
    userId: defineOwnerColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    occasion: text().$type<Occasion>().notNull(),
    tempMinC: integer(),
    tempMaxC: integer(),
    inspirationImages: jsonb().$type<Outfit['inspirationImages']>().notNull(),
    shoppingLinks: jsonb().$type<Outfit['shoppingLinks']>().notNull(),
    modelPreviewKey: text(),
    modelPreviewItemIds: uuid().array().notNull(),
    canvasRevision: uuid().notNull(),
    background: jsonb().$type<Outfit['background']>().notNull(),
    missingPieceCount: integer().notNull().default(0),
    thumbnailKey: text(),
    thumbnailSignature: text(),
    source: text().$type<Outfit['source']>().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.canvasRevision),
  ],
);
export type OutfitRow = typeof outfits.$inferSelect;

export const canvasPieces = pgTable(
  'canvas_pieces',
  {
    userId: uuid().notNull(),
    outfitId: uuid().notNull(),
    itemId: uuid().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    scale: doublePrecision().notNull(),
    rotation: doublePrecision().notNull(),
    z: integer().notNull(),
    insertionOrder: bigserial({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.outfitId, table.itemId] }),
    foreignKey({
      columns: [table.userId, table.outfitId],
      foreignColumns: [outfits.userId, outfits.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.userId, table.itemId],
      foreignColumns: [items.userId, items.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.itemId),
  ],
);
