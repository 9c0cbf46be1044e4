import { findAiJob, listAiJobsOfItem, type LocalAiJob } from '../db/aiJobRepository';
import { aiJobs } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';

/** Follows a job that `account.requestAiJob` stored. Null while `jobId` is null. */
export function useAiJob(jobId: string | null): LocalAiJob | null | undefined {
  return useLocalQuery({
    key: ['aiJob', jobId],
    tables: [aiJobs],
    read: async (sql) => (jobId ? findAiJob(sql, jobId) : null),
  });
}

/** The jobs that this device requested for an item, oldest first. */
export function useAiJobsOfItem(itemId: string): LocalAiJob[] | undefined {
  return useLocalQuery({
    key: ['aiJobsOfItem', itemId],
    tables: [aiJobs],
    read: (sql) => listAiJobsOfItem(sql, itemId),
  });
}
