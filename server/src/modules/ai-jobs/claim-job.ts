import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { NEW_LEASE_END } from './job-queue.js';
import { jobs, type Job } from './job.table.js';

const ABANDONED_JOB_QUERY = sql`
  select user_id, id from ${jobs}
  where state = 'running' and lease_expires_at < now()
  order by lease_expires_at
  limit 1 for update skip locked
`;

// Sorts the users with queued jobs, not the jobs, and stops at the first user who has a ready one.
const QUEUED_JOB_QUERY = sql`
  select ready_job.user_id, ready_job.id
  from (
    select user_id, min(insertion_order) as first_insertion_order,
      (select max(started_at) from ${jobs} where user_id = queued.user_id) as last_started_at
    from ${jobs} as queued
    where state = 'queued'
    group by user_id
    order by last_started_at nulls first, first_insertion_order
  ) as waiting_user,
  lateral (
    select user_id, id from ${jobs} as candidate
    where user_id = waiting_user.user_id
      and state = 'queued'
      and (deferred_until is null or deferred_until < now())
      and not exists (
        select from ${jobs} as earlier
        where earlier.user_id = candidate.user_id
          and earlier.item_id = candidate.item_id
          and earlier.insertion_order < candidate.insertion_order
          and earlier.state in ('queued', 'running')
      )
    order by item_id is not null, insertion_order
    limit 1 for update skip locked
  ) as ready_job
  order by last_started_at nulls first, first_insertion_order
  limit 1
`;

async function leaseJob(executor: Executor, jobKeyQuery: SQL): Promise<Job | undefined> {
  const leasedJobs = await executor
    .update(jobs)
    .set({
      state: 'running',
      progress: 0,
      attemptCount: sql`${jobs.attemptCount} + 1`,
      startedAt: sql`now()`,
      leaseExpiresAt: NEW_LEASE_END,
    })
    .where(sql`(${jobs.userId}, ${jobs.id}) = (${jobKeyQuery})`)
    .returning();
  return leasedJobs.at(0);
}

/**
 * Leases a job whose worker has lost its lease, or else the next job of the user whose last job
 * started longest ago. One user's import therefore delays another's job by at most the jobs that
 * are running. The jobs of one item run in order. A user's job without an item precedes their
 * others, because a screen is waiting for its result.
 */
export async function claimNextJob(executor: Executor): Promise<Job | undefined> {
  return (await leaseJob(executor, ABANDONED_JOB_QUERY)) ?? leaseJob(executor, QUEUED_JOB_QUERY);
}
