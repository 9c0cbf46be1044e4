import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';
import { PAID_PLANS } from './store-gateway.js';

/** An account without a row is on the free plan. */
export const entitlements = pgTable('entitlements', {
  userId: defineOwnerColumn().primaryKey(),
  plan: text({ enum: PAID_PLANS }).notNull(),
  expiresAt: defineTimestamp().notNull(),
});
