import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import { users } from '../account/user.table.js';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    // A session outlives its account, so that its device learns of the deletion and erases its copy.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
