import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { users } from '../account/user.table.js';
import { PAID_PLANS, STORES } from './store-gateway.js';

/** What the stores have reported. An account's entitlement is computed from its rows. */
export const storeSubscriptions = pgTable(
  'store_subscriptions',
  {
    store: text({ enum: STORES }).notNull(),
    subscriptionId: text().notNull(),
    // A row outlives its account. A new account can then restore the subscription, but cannot
    // undo a refund by sending the transaction that was signed before it.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    plan: text({ enum: PAID_PLANS }).notNull(),
    periodStartedAt: defineTimestamp().notNull(),
    expiresAt: defineTimestamp(),
    reportedAt: defineTimestamp().notNull(),
    graceEndsAt: defineTimestamp(),
    graceReportedAt: defineTimestamp(),
    replacedSubscriptionId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index().on(table.userId),
  ],
);
export type StoreSubscription = typeof storeSubscriptions.$inferSelect;
