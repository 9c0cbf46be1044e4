import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';

/** A row is inserted after its image is in the media store. */
export const media = pgTable(
  'media',
  {
    userId: defineOwnerColumn(),
    key: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    /** Set by the cleanup task, and cleared by any use of the key. */
    unreferencedSince: defineTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
