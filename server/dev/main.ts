import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { startBackgroundTasks } from '../src/background-tasks.js';
import { createErrorMiddleware, sendProblem } from '../src/http/error-middleware.js';
import { startHttpServer } from '../src/http/listen.js';
import { createRouter } from '../src/http/router.js';
import { runProcess, waitForShutdownSignal } from '../src/process/lifecycle.js';
import { createDemoClosetRoute } from './demo/demo-closet.routes.js';
import { createGarmentImageLoader } from './demo/garment-images.js';
import { createDevServices, DEFAULT_DATA_DIRECTORY, readDevConfig } from './dev-services.js';
import { createDevRoutes } from './dev.routes.js';
import { seedPhotos } from './photo-import/seed-photos.js';
import { seedDevData, TEST_LOGINS } from './seed.js';

const JOB_CONCURRENCY = 2;
const PREFLIGHT_CACHE_SECONDS = 7200;
// The cache is keyed by content, so servers with different values of DATA_DIRECTORY share it.
const GARMENT_CACHE_DIRECTORY = join(DEFAULT_DATA_DIRECTORY, 'demo-garments');

await runProcess(async () => {
  const config = readDevConfig();
  const services = await createDevServices(config);
  const loadGarmentImages = createGarmentImageLoader(GARMENT_CACHE_DIRECTORY);
  console.log('Seeding the test logins. The first start also renders the demo garments.');
  await seedDevData(services, loadGarmentImages);
  if (config.SEED_PHOTO_DIRECTORY) await seedPhotos(services, config.SEED_PHOTO_DIRECTORY);

  const app = express()
    // The browser preview has another origin. The phone needs no CORS.
    .use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS }))
    .use(
      createRouter(
        [...createDevRoutes(services), createDemoClosetRoute(loadGarmentImages)],
        services,
      ),
    )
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
