import { asc, eq } from 'drizzle-orm';
import { computePlan, type Plan } from '../domain/plan';
import type { Sql } from './LocalDatabase';
import { ENTITLEMENT, readLocalValue } from './localValueRepository';
import { aiJobs, items, localValues, outfits } from './schema';

export const PLAN_TABLES = [localValues, items, outfits, aiJobs];

export async function readPlan(sql: Sql, now: Date): Promise<Plan> {
  const usage = {
    itemCount: await sql.$count(items),
    outfitCount: await sql.$count(outfits),
    unsentJobCount: await sql.$count(aiJobs, eq(aiJobs.state, 'unsent')),
  };
  return computePlan(await readLocalValue(sql, ENTITLEMENT), usage, now);
}

/**
 * Without a subscription, only the oldest rows within the free limit can be edited.
 * Returns the test for one row id.
 */
export async function readEditability(
  sql: Sql,
  entity: 'item' | 'outfit',
  now: Date,
): Promise<(rowId: string) => boolean> {
  const plan = await readPlan(sql, now);
  const [table, limit] = entity === 'item' ? [items, plan.itemLimit] : [outfits, plan.outfitLimit];
  if (limit === null) return () => true;

  const editableRows = await sql
    .select({ id: table.id })
    .from(table)
    .orderBy(asc(table.createdAt), asc(table.id))
    .limit(limit);
  const editableIds = new Set(editableRows.map((row) => row.id));
  return (rowId) => editableIds.has(rowId);
}

export async function isRowReadOnly(
  sql: Sql,
  entity: 'item' | 'outfit',
  rowId: string,
  now: Date,
): Promise<boolean> {
  const isEditable = await readEditability(sql, entity, now);
  return !isEditable(rowId);
}
