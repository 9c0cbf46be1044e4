import { test } from 'vitest';
import { rateLimits } from '../src/http/rate-limit.table.js';
import { users } from '../src/modules/account/user.table.js';
import { createTestDatabase, type TestDatabase } from './test-database.js';
import { startTestServer, type ServiceOverrides, type TestServer } from './test-server.js';
import type { TestUser } from './test-user.js';

interface Fixtures {
  /** A real database, shared by the tests of one file. */
  testDatabase: TestDatabase;
  /** Starts a server in which `overrides` replace the default fakes. */
  startServer: (overrides?: ServiceOverrides) => Promise<TestServer>;
  server: TestServer;
  /** On the free plan. */
  user: TestUser;
  subscriber: TestUser;
}

/** Vitest's `it`, with fixtures that are created when a test names them in its parameter. */
export const it = test.extend<Fixtures>({
  testDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const testDatabase = await createTestDatabase();
      await use(testDatabase);
      await testDatabase.drop();
    },
    { scope: 'file' },
  ],
  startServer: async ({ testDatabase: { database } }, use) => {
    const servers: TestServer[] = [];
    await use(async (overrides) => {
      const server = await startTestServer(database, overrides);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
    await database.delete(users);
    await database.delete(rateLimits);
  },
  server: async ({ startServer }, use) => use(await startServer()),
  user: async ({ server }, use) => use(await server.createUser()),
  subscriber: async ({ server }, use) => use(await server.createUser('monthly')),
});
