import { and, desc, eq } from 'drizzle-orm';
import { enqueueJob, isJobUnfinished, type NewJob } from '../ai-jobs/job-queue.js';
import { jobs, type Job } from '../ai-jobs/job.table.js';
import { recordChanges, type UserTransaction } from '../sync/user-transaction.js';
import { findItem, updateItem } from './item.repository.js';
import type { ItemRow } from './item.table.js';

/** Enqueues `job` for the item's current photo, after its earlier jobs. Records no change. */
export async function startItemProcessing(
  context: UserTransaction,
  item: Pick<ItemRow, 'id' | 'originalPhotoKey'>,
  job: NewJob,
): Promise<Job> {
  await updateItem(context, item.id, { processingState: 'processing', processingError: null });
  return enqueueJob(context, { ...job, itemId: item.id, sourcePhotoKey: item.originalPhotoKey });
}

/** Enqueues the free jobs of an item again. The app requests a failed AI job anew. */
export async function retryItemProcessing(context: UserTransaction, item: ItemRow): Promise<void> {
  // The strokes of a failed repair exist only in the input of its job.
  const repair = item.processingError === 'repair' && (await findFailedRepair(context, item.id));
  if (repair) await startItemProcessing(context, item, repair);
  await startItemProcessing(context, item, { kind: 'render', input: {} });
  await startItemProcessing(context, item, { kind: 'analyze', input: {} });
}

async function findFailedRepair(
  { transaction, userId }: UserTransaction,
  itemId: string,
): Promise<NewJob | undefined> {
  const rows = await transaction
    .select({ kind: jobs.kind, input: jobs.input })
    .from(jobs)
    .where(
      and(
        eq(jobs.userId, userId),
        eq(jobs.itemId, itemId),
        eq(jobs.kind, 'repair'),
        eq(jobs.error, 'processing_failed'),
      ),
    )
    .orderBy(desc(jobs.insertionOrder))
    .limit(1);
  return rows.at(0);
}

/** Returns the kind of job that the item offers to retry after `finishedJob`, or null. */
function getProcessingError(item: ItemRow, finishedJob: Job): string | null {
  const { kind, state, error, sourcePhotoKey } = finishedJob;
  // The other error codes would recur, so the item is done with the photo that it has.
  if (error === 'processing_failed' && sourcePhotoKey === item.originalPhotoKey) return kind;
  // A later repair has other strokes. A later job of any other kind has repeated the failed one.
  const isResolved = state === 'done' && kind === item.processingError && kind !== 'repair';
  return isResolved ? null : item.processingError;
}

/** Derives the item's processing state after `finishedJob`, whose outcome is already stored. */
export async function finishItemProcessing(
  context: UserTransaction,
  finishedJob: Job,
): Promise<void> {
  const { transaction, userId } = context;
  const item = finishedJob.itemId && (await findItem(transaction, userId, finishedJob.itemId));
  if (!item) return;

  const processingError = getProcessingError(item, finishedJob);
  const unfinishedJobCount = await transaction.$count(
    jobs,
    and(eq(jobs.userId, userId), eq(jobs.itemId, item.id), isJobUnfinished(jobs)),
  );
  const finalState = processingError ? 'failed' : 'done';
  const processingState = unfinishedJobCount > 0 ? 'processing' : finalState;
  await updateItem(context, item.id, { processingState, processingError });
  await recordChanges(context, 'item', [item.id]);
}
