import { startBackgroundTasks } from './background-tasks.js';
import { readConfig, workerConfigSchema } from './config.js';
import { createCoreServices } from './core-services.js';
import { loadImagingModels } from './imaging/load-models.js';
import { runProcess, waitForShutdownSignal } from './process/lifecycle.js';

await runProcess(async () => {
  const config = readConfig(workerConfigSchema);
  const core = await createCoreServices(config);
  const models = await loadImagingModels({ threadCount: config.WORKER_THREAD_COUNT });
  const tasks = startBackgroundTasks({ ...core, ...models }, config.WORKER_CONCURRENCY);
  const shutdownSignal = waitForShutdownSignal();
  core.logger.info('worker started');

  await shutdownSignal;
  await tasks.stop();
  await core.database.$client.end();
});
