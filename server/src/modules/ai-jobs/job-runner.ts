import pTimeout from 'p-timeout';
import { isOutage } from '../../http/outage.js';
import type { WorkerServices } from '../../services.js';
import { MINUTE_MS, SECOND_MS } from '../../units.js';
import { finishItemProcessing } from '../items/item-processing.js';
import {
  ignoreDeletedAccount,
  withUserLock,
  type UserTransaction,
} from '../sync/user-transaction.js';
import { claimNextJob } from './claim-job.js';
import { JobError } from './job-handler.js';
import {
  deferJob,
  LEASE_SECONDS,
  lockAttempt,
  renewLease,
  saveJobOutcome,
  updateJobProgress,
  type JobOutcome,
} from './job-queue.js';
import { JOB_HANDLERS } from './job-registry.js';
import type { Job } from './job.table.js';

// Bounds the retries of a job that crashes its worker. Two leases end within two minutes.
const MAX_ATTEMPT_COUNT = 2;
const RENEWAL_INTERVAL_MS = (LEASE_SECONDS * SECOND_MS) / 4;
const JOB_TIMEOUT_MS = 2 * MINUTE_MS;
/** An outage fails a job of this age, so that its item does not stay in `processing`. */
export const MAX_DEFERRED_JOB_AGE_MS = 30 * MINUTE_MS;

async function finishJob(
  services: WorkerServices,
  job: Job,
  commit: (context: UserTransaction) => JobOutcome | Promise<JobOutcome>,
): Promise<void> {
  await withUserLock(services, job.userId, async (context) => {
    if (!(await lockAttempt(context.transaction, job))) return;
    const finishedJob = await saveJobOutcome(context.transaction, job, await commit(context));
    await finishItemProcessing(context, finishedJob);
  }).catch(ignoreDeletedAccount);
}

async function runHandler(services: WorkerServices, job: Job): Promise<void> {
  if (job.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new Error(`job ${job.id} lost its lease ${MAX_ATTEMPT_COUNT} times`);
  }
  const commit = await JOB_HANDLERS[job.kind].run(
    {
      job,
      input: job.input,
      reportProgress: (progress) => updateJobProgress(services.database, job, progress),
    },
    services,
  );
  await finishJob(services, job, async (context) => ({
    state: 'done',
    progress: 1,
    result: await commit(context),
  }));
}

/** A handler cannot be interrupted. After a timeout, `finishJob` discards its result. */
async function runWithLease(services: WorkerServices, job: Job, timeoutMs: number): Promise<void> {
  const renewalTimer = setInterval(() => {
    renewLease(services.database, job).catch((error: unknown) => {
      services.logger.warn({ error, jobId: job.id }, 'lease renewal failed');
    });
  }, RENEWAL_INTERVAL_MS);
  try {
    await pTimeout(runHandler(services, job), {
      milliseconds: timeoutMs,
      message: new Error(`job ${job.id} did not finish within ${timeoutMs} ms`),
    });
  } finally {
    clearInterval(renewalTimer);
  }
}

async function deferOrFailJob(services: WorkerServices, job: Job, error: unknown): Promise<void> {
  const { database, clock, logger } = services;
  const logFields = { error, jobId: job.id, kind: job.kind };
  const ageMs = clock.now().getTime() - job.createdAt.getTime();
  if (isOutage(error) && ageMs < MAX_DEFERRED_JOB_AGE_MS) {
    logger.warn(logFields, 'job deferred');
    return deferJob(database, job);
  }

  const code = error instanceof JobError ? error.code : 'processing_failed';
  if (code === 'processing_failed') logger.error(logFields, 'job failed');
  // Clearing the month refunds the job.
  await finishJob(services, job, () => ({ state: 'failed', error: code, chargedMonth: null }));
}

/**
 * Runs one job, and returns false when none is ready. Rejects only when the database is
 * unreachable; the job is then claimed again after its lease.
 */
export async function runNextJob(
  services: WorkerServices,
  timeoutMs = JOB_TIMEOUT_MS,
): Promise<boolean> {
  const job = await claimNextJob(services.database);
  if (!job) return false;

  try {
    await runWithLease(services, job, timeoutMs);
  } catch (error) {
    await deferOrFailJob(services, job, error);
  }
  return true;
}

export async function runJobsUntilIdle(services: WorkerServices): Promise<void> {
  let hasRunJob = true;
  while (hasRunJob) hasRunJob = await runNextJob(services);
}
