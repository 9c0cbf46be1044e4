import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: text({ enum: ['owner', 'moderator'] })
    .notNull()
    .default('owner'),
  timeZone: text().notNull().default('UTC'),
  createdAt: defineTimestamp().notNull().defaultNow(),
});
export type User = typeof users.$inferSelect;

/** Distinguishes a deleted user from one that a restore has lost. */
export const deletedUsers = pgTable('deleted_users', { idHash: text().primaryKey() });

export const profiles = pgTable('profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  tempUnit: text({ enum: ['C', 'F'] }),
  mainCurrency: text(),
  homeCity: text(),
  homeLat: doublePrecision(),
  homeLon: doublePrecision(),
});
