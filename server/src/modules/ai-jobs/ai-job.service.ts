import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { matchRow } from '../../db/owned-rows.js';
import { ApiError } from '../../http/api-error.js';
import type { CoreServices } from '../../services.js';
import { readEntitlement } from '../billing/entitlement.service.js';
import { startItemProcessing } from '../items/item-processing.js';
import { findItem } from '../items/item.repository.js';
import type { ItemRow } from '../items/item.table.js';
import { recordChanges, withUserLock, type UserTransaction } from '../sync/user-transaction.js';
import { aiJobSchema, type AiJob, type AiJobRequest } from './ai-job.schemas.js';
import { enqueueJob, isJobUnfinished, type NewJob } from './job-queue.js';
import { JOB_HANDLERS } from './job-registry.js';
import { jobs, type Job } from './job.table.js';

async function findJob(executor: Executor, userId: string, id: string): Promise<Job | undefined> {
  const rows = await executor
    .select()
    .from(jobs)
    .where(matchRow(jobs, userId, id));
  return rows.at(0);
}

/** Returns the month to charge, or throws when the user's plan does not allow another job. */
async function getChargeableMonth({ transaction, userId, now }: UserTransaction): Promise<string> {
  const { active, usedJobCount, monthlyJobLimit, usageMonth } = await readEntitlement(
    transaction,
    userId,
    now,
  );
  if (!active) throw new ApiError('subscription_required', 'AI jobs need an active subscription');
  if (usedJobCount >= monthlyJobLimit) {
    throw new ApiError(
      'quota_exhausted',
      `all ${monthlyJobLimit} AI jobs of ${usageMonth} are used`,
    );
  }
  return usageMonth;
}

async function hasChargedJobInProgress(
  { transaction, userId }: UserTransaction,
  item: ItemRow,
  kind: Job['kind'],
): Promise<boolean> {
  const jobCount = await transaction.$count(
    jobs,
    and(
      eq(jobs.userId, userId),
      eq(jobs.itemId, item.id),
      eq(jobs.sourcePhotoKey, item.originalPhotoKey),
      eq(jobs.kind, kind),
      isNotNull(jobs.chargedMonth),
      isJobUnfinished(jobs),
    ),
  );
  return jobCount > 0;
}

async function enqueueItemJob(
  context: UserTransaction,
  itemId: string,
  newJob: NewJob,
): Promise<Job> {
  const item = await findItem(context.transaction, context.userId, itemId);
  if (!item) throw new ApiError('not_found', `item ${itemId} does not exist`);
  // A double tap, or a second device, repeats a request under another id.
  const isRepeated = await hasChargedJobInProgress(context, item, newJob.kind);
  const job = await startItemProcessing(
    context,
    item,
    isRepeated ? { ...newJob, chargedMonth: null } : newJob,
  );
  await recordChanges(context, 'item', [itemId]);
  return job;
}

/** Enqueues and charges the job in one transaction. A request with `itemId` processes that item. */
export async function createAiJob(
  services: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  request: AiJobRequest,
): Promise<AiJob> {
  const job = await withUserLock(services, userId, async (context) => {
    const existingJob = request.id && (await findJob(context.transaction, userId, request.id));
    if (existingJob) return existingJob;

    const chargedMonth = await getChargeableMonth(context);
    await JOB_HANDLERS[request.kind].checkRequest(context, request);
    const newJob = { id: request.id, kind: request.kind, input: request, chargedMonth };
    return 'itemId' in request
      ? enqueueItemJob(context, request.itemId, newJob)
      : enqueueJob(context, newJob);
  });
  return aiJobSchema.parse(job);
}

export async function getAiJob(executor: Executor, userId: string, id: string): Promise<AiJob> {
  const job = await findJob(executor, userId, id);
  if (!job) throw new ApiError('not_found', `job ${id} does not exist`);
  // Parsing drops the queue's own columns.
  return aiJobSchema.parse(job);
}
