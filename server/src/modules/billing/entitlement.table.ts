import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';

/** An account without a row is on the free plan. */
export const entitlements = pgTable('entitlements', {
  userId: defineOwnerColumn().primaryKey(),
  plan: text({ enum: ['monthly', 'yearly'] }).notNull(),
  expiresAt: defineTimestamp().notNull(),
});
