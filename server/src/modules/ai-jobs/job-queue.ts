import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { matchRow } from '../../db/owned-rows.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { jobs, type Job } from './job.table.js';

/** A job whose worker has not renewed its lease for this long is claimed again. */
export const LEASE_SECONDS = 40;
const DEFERRAL_SECONDS = 15;

// Leases and deferrals use the database's clock, which all workers share.
export const NEW_LEASE_END = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;
const NEW_DEFERRAL_END = sql`now() + make_interval(secs => ${DEFERRAL_SECONDS})`;

export type NewJob = Pick<
  typeof jobs.$inferInsert,
  'id' | 'kind' | 'input' | 'itemId' | 'sourcePhotoKey' | 'chargedMonth'
>;
export type JobOutcome = Pick<
  typeof jobs.$inferInsert,
  'state' | 'progress' | 'result' | 'error' | 'chargedMonth'
>;

/** Uses literals, not parameters, so that the planner can always use `jobs_unfinished_index`. */
export function isJobUnfinished(table: { state: AnyPgColumn }): SQL {
  return sql`${table.state} in ('queued', 'running')`;
}

/** Matches `job` only while the attempt that claimed it is still the current one. */
function matchAttempt(job: Job): SQL | undefined {
  return and(
    matchRow(jobs, job.userId, job.id),
    eq(jobs.state, 'running'),
    eq(jobs.attemptCount, job.attemptCount),
  );
}

export async function enqueueJob(
  { transaction, userId, now }: UserTransaction,
  newJob: NewJob,
): Promise<Job> {
  const [job] = await transaction
    .insert(jobs)
    .values({ ...newJob, userId, createdAt: now })
    .returning();
  return job;
}

export async function renewLease(executor: Executor, job: Job): Promise<void> {
  await executor.update(jobs).set({ leaseExpiresAt: NEW_LEASE_END }).where(matchAttempt(job));
}

/** Returns a running job to the queue for a later run. The interrupted attempt does not count. */
export async function deferJob(executor: Executor, job: Job): Promise<void> {
  await executor
    .update(jobs)
    .set({
      state: 'queued',
      progress: 0,
      attemptCount: job.attemptCount - 1,
      deferredUntil: NEW_DEFERRAL_END,
    })
    .where(matchAttempt(job));
}

export async function updateJobProgress(
  executor: Executor,
  job: Job,
  progress: number,
): Promise<void> {
  await executor.update(jobs).set({ progress }).where(matchAttempt(job));
}

/** Returns false when another worker has taken the job over, or its account is gone. */
export async function lockAttempt(transaction: Executor, job: Job): Promise<boolean> {
  const rows = await transaction
    .select({ id: jobs.id })
    .from(jobs)
    .where(matchAttempt(job))
    .for('update');
  return rows.length > 0;
}

export async function saveJobOutcome(
  transaction: Executor,
  job: Job,
  outcome: JobOutcome,
): Promise<Job> {
  const [finishedJob] = await transaction
    .update(jobs)
    .set(outcome)
    .where(matchAttempt(job))
    .returning();
  return finishedJob;
}
