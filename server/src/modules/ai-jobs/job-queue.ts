import { and, eq, gt, isNotNull, isNull, lt, max, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { matchRow } from '../../db/owned-rows.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { jobs, type Job } from './job.table.js';

/** A job whose worker has not renewed its lease for this long is claimed again. */
export const LEASE_SECONDS = 40;
// A job that hangs in a running worker process loses its lease too.
const MAX_RUN_SECONDS = 300;

// Leases use the database's clock, which all workers share.
const NEW_LEASE_END = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;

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

/**
 * Leases the next job of the user who has waited longest since their last job started, so that one
 * user's import delays another's job by at most the jobs that are running. The jobs of one item run
 * in order. A job without an item goes first, because its user is waiting at the screen.
 */
export async function claimNextJob(executor: Executor): Promise<Job | undefined> {
  const other = alias(jobs, 'other');
  const earlierJobsOfItem = executor
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.userId, jobs.userId),
        eq(other.itemId, jobs.itemId),
        isJobUnfinished(other),
        lt(other.insertionOrder, jobs.insertionOrder),
      ),
    );
  const lastStartOfUser = executor
    .select({ startedAt: max(other.startedAt) })
    .from(other)
    .where(eq(other.userId, jobs.userId));
  const nextJob = executor
    .select({ userId: jobs.userId, id: jobs.id })
    .from(jobs)
    .where(
      and(
        isJobUnfinished(jobs),
        or(isNull(jobs.leaseExpiresAt), lt(jobs.leaseExpiresAt, sql`now()`)),
        notExists(earlierJobsOfItem),
      ),
    )
    // An abandoned job has waited for its lease already.
    .orderBy(
      isNull(jobs.leaseExpiresAt),
      sql`${lastStartOfUser} nulls first`,
      isNotNull(jobs.itemId),
      jobs.insertionOrder,
    )
    .limit(1)
    .for('update', { skipLocked: true });

  const claimedJobs = await executor
    .update(jobs)
    .set({
      state: 'running',
      progress: 0,
      attemptCount: sql`${jobs.attemptCount} + 1`,
      startedAt: sql`now()`,
      leaseExpiresAt: NEW_LEASE_END,
    })
    .where(sql`(${jobs.userId}, ${jobs.id}) = ${nextJob}`)
    .returning();
  return claimedJobs.at(0);
}

export async function renewLease(executor: Executor, job: Job): Promise<void> {
  await executor
    .update(jobs)
    .set({ leaseExpiresAt: NEW_LEASE_END })
    .where(
      and(
        matchAttempt(job),
        gt(jobs.startedAt, sql`now() - make_interval(secs => ${MAX_RUN_SECONDS})`),
      ),
    );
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
