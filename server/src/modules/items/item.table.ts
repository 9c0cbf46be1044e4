import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import type { Category, GarmentType, Season } from '../../wardrobe/vocabulary.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import type { Item } from './item.schemas.js';

/** The segmenter's result for the original photo, which the app sees only after a removeBg job. */
export interface DetectedCutout {
  maskKey: string;
  needsCheck: boolean;
}

export const items = pgTable(
  'items',
  {
    userId: defineOwnerColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    category: text().$type<Category>().notNull(),
    garmentType: text().$type<GarmentType>(),
    colors: text().array().notNull(),
    seasons: text().array().$type<Season[]>().notNull(),
    // Each of these ids names a catalog entry or one of the owner's catalog requests.
    brandId: uuid(),
    materialIds: uuid().array().notNull(),
    price: numeric(),
    currency: text().notNull(),
    purchaseDate: date(),
    labels: text().array().notNull(),
    defaultFields: text().array().$type<Item['defaultFields']>().notNull(),
    originalPhotoKey: text().notNull(),
    originalAspectRatio: doublePrecision().notNull(),
    processedPhotoKey: text(),
    processedAspectRatio: doublePrecision(),
    maskKey: text(),
    detectedCutout: jsonb().$type<DetectedCutout>(),
    isBackgroundRemoved: boolean().notNull().default(false),
    isEnhanced: boolean().notNull().default(false),
    hasEnhancement: boolean().notNull().default(false),
    needsCutoutCheck: boolean().notNull().default(false),
    processingState: text().$type<Item['processingState']>().notNull().default('processing'),
    processingError: text(),
    createdAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.createdAt, table.id),
  ],
);
export type ItemRow = typeof items.$inferSelect;
