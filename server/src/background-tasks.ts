import { purgeDeletedMedia } from './modules/account-deletion/media-purge.js';
import { runCleanup } from './cleanup.js';
import { runNextJob } from './modules/ai-jobs/job-runner.js';
import { startRepeatedTask, type RepeatedTask } from './process/repeat.js';
import type { WorkerServices } from './services.js';
import { HOUR_MS, MINUTE_MS } from './units.js';

const IDLE_POLL_INTERVAL_MS = 250;
const JOB_ERROR_DELAY_MS = 2000;
const CLEANUP_DELAY_MS = 10 * MINUTE_MS;
const CLEANUP_INTERVAL_MS = 6 * HOUR_MS;
const MEDIA_PURGE_INTERVAL_MS = MINUTE_MS;

function startJobLoop(services: WorkerServices): RepeatedTask {
  return startRepeatedTask(services.logger, {
    name: 'job loop',
    initialDelayMs: 0,
    errorDelayMs: JOB_ERROR_DELAY_MS,
    step: async () => ((await runNextJob(services)) ? 0 : IDLE_POLL_INTERVAL_MS),
  });
}

function startCleanupLoop(services: WorkerServices): RepeatedTask {
  return startRepeatedTask(services.logger, {
    name: 'cleanup',
    initialDelayMs: CLEANUP_DELAY_MS,
    errorDelayMs: CLEANUP_DELAY_MS,
    step: async (signal) => {
      await runCleanup(services, signal);
      return CLEANUP_INTERVAL_MS;
    },
  });
}

function startMediaPurgeLoop(services: WorkerServices): RepeatedTask {
  return startRepeatedTask(services.logger, {
    name: 'media purge',
    initialDelayMs: 0,
    errorDelayMs: MEDIA_PURGE_INTERVAL_MS,
    step: async () => {
      await purgeDeletedMedia(services);
      return MEDIA_PURGE_INTERVAL_MS;
    },
  });
}

/** Runs up to `concurrency` jobs at a time, the periodic cleanup and the media purge. */
export function startBackgroundTasks(services: WorkerServices, concurrency: number): RepeatedTask {
  const tasks = [
    ...Array.from({ length: concurrency }, () => startJobLoop(services)),
    startCleanupLoop(services),
    startMediaPurgeLoop(services),
  ];
  return {
    stop: async () => {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
