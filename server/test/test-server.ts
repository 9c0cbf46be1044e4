import request, { type Agent } from 'supertest';
import { setDevPlan, type DevPlan } from '../dev/dev-plans.js';
import { createStandIns, type StandIns } from '../dev/stand-ins.js';
import { createApp } from '../src/app.js';
import type { Database } from '../src/db/database.js';
import { startHttpServer } from '../src/http/listen.js';
import { runJobsUntilIdle } from '../src/modules/ai-jobs/job-runner.js';
import { createLogger } from '../src/process/logger.js';
import type { ApiServices, WorkerServices } from '../src/services.js';
import { FakeClock } from './fake-clock.js';
import { FixedClassifier } from './fixed-classifier.js';
import { FixedMaskSegmenter } from './fixed-mask-segmenter.js';
import { InMemoryMediaStore } from './in-memory-media-store.js';
import { createTestUser, type TestUser } from './test-user.js';

interface TestServices extends StandIns, WorkerServices {
  clock: FakeClock;
  mediaStore: InMemoryMediaStore;
  segmenter: FixedMaskSegmenter;
  classifier: FixedClassifier;
}

export type ServiceOverrides = Partial<ApiServices & WorkerServices>;

export interface TestServer {
  url: string;
  /** The default fakes, without the overrides. */
  services: TestServices;
  /** Sends requests without a session. */
  anonymous: Agent;
  createUser: (plan?: DevPlan) => Promise<TestUser>;
  setPlan: (user: TestUser, plan: DevPlan) => Promise<void>;
  /** No worker runs by itself, so a test decides what happens before and during a job. */
  runJobs: (overrides?: Partial<WorkerServices>) => Promise<void>;
  close: () => Promise<void>;
}

export async function startTestServer(
  database: Database,
  overrides: ServiceOverrides = {},
): Promise<TestServer> {
  const services: TestServices = {
    ...createStandIns(),
    database,
    clock: new FakeClock(),
    mediaStore: new InMemoryMediaStore(),
    segmenter: new FixedMaskSegmenter(),
    classifier: new FixedClassifier(),
    logger: createLogger(process.env.LOG_LEVEL === 'error' ? 'error' : 'silent'),
  };
  const effectiveServices = { ...services, ...overrides };
  const { port, close } = await startHttpServer(createApp(effectiveServices), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    services,
    anonymous: request(url),
    createUser: (plan) => createTestUser(effectiveServices, url, plan),
    setPlan: (user, plan) => setDevPlan(effectiveServices, user.id, plan),
    runJobs: (jobOverrides) => runJobsUntilIdle({ ...effectiveServices, ...jobOverrides }),
    close,
  };
}
