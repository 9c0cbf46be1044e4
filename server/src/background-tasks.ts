import { purgeDeletedMedia } from './modules/account-deletion/account-deletion.service.js';
import { runNextJob } from './modules/ai-jobs/job-runner.js';
import { startRepeatedTask, type RepeatedTask } from './process/repeat.js';
import type { WorkerServices } from './services.js';

const IDLE_POLL_INTERVAL_MS = 250;
const MEDIA_PURGE_INTERVAL_MS = 60_000;

/** Runs up to `concurrency` jobs at a time. */
export function startBackgroundTasks(services: WorkerServices, concurrency: number): RepeatedTask {
  const tasks = Array.from({ length: concurrency }, () =>
    startRepeatedTask('job loop', services.logger, async () =>
      (await runNextJob(services)) ? 0 : IDLE_POLL_INTERVAL_MS,
    ),
  );
  tasks.push(
    startRepeatedTask('media purge', services.logger, async () => {
      await purgeDeletedMedia(services);
      return MEDIA_PURGE_INTERVAL_MS;
    }),
  );
  return {
    stop: async () => {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
