import { listAiJobs } from '../db/aiJobRepository';
import { hasItemInServerProcessing } from '../db/itemRepository';
import { fetchJobUpdates, sendJobRequests, storeJobUpdates } from './aiJobs';
import { exchangeChanges } from './exchangeChanges';
import { refreshCatalog } from './refreshCatalog';
import { retryCreatesWithinLimits } from './rejectedEntries';
import type { SyncContext } from './SyncContext';
import type { StepOutcome } from './TaskLoop';
import { uploadNextMedia } from './transferMedia';

/** One round of all work except downloads. It can be interrupted at any point and run again. */
export async function runSyncStep(context: SyncContext): Promise<StepOutcome> {
  const { database } = context;

  // A finished job is stored after its item's new row, so that the badge outlasts the old photo.
  const jobUpdates = await fetchJobUpdates(context);
  await exchangeChanges(context);
  await storeJobUpdates(context, jobUpdates);

  if ((await database.write(retryCreatesWithinLimits)) > 0) await exchangeChanges(context);
  // A new job changes the remaining quota, which arrives with the next exchange.
  if ((await sendJobRequests(context)) > 0) await exchangeChanges(context);
  await refreshCatalog(context);
  if (await uploadNextMedia(context)) return 'continue';

  const serverJobs = await listAiJobs(database.reader, ['queued', 'running']);
  return serverJobs.length > 0 || (await hasItemInServerProcessing(database.reader))
    ? 'poll'
    : 'idle';
}
