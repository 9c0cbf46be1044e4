import type { NotNull } from 'drizzle-orm';
import { uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { users } from './user.table.js';

/** The `user_id` column of a table whose rows are deleted with their account. */
export function defineOwnerColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
