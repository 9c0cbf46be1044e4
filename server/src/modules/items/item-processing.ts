import { and, eq } from 'drizzle-orm';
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

/** Derives the item's processing state after `finishedJob`, whose outcome is already stored. */
export async function finishItemProcessing(
  context: UserTransaction,
  finishedJob: Job,
): Promise<void> {
  const { transaction, userId } = context;
  const item = finishedJob.itemId && (await findItem(transaction, userId, finishedJob.itemId));
  if (!item) return;

  // The other error codes would recur, so the item is done with the photo that it has.
  const isRetryable =
    finishedJob.error === 'processing_failed' &&
    finishedJob.sourcePhotoKey === item.originalPhotoKey;
  const processingError = isRetryable ? finishedJob.kind : item.processingError;
  const unfinishedJobCount = await transaction.$count(
    jobs,
    and(eq(jobs.userId, userId), eq(jobs.itemId, item.id), isJobUnfinished(jobs)),
  );
  const finalState = processingError ? 'failed' : 'done';
  const processingState = unfinishedJobCount > 0 ? 'processing' : finalState;
  await updateItem(context, item.id, { processingState, processingError });
  await recordChanges(context, 'item', [item.id]);
}
