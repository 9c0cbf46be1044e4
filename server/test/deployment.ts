import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { systemClock } from '../src/clock.js';
import type { Database } from '../src/db/database.js';
import { ReleaseProcess, TEST_SECRET_KEY, type Environment } from './release-process.js';
import { createTestDatabase, type TestDatabase } from './test-database.js';
import { createTestUser, type TestUser } from './test-user.js';

export interface RunningApi {
  url: string;
  process: ReleaseProcess;
}

/** A database and a media directory, and the release processes that share them. */
export class Deployment {
  readonly database: Database;
  private readonly processes: ReleaseProcess[] = [];

  private constructor(
    private readonly testDatabase: TestDatabase,
    readonly mediaDirectory: string,
  ) {
    this.database = testDatabase.database;
  }

  /** Removes everything when `operation` ends, with or without an error. */
  static async run(operation: (deployment: Deployment) => Promise<void>): Promise<void> {
    const deployment = new Deployment(
      await createTestDatabase(),
      await mkdtemp(join(tmpdir(), 'pleat-media-')),
    );
    try {
      await operation(deployment);
    } finally {
      await Promise.all(deployment.processes.map((process) => process.kill()));
      await deployment.testDatabase.drop();
      await rm(deployment.mediaDirectory, { recursive: true, force: true });
    }
  }

  async startApi(): Promise<RunningApi> {
    const process = this.spawn('main');
    const { port } = z
      .object({ port: z.int() })
      .parse(JSON.parse(await process.waitUntilStarted()));
    return { url: `http://127.0.0.1:${port}`, process };
  }

  async startWorker(environment: Environment = {}): Promise<ReleaseProcess> {
    const process = this.spawn('worker', environment);
    await process.waitUntilStarted();
    return process;
  }

  createSubscriber(api: RunningApi): Promise<TestUser> {
    const settings = { secretKey: TEST_SECRET_KEY };
    return createTestUser(
      { database: this.database, clock: systemClock, settings },
      api.url,
      'monthly',
    );
  }

  private spawn(entryPoint: 'main' | 'worker', environment: Environment = {}): ReleaseProcess {
    const process = new ReleaseProcess(entryPoint, {
      DATABASE_URL: this.testDatabase.url,
      MEDIA_DIRECTORY: this.mediaDirectory,
      ...environment,
    });
    this.processes.push(process);
    return process;
  }
}
