import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { matchRow } from '../../db/owned-rows.js';
import { runTransaction } from '../../db/transaction.js';
import type { CoreServices } from '../../services.js';
import { ignoreDeletedAccount, recordChanges, withUserLock } from '../sync/user-transaction.js';
import { replaceRequestOnItems } from './catalog-references.js';
import type { CatalogKind } from './catalog.schemas.js';
import { findEntryIdByName } from './catalog.service.js';
import { catalogDecisions, catalogEntries, catalogRequests } from './catalog.table.js';
import { normalizeName } from './normalize-name.js';

type ModerationServices = Pick<CoreServices, 'database' | 'clock'>;

interface Subject {
  moderatorId: string;
  kind: CatalogKind;
  name: string;
}

/** `entryName` is the approved spelling, or the existing entry to merge into. */
export type Decision = Subject &
  ({ action: 'approve' | 'merge'; entryName: string } | { action: 'reject' });

export type DecisionOutcome =
  'approved' | 'merged' | 'rejected' | 'alreadyDecided' | 'unknownEntry' | 'sameEntry';

async function findOrCreateEntry(
  executor: Executor,
  kind: CatalogKind,
  name: string,
): Promise<string> {
  const [entry] = await executor
    .insert(catalogEntries)
    .values({ kind, name, normalizedName: normalizeName(name) })
    // DO NOTHING would return no row for an existing entry.
    .onConflictDoUpdate({
      target: [catalogEntries.kind, catalogEntries.normalizedName],
      set: { kind },
    })
    .returning();
  return entry.mergedIntoId ?? entry.id;
}

/** Later requests for `name` are then approved at once. */
async function addAlias(
  executor: Executor,
  { kind, name }: Subject,
  entryId: string,
): Promise<void> {
  await executor
    .insert(catalogEntries)
    .values({ kind, name, normalizedName: normalizeName(name), mergedIntoId: entryId })
    .onConflictDoNothing();
}

/**
 * Approves every request for `names` as `entryId`, or rejects it when that is null. Each user has a
 * transaction of their own; after a crash the remaining requests are still in the queue.
 */
async function resolveRequests(
  services: ModerationServices,
  kind: CatalogKind,
  names: string[],
  entryId: string | null,
): Promise<void> {
  const isUnapproved = ne(catalogRequests.status, 'approved');
  const requests = await services.database
    .select({ userId: catalogRequests.userId, id: catalogRequests.id })
    .from(catalogRequests)
    .where(
      and(
        isUnapproved,
        eq(catalogRequests.kind, kind),
        inArray(catalogRequests.normalizedName, names.map(normalizeName)),
      ),
    );
  for (const { userId, id } of requests) {
    await withUserLock(services, userId, async (context) => {
      await context.transaction
        .update(catalogRequests)
        .set({ status: entryId ? 'approved' : 'rejected', entryId })
        .where(and(matchRow(catalogRequests, userId, id), isUnapproved));
      await recordChanges(context, 'catalogRequest', [id]);
      if (entryId) await replaceRequestOnItems(context, id, entryId);
    }).catch(ignoreDeletedAccount);
  }
}

/** Decides every user's pending request for one name. */
export async function decideRequests(
  services: ModerationServices,
  decision: Decision,
): Promise<DecisionOutcome> {
  const { database, clock } = services;
  const { kind, name } = decision;
  const requestCount = await database.$count(
    catalogRequests,
    and(
      eq(catalogRequests.status, 'pending'),
      eq(catalogRequests.kind, kind),
      eq(catalogRequests.normalizedName, normalizeName(name)),
    ),
  );
  if (requestCount === 0) return 'alreadyDecided';
  const record = { ...decision, requestCount, decidedAt: clock.now() };

  if (decision.action === 'reject') {
    await database.insert(catalogDecisions).values(record);
    await resolveRequests(services, kind, [name], null);
    return 'rejected';
  }

  const findEntry = decision.action === 'approve' ? findOrCreateEntry : findEntryIdByName;
  const entryId = await findEntry(database, kind, decision.entryName);
  if (!entryId) return 'unknownEntry';
  await addAlias(database, decision, entryId);
  await database.insert(catalogDecisions).values({ ...record, entryId });
  await resolveRequests(services, kind, [name, decision.entryName], entryId);
  return decision.action === 'approve' ? 'approved' : 'merged';
}

/** Makes the approved entry `name` an alias of `entryName`. Items keep its id, which stays valid. */
export function mergeEntries(
  { database, clock }: ModerationServices,
  merge: Subject & { entryName: string },
): Promise<DecisionOutcome> {
  return runTransaction(database, async (transaction) => {
    // Two opposite merges at once would otherwise leave both entries as aliases.
    await transaction.execute(sql`lock table ${catalogEntries} in share row exclusive mode`);
    const sourceId = await findEntryIdByName(transaction, merge.kind, merge.name);
    const entryId = await findEntryIdByName(transaction, merge.kind, merge.entryName);
    if (!sourceId || !entryId) return 'unknownEntry';
    if (sourceId === entryId) return 'sameEntry';

    await transaction
      .update(catalogEntries)
      .set({ mergedIntoId: entryId })
      .where(or(eq(catalogEntries.id, sourceId), eq(catalogEntries.mergedIntoId, sourceId)));
    await transaction
      .insert(catalogDecisions)
      .values({ ...merge, action: 'merge', entryId, requestCount: 0, decidedAt: clock.now() });
    return 'merged';
  });
}
