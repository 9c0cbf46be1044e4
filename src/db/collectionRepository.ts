import { desc } from 'drizzle-orm';
import type { Collection } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { collections } from './schema';

/** Newest first. */
export function listCollections(sql: Sql): Promise<Collection[]> {
  return sql.select().from(collections).orderBy(desc(collections.createdAt), desc(collections.id));
}
