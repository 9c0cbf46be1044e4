import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../src/db/database.js';
import { jobs } from '../src/modules/ai-jobs/job.table.js';

const ONE_SECOND_AGO = sql`now() - interval '1 second'`;

/** Has the effect of waiting for the leases of the running jobs to end. */
export async function expireLeases(executor: Executor): Promise<void> {
  await executor
    .update(jobs)
    .set({ leaseExpiresAt: ONE_SECOND_AGO })
    .where(eq(jobs.state, 'running'));
}

/** Has the effect of waiting for the deferrals of the queued jobs to end. */
export async function expireDeferrals(executor: Executor): Promise<void> {
  await executor
    .update(jobs)
    .set({ deferredUntil: ONE_SECOND_AGO })
    .where(isNotNull(jobs.deferredUntil));
}
