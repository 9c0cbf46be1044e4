import { and, eq, inArray, lt, not, sql as fragment } from 'drizzle-orm';
import type { Sql } from './LocalDatabase';
import { aiJobs } from './schema';

/** A job as the phone stores it. `unsent` waits for the network; `refused` is a 4xx, named in `error`. */
export type LocalAiJob = typeof aiJobs.$inferSelect;

export const ACTIVE_JOB_STATES: LocalAiJob['state'][] = ['unsent', 'queued', 'running'];

export const isJobActive = inArray(aiJobs.state, ACTIVE_JOB_STATES);

export function hasJobFailed({ state }: LocalAiJob): boolean {
  return state === 'failed' || state === 'refused';
}

export async function insertAiJob(sql: Sql, job: typeof aiJobs.$inferInsert): Promise<void> {
  await sql.insert(aiJobs).values(job);
}

export async function findAiJob(sql: Sql, jobId: string): Promise<LocalAiJob | null> {
  return (await sql.select().from(aiJobs).where(eq(aiJobs.id, jobId)).get()) ?? null;
}

/** Returns the jobs in the order of their requests. */
export function listAiJobs(sql: Sql, states: LocalAiJob['state'][]): Promise<LocalAiJob[]> {
  return sql
    .select()
    .from(aiJobs)
    .where(inArray(aiJobs.state, states))
    .orderBy(fragment`rowid`);
}

export function listAiJobsOfItem(sql: Sql, itemId: string): Promise<LocalAiJob[]> {
  return sql
    .select()
    .from(aiJobs)
    .where(eq(aiJobs.itemId, itemId))
    .orderBy(fragment`rowid`);
}

export async function updateAiJob(
  sql: Sql,
  jobId: string,
  fields: Partial<LocalAiJob>,
): Promise<void> {
  await sql.update(aiJobs).set(fields).where(eq(aiJobs.id, jobId));
}

export async function deleteFinishedAiJobsBefore(sql: Sql, time: Date): Promise<void> {
  await sql.delete(aiJobs).where(and(not(isJobActive), lt(aiJobs.createdAt, time.toISOString())));
}
