import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.js';
import { startBackgroundTasks } from '../src/background-tasks.js';
import { databaseConfigSchema, portSchema, readConfig } from '../src/config.js';
import { createCoreServices } from '../src/core-services.js';
import { createErrorMiddleware, sendProblem } from '../src/http/error-middleware.js';
import { startHttpServer } from '../src/http/listen.js';
import { createRouter } from '../src/http/router.js';
import { loadSegmenter } from '../src/imaging/cutout/load-segmenter.js';
import { migrateDatabase } from '../src/migrate.js';
import { runProcess, waitForShutdownSignal } from '../src/process/lifecycle.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database-admin.js';
import { createDevRoutes } from './dev.routes.js';
import { seedDevData, TEST_LOGINS } from './seed.js';
import { createStandIns } from './stand-ins.js';

const JOB_CONCURRENCY = 2;
const SEGMENTER_THREAD_COUNT = 2;
const PREFLIGHT_CACHE_SECONDS = 7200;

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  DATA_DIRECTORY: fileURLToPath(new URL('../.data', import.meta.url)),
  LOG_LEVEL: 'warn',
  PORT: '4000',
};
const devConfigSchema = databaseConfigSchema.extend({
  DATA_DIRECTORY: z.string(),
  PORT: portSchema,
});

await runProcess(async () => {
  const config = readConfig(devConfigSchema, { ...DEFAULT_ENVIRONMENT, ...process.env });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const services = {
    ...(await createCoreServices({
      ...config,
      MEDIA_STORE: 'disk',
      MEDIA_DIRECTORY: join(config.DATA_DIRECTORY, 'media'),
    })),
    ...createStandIns((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`)),
    segmenter: await loadSegmenter({ threadCount: SEGMENTER_THREAD_COUNT }),
  };
  await migrateDatabase(services.database);
  await seedDevData(services);

  const app = express()
    // The browser preview has another origin. The phone needs no CORS.
    .use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS }))
    .use(createRouter(createDevRoutes(services), services))
    .use(createApp(services))
    .use(createErrorMiddleware(services.logger, sendProblem));
  const server = await startHttpServer(app, config.PORT);
  const tasks = startBackgroundTasks(services, JOB_CONCURRENCY);
  console.log(`Pleat API on http://localhost:${server.port}`);
  console.log(`Test logins: ${Object.values(TEST_LOGINS).join(', ')}. Their codes appear here.`);

  await waitForShutdownSignal();
  await Promise.all([server.close(), tasks.stop()]);
  await services.database.$client.end();
});
