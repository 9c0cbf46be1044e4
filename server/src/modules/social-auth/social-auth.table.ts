import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { defineOwnerColumn } from '../account/owner-column.js';

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    subject: text().notNull(),
    userId: defineOwnerColumn(),
    /** Apple only. It is useless without our private key, and is kept only to be revoked. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
export type ProviderName = (typeof identities.$inferSelect)['provider'];

export const signInNonces = pgTable(
  'sign_in_nonces',
  { nonce: text().primaryKey(), expiresAt: defineTimestamp().notNull() },
  (table) => [index().on(table.expiresAt)],
);
