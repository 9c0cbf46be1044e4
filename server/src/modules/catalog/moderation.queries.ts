import { count, desc, eq, min, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { users } from '../account/user.table.js';
import type { CatalogKind } from './catalog.schemas.js';
import { catalogDecisions, catalogEntries, catalogRequests } from './catalog.table.js';

const MAX_NOTE_COUNT = 3;

export interface PageRange {
  offset: number;
  limit: number;
}

/** The pending requests of every user for one name. */
export interface RequestGroup {
  kind: CatalogKind;
  /** The most frequent spelling. */
  name: string;
  requestCount: number;
  notes: string[];
  firstRequestedAt: Date | null;
}

export interface DecisionRecord extends Omit<
  typeof catalogDecisions.$inferSelect,
  'id' | 'moderatorId' | 'entryId'
> {
  /** Null after the moderator's account was deleted. */
  moderatorEmail: string | null;
  entryName: string | null;
}

/** The most requested names first, then the longest waiting. */
export function listRequestGroups(
  executor: Executor,
  { offset, limit }: PageRange,
): Promise<RequestGroup[]> {
  const { kind, name, normalizedName, note, createdAt, status } = catalogRequests;
  return executor
    .select({
      kind,
      name: sql<string>`mode() within group (order by ${name})`,
      requestCount: count(),
      notes: sql<string[]>`(array_remove(array_agg(distinct ${note}), null))[1:${MAX_NOTE_COUNT}]`,
      firstRequestedAt: min(createdAt),
    })
    .from(catalogRequests)
    .where(eq(status, 'pending'))
    .groupBy(kind, normalizedName)
    .orderBy(desc(count()), min(createdAt), kind, normalizedName)
    .offset(offset)
    .limit(limit);
}

export function countRequestGroups(executor: Executor): Promise<number> {
  return executor.$count(
    executor
      .selectDistinct({ kind: catalogRequests.kind, name: catalogRequests.normalizedName })
      .from(catalogRequests)
      .where(eq(catalogRequests.status, 'pending'))
      .as('request_groups'),
  );
}

/** The newest first. */
export function listDecisions(
  executor: Executor,
  { offset, limit }: PageRange,
): Promise<DecisionRecord[]> {
  const { action, kind, name, requestCount, decidedAt } = catalogDecisions;
  return executor
    .select({
      action,
      kind,
      name,
      requestCount,
      decidedAt,
      moderatorEmail: users.email,
      entryName: catalogEntries.name,
    })
    .from(catalogDecisions)
    .leftJoin(users, eq(users.id, catalogDecisions.moderatorId))
    .leftJoin(catalogEntries, eq(catalogEntries.id, catalogDecisions.entryId))
    .orderBy(desc(catalogDecisions.id))
    .offset(offset)
    .limit(limit);
}

export function countDecisions(executor: Executor): Promise<number> {
  return executor.$count(catalogDecisions);
}
