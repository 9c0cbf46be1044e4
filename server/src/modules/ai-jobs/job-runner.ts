import type { WorkerServices } from '../../services.js';
import { finishItemProcessing } from '../items/item-processing.js';
import {
  ignoreDeletedAccount,
  withUserLock,
  type UserTransaction,
} from '../sync/user-transaction.js';
import { JobError } from './job-handler.js';
import {
  claimNextJob,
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
const RENEWAL_INTERVAL_MS = (LEASE_SECONDS * 1000) / 4;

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

async function failJob(services: WorkerServices, job: Job, error: unknown): Promise<void> {
  const code = error instanceof JobError ? error.code : 'processing_failed';
  if (code === 'processing_failed')
    services.logger.error({ error, jobId: job.id, kind: job.kind }, 'job failed');
  // Clearing the month refunds the job.
  await finishJob(services, job, () => ({ state: 'failed', error: code, chargedMonth: null }));
}

/**
 * Runs one job to its end, and returns false when none is ready. Rejects only when the database is
 * unreachable; the job is then claimed again after its lease.
 */
export async function runNextJob(services: WorkerServices): Promise<boolean> {
  const job = await claimNextJob(services.database);
  if (!job) return false;

  const renewalTimer = setInterval(() => {
    renewLease(services.database, job).catch((error: unknown) => {
      services.logger.warn({ error, jobId: job.id }, 'lease renewal failed');
    });
  }, RENEWAL_INTERVAL_MS);
  try {
    await runHandler(services, job);
  } catch (error) {
    await failJob(services, job, error);
  } finally {
    clearInterval(renewalTimer);
  }
  return true;
}

export async function runJobsUntilIdle(services: WorkerServices): Promise<void> {
  let hasRunJob = true;
  while (hasRunJob) hasRunJob = await runNextJob(services);
}
