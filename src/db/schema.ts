import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  AiJob,
  AiJobRequest,
  CatalogEntry,
  CatalogRequest,
  Collection,
  Item,
  MediaSize,
  Outfit,
  Profile,
} from '../domain/entities';
import type { EntityName, Mutation } from '../domain/mutations/mutation';

// There are no foreign keys: a page of changes may deliver a row before the rows that it names.

const JSON_MODE = { mode: 'json' } as const;
const BOOLEAN_MODE = { mode: 'boolean' } as const;

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  tempUnit: text().$type<Profile['tempUnit']>(),
  mainCurrency: text(),
  homeCity: text(),
  homeLat: real(),
  homeLon: real(),
});

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    category: text().$type<Item['category']>().notNull(),
    garmentType: text().$type<Item['garmentType']>(),
    colors: text(JSON_MODE).$type<Item['colors']>().notNull(),
    colorNames: text(JSON_MODE).$type<Item['colorNames']>().notNull(),
    seasons: text(JSON_MODE).$type<Item['seasons']>().notNull(),
    brandId: text(),
    materialIds: text(JSON_MODE).$type<Item['materialIds']>().notNull(),
    price: text(),
    currency: text().notNull(),
    purchaseDate: text(),
    labels: text(JSON_MODE).$type<Item['labels']>().notNull(),
    defaultFields: text(JSON_MODE).$type<Item['defaultFields']>().notNull(),
    originalPhotoKey: text().notNull(),
    originalAspectRatio: real().notNull(),
    processedPhotoKey: text(),
    processedAspectRatio: real(),
    maskKey: text(),
    isBackgroundRemoved: integer(BOOLEAN_MODE).notNull(),
    isEnhanced: integer(BOOLEAN_MODE).notNull(),
    hasEnhancement: integer(BOOLEAN_MODE).notNull(),
    needsCutoutCheck: integer(BOOLEAN_MODE).notNull(),
    processingState: text().$type<Item['processingState']>().notNull(),
    processingError: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** The normalized name followed by the normalized labels. It also sorts by name. */
    searchText: text().notNull(),
  },
  (table) => [
    // Both end with the searched columns, so that a search reads an index and not the wide rows.
    index('items_created_at').on(table.createdAt, table.id, table.searchText, table.brandId),
    index('items_category').on(
      table.category,
      table.createdAt,
      table.id,
      table.searchText,
      table.brandId,
    ),
    index('items_processing_state').on(table.processingState),
  ],
);

export const outfits = sqliteTable(
  'outfits',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    occasion: text().$type<Outfit['occasion']>().notNull(),
    tempMinC: integer(),
    tempMaxC: integer(),
    canvasRevision: text().notNull(),
    background: text(JSON_MODE).$type<Outfit['background']>().notNull(),
    pieces: text(JSON_MODE).$type<Outfit['pieces']>().notNull(),
    missingPieceCount: integer().notNull(),
    inspirationImages: text(JSON_MODE).$type<Outfit['inspirationImages']>().notNull(),
    shoppingLinks: text(JSON_MODE).$type<Outfit['shoppingLinks']>().notNull(),
    thumbnailKey: text(),
    thumbnailSignature: text(),
    modelPreviewKey: text(),
    modelPreviewItemIds: text(JSON_MODE).$type<Outfit['modelPreviewItemIds']>().notNull(),
    source: text().$type<Outfit['source']>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('outfits_created_at').on(table.createdAt, table.id)],
);

export const collections = sqliteTable('collections', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().$type<Collection['type']>().notNull(),
  startDate: text(),
  endDate: text(),
  destination: text(JSON_MODE).$type<Collection['destination']>(),
  outfitIds: text(JSON_MODE).$type<Collection['outfitIds']>().notNull(),
  packedItemIds: text(JSON_MODE).$type<Collection['packedItemIds']>().notNull(),
  createdAt: text().notNull(),
});

export const planEntries = sqliteTable('plan_entries', {
  date: text().primaryKey(),
  outfitId: text().notNull(),
});

export const wearDays = sqliteTable(
  'wear_days',
  {
    date: text().primaryKey(),
    outfitId: text().notNull(),
    itemIds: text(JSON_MODE).$type<string[]>().notNull(),
  },
  (table) => [index('wear_days_outfit_id').on(table.outfitId, table.date)],
);

/** One row per element of `wearDays.itemIds`, so that wear counts use an index. */
export const wearRecords = sqliteTable(
  'wear_records',
  { date: text().notNull(), itemId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.itemId, table.date] }),
    index('wear_records_date').on(table.date),
  ],
);

export const catalogRequests = sqliteTable('catalog_requests', {
  id: text().primaryKey(),
  kind: text().$type<CatalogRequest['kind']>().notNull(),
  name: text().notNull(),
  note: text(),
  status: text().$type<CatalogRequest['status']>().notNull(),
  entryId: text(),
  createdAt: text().notNull(),
});

export const catalogEntries = sqliteTable('catalog_entries', {
  id: text().primaryKey(),
  kind: text().$type<CatalogEntry['kind']>().notNull(),
  name: text().notNull(),
  aliasIds: text(JSON_MODE).$type<CatalogEntry['aliasIds']>().notNull(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    entity: text().$type<EntityName>().notNull(),
    rowId: text().notNull(),
    mutation: text(JSON_MODE).$type<Mutation>().notNull(),
    /** The media keys and row ids that the mutation adds to its row. */
    mediaKeys: text(JSON_MODE).$type<string[]>().notNull(),
    referencedIds: text(JSON_MODE).$type<string[]>().notNull(),
    /** The name of the row when it was edited, for the list of rejected changes. */
    rowName: text(),
    state: text().$type<'pending' | 'rejected' | 'applied'>().notNull(),
    rejectionCode: text(),
    hasRepeatedUpload: integer(BOOLEAN_MODE).notNull().default(false),
    appliedAt: text(),
  },
  (table) => [
    index('outbox_state').on(table.state, table.appliedAt),
    index('outbox_row_id').on(table.rowId, table.state),
  ],
);

export const uploads = sqliteTable('uploads', {
  mediaKey: text().primaryKey(),
  state: text().$type<'queued' | 'uploading' | 'refused'>().notNull(),
  errorCode: text(),
});

export const downloads = sqliteTable(
  'downloads',
  { mediaKey: text().notNull(), size: text().$type<MediaSize>().notNull() },
  (table) => [primaryKey({ columns: [table.size, table.mediaKey] })],
);

export const aiJobs = sqliteTable(
  'ai_jobs',
  {
    id: text().primaryKey(),
    request: text(JSON_MODE).$type<AiJobRequest>().notNull(),
    /** The item whose photo the job changes. */
    itemId: text(),
    state: text().$type<'unsent' | 'refused' | AiJob['state']>().notNull(),
    progress: real().notNull().default(0),
    error: text(),
    result: text(JSON_MODE).$type<AiJob['result']>(),
    createdAt: text().notNull(),
  },
  (table) => [index('ai_jobs_state').on(table.state), index('ai_jobs_item_id').on(table.itemId)],
);

/** Values that stay on this device: the sync cursor, drafts, caches and remembered choices. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text(JSON_MODE).notNull(),
});
