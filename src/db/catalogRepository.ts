import { desc } from 'drizzle-orm';

import { buildCatalogOptions, type CatalogOption } from '../domain/catalog';
import type { CatalogRequest } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { catalogEntries, catalogRequests } from './schema';

export const CATALOG_TABLES = [catalogEntries, catalogRequests];

/** Newest first. */
export function listCatalogRequests(sql: Sql): Promise<CatalogRequest[]> {
  return sql.select().from(catalogRequests).orderBy(desc(catalogRequests.createdAt));
}

export async function listCatalogOptions(sql: Sql): Promise<CatalogOption[]> {
  return buildCatalogOptions(
    await sql.select().from(catalogEntries),
    await listCatalogRequests(sql),
  );
}
