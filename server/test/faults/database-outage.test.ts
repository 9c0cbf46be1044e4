import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { startBackgroundTasks } from '../../src/background-tasks.js';
import { connectDatabase, type Database } from '../../src/db/database.js';
import { createLogger } from '../../src/process/logger.js';
import { buildOutfit, createItem } from '../factories.js';
import { it as baseIt } from '../fixtures.js';
import { expireLeases } from '../job-leases.js';
import { startDatabaseProxy, type DatabaseProxy } from '../database-proxy.js';
import { buildMutation } from '../test-user.js';
import { waitUntil } from '../wait-until.js';
import { interruptWrite } from './blocked-queries.js';

const it = baseIt.extend<{ proxy: DatabaseProxy; proxiedDatabase: Database }>({
  proxy: async ({ testDatabase }, use) => use(await startDatabaseProxy(testDatabase.url)),
  proxiedDatabase: async ({ proxy }, use) => {
    const database = await connectDatabase({ url: proxy.url, logger: createLogger('silent') });
    await use(database);
    await database.$client.end();
  },
});

describe('an outage of the database', () => {
  it('makes /health return 503 until the database is reachable', async ({
    startServer,
    proxy,
    proxiedDatabase,
  }) => {
    const server = await startServer({ database: proxiedDatabase });

    proxy.disconnect();
    await server.anonymous.get('/health').expect(503);

    proxy.restore();
    await server.anonymous.get('/health').expect(200);
  });

  it('fails a sync in progress with 503, and its retry is applied', async ({
    startServer,
    testDatabase,
    proxy,
    proxiedDatabase,
  }) => {
    const user = await (await startServer({ database: proxiedDatabase })).createUser();
    const mutations = [buildMutation('outfit.create', randomUUID(), buildOutfit())];

    const response = await interruptWrite(
      testDatabase.database,
      user.id,
      () => user.post('/sync', { cursor: null, mutations }),
      proxy.disconnect,
    );
    proxy.restore();

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
    expect(await user.sync({ mutations })).toMatchObject({
      results: [{ status: 'applied' }],
      changes: [{ entity: 'outfit' }],
    });
  });

  it('does not stop the worker, which finishes the interrupted job', async ({
    server,
    subscriber,
    proxy,
    proxiedDatabase,
  }) => {
    const { database } = server.services;
    const itemId = await createItem(subscriber);
    const startWorker = async () => {
      const tasks = startBackgroundTasks({ ...server.services, database: proxiedDatabase }, 1);
      onTestFinished(tasks.stop);
    };

    await interruptWrite(database, subscriber.id, startWorker, proxy.disconnect);
    await waitUntil(async () => proxiedDatabase.$client.totalCount === 0);
    await expireLeases(database);
    proxy.restore();

    await waitUntil(
      async () => (await subscriber.getRow('item', itemId)).processingState !== 'processing',
    );
    expect(await subscriber.getRow('item', itemId)).toMatchObject({ processingState: 'done' });
  });
});
