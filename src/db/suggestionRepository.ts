import { and, eq, inArray, sql as fragment } from 'drizzle-orm';
import type { Category } from '../domain/entities';
import type { SuggestRequest } from '../domain/suggestions';
import type { LocalAiJob } from './aiJobRepository';
import type { Sql } from './LocalDatabase';
import { listOutfitViews, type OutfitView } from './outfitRepository';
import { aiJobs, items, planEntries } from './schema';

export type SuggestScope = Pick<SuggestRequest, 'goal' | 'collectionId'>;

export interface SuggestJob extends LocalAiJob {
  request: SuggestRequest;
}

export async function listOwnedCategories(sql: Sql): Promise<Category[]> {
  const rows = await sql.selectDistinct({ category: items.category }).from(items);
  return rows.map(({ category }) => category);
}

export async function findLatestSuggestJob(
  sql: Sql,
  { goal, collectionId }: SuggestScope,
): Promise<SuggestJob | null> {
  const job = await sql
    .select()
    .from(aiJobs)
    .where(
      and(
        eq(fragment`${aiJobs.request} ->> 'goal'`, goal),
        collectionId ? eq(fragment`${aiJobs.request} ->> 'collectionId'`, collectionId) : undefined,
      ),
    )
    .orderBy(fragment`rowid desc`)
    .limit(1)
    .get();
  return job?.request.kind === 'suggest' ? { ...job, request: job.request } : null;
}

/** The planned outfit of each of `dates` that has one. An entry of a deleted outfit is no plan. */
export async function readPlannedOutfits(
  sql: Sql,
  dates: readonly string[],
): Promise<Partial<Record<string, OutfitView>>> {
  const entries = await sql
    .select()
    .from(planEntries)
    .where(inArray(planEntries.date, [...dates]));
  const outfits = await listOutfitViews(sql, {
    outfitIds: entries.map(({ outfitId }) => outfitId),
  });
  return Object.fromEntries(
    entries.map(({ date, outfitId }) => [date, outfits.find(({ id }) => id === outfitId)]),
  );
}
