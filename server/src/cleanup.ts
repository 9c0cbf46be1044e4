import { and, lt, not } from 'drizzle-orm';
import { rateLimits } from './http/rate-limit.table.js';
import { users } from './modules/account/user.table.js';
import { isJobUnfinished } from './modules/ai-jobs/job-queue.js';
import { jobs } from './modules/ai-jobs/job.table.js';
import { signInCodes } from './modules/auth/auth.table.js';
import { removeUnreferencedMedia } from './modules/media/media-cleanup.js';
import type { CoreServices } from './services.js';
import { deleteUnusedWeatherCells } from './modules/weather/weather.service.js';
import { DAY_MS } from './units.js';

// Well beyond the month in which a job counts toward the quota.
export const JOB_RETENTION_MS = 90 * DAY_MS;

/** Deletes what has expired. Several workers may run it at once. */
export async function runCleanup(services: CoreServices, signal?: AbortSignal): Promise<void> {
  const { database, clock, logger } = services;
  const now = clock.now();
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await deleteUnusedWeatherCells(services);
  const jobCutoff = new Date(now.getTime() - JOB_RETENTION_MS);
  await database.delete(jobs).where(and(not(isJobUnfinished(jobs)), lt(jobs.createdAt, jobCutoff)));

  for (const { id } of await database.select({ id: users.id }).from(users)) {
    if (signal?.aborted) return;
    // An error in one account must not stop the cleanup of the others.
    await removeUnreferencedMedia(services, id).catch((error: unknown) => {
      logger.error({ error, userId: id }, 'media cleanup failed; the next run repeats it');
    });
  }
}
