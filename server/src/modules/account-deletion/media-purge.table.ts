import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';

/** The media directories of deleted accounts that the worker has yet to delete a final time. */
export const mediaPurges = pgTable('media_purges', {
  directory: text().primaryKey(),
  dueAt: defineTimestamp().notNull(),
});
