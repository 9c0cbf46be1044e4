import { startBackgroundTasks } from './background-tasks.js';
import { readConfig, workerConfigSchema } from './config.js';
import { createCoreServices } from './core-services.js';
import { loadSegmenter } from './imaging/cutout/load-segmenter.js';
import { runProcess, waitForShutdownSignal } from './process/lifecycle.js';

await runProcess(async () => {
  const config = readConfig(workerConfigSchema);
  const core = await createCoreServices(config);
  const segmenter = await loadSegmenter({ threadCount: config.WORKER_THREAD_COUNT });
  const tasks = startBackgroundTasks({ ...core, segmenter }, config.WORKER_CONCURRENCY);
  const shutdownSignal = waitForShutdownSignal();
  core.logger.info('worker started');

  await shutdownSignal;
  await tasks.stop();
  await core.database.$client.end();
});
