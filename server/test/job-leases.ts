import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../src/db/database.js';
import { jobs } from '../src/modules/ai-jobs/job.table.js';

/** Has the effect of waiting for the leases of the running jobs to end. */
export async function expireLeases(executor: Executor): Promise<void> {
  await executor
    .update(jobs)
    .set({ leaseExpiresAt: sql`now() - interval '1 second'` })
    .where(eq(jobs.state, 'running'));
}
