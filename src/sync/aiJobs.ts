import { readBody } from '../api/client';
import { isRefusal } from '../api/errors';
import { listAiJobs, updateAiJob, type LocalAiJob } from '../db/aiJobRepository';
import { listUnappliedEntries, type OutboxEntry } from '../db/outboxRepository';
import type { AiJob } from '../domain/entities';
import { isCreateMutation } from '../domain/mutations/mutation';
import type { SyncContext } from './SyncContext';

type JobUpdate = Pick<LocalAiJob, 'id' | 'state' | 'error'> &
  Partial<Pick<LocalAiJob, 'progress' | 'result'>>;

async function readJobUpdate(
  jobId: string,
  call: Promise<{ data?: AiJob; response: Response }>,
): Promise<JobUpdate> {
  try {
    const { state, progress, error, result } = await readBody(call);
    return { id: jobId, state, progress, error, result };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { id: jobId, state: 'refused', error: error.code };
  }
}

/** A job waits until the server has the current state of each row whose id is in its request. */
function isWaitingForRows(
  { request, itemId }: LocalAiJob,
  unappliedEntries: OutboxEntry[],
): boolean {
  const requestValues = new Set<unknown>(Object.values(request).flat());
  const entries = unappliedEntries.filter(({ rowId }) => requestValues.has(rowId));
  const hasRejectedCreate = entries.some(
    ({ state, mutation }) => state === 'rejected' && isCreateMutation(mutation),
  );
  // A photo job waits for its item's Retry. Any other job blocks a screen, so the server's refusal ends it.
  if (hasRejectedCreate) return itemId !== null;
  return entries.some(({ state }) => state === 'pending');
}

/**
 * Sends the stored job requests, and returns their count. Each has its own id, so a repeated request
 * is not charged twice.
 */
export async function sendJobRequests({ api, database }: SyncContext): Promise<number> {
  const unsentJobs = await listAiJobs(database.reader, ['unsent']);
  if (unsentJobs.length === 0) return 0;

  const unappliedEntries = await listUnappliedEntries(database.reader);
  const readyJobs = unsentJobs.filter((job) => !isWaitingForRows(job, unappliedEntries));
  for (const job of readyJobs) {
    const update = await readJobUpdate(
      job.id,
      api.POST('/ai/jobs', { body: { ...job.request, id: job.id } }),
    );
    await database.write((transaction) => updateAiJob(transaction, job.id, update));
  }
  return readyJobs.length;
}

/** Polls the server's jobs. An item's job is skipped when an older one has not started either. */
export async function fetchJobUpdates({ api, database }: SyncContext): Promise<JobUpdate[]> {
  const updates: JobUpdate[] = [];
  let hasQueuedItemJob = false;
  for (const { id, itemId } of await listAiJobs(database.reader, ['queued', 'running'])) {
    if (itemId && hasQueuedItemJob) continue;
    const update = await readJobUpdate(id, api.GET('/ai/jobs/{id}', { params: { path: { id } } }));
    hasQueuedItemJob ||= itemId !== null && update.state === 'queued';
    updates.push(update);
  }
  return updates;
}

export async function storeJobUpdates(
  { database }: SyncContext,
  updates: JobUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  await database.write(async (transaction) => {
    for (const update of updates) await updateAiJob(transaction, update.id, update);
  });
}
