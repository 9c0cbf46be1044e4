import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { jobs } from '../../src/modules/ai-jobs/job.table.js';
import { media } from '../../src/modules/media/media.table.js';
import { Deployment } from '../deployment.js';
import { buildOutfit, createItem, createItems, createPhoto } from '../factories.js';
import { expireLeases } from '../job-leases.js';
import type { ReleaseProcess } from '../release-process.js';
import { buildMutation, type TestUser } from '../test-user.js';
import { waitUntil } from '../wait-until.js';
import { interruptWrite } from './blocked-queries.js';

const it = test.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  deployment: ({}, use) => Deployment.run(use),
});

// Each test starts several Node processes, which compile the sources first.
const SLOW_TEST_OPTIONS = { timeout: 240_000 };

/** Has a mask of its own, so the outcome does not depend on the segmentation model. */
async function createTransparentPhoto(): Promise<Buffer> {
  return sharp(await createPhoto())
    .ensureAlpha()
    .extend({ top: 40, background: '#00000000' })
    .png()
    .toBuffer();
}

function waitUntilProcessed(user: TestUser): Promise<void> {
  return waitUntil(async () => {
    const changes = await user.pull();
    return !changes.some(
      (change) => change.entity === 'item' && change.row?.processingState === 'processing',
    );
  });
}

/** Starts a worker, and sends it `signal` when it is about to commit the user's next job. */
async function signalWorkerDuringJob(
  deployment: Deployment,
  user: TestUser,
  signal: NodeJS.Signals,
): Promise<ReleaseProcess> {
  let worker: Promise<ReleaseProcess>;
  return interruptWrite(
    deployment.database,
    user.id,
    () => (worker = deployment.startWorker()),
    async () => (await worker).sendSignal(signal),
  );
}

describe('a killed process', SLOW_TEST_OPTIONS, () => {
  it('has its job finished by another worker, and charged once', async ({ deployment }) => {
    const user = await deployment.createSubscriber(await deployment.startApi());
    const itemId = await createItem(user, {
      originalPhotoKey: await user.upload(await createTransparentPhoto()),
    });
    await deployment.database.delete(jobs);
    const job = await user.startJob({ kind: 'removeBg', itemId });
    await (
      await signalWorkerDuringJob(deployment, user, 'SIGKILL')
    ).exit;

    await expireLeases(deployment.database);
    await deployment.startWorker();
    await waitUntilProcessed(user);

    expect(await user.getJob(job.id)).toMatchObject({ state: 'done' });
    expect((await user.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('records no partial upload, and another API accepts the retry', async ({ deployment }) => {
    const [api, otherApi] = await Promise.all([deployment.startApi(), deployment.startApi()]);
    const user = await deployment.createSubscriber(api);
    const photo = await createPhoto();
    const upload = request(`${api.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
        Expect: '100-continue',
      },
    });
    await once(upload, 'continue');
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(photo.subarray(0, photo.length / 2));

    await Promise.all([once(upload, 'error'), api.process.kill()]);

    expect(await deployment.database.$count(media)).toBe(0);
    await user.connectTo(otherApi.url).postMedia(photo).expect(201);
  });
});

describe('SIGTERM', SLOW_TEST_OPTIONS, () => {
  it('lets the API finish a request in progress', async ({ deployment }) => {
    const api = await deployment.startApi();
    const user = await deployment.createSubscriber(api);

    const result = await interruptWrite(
      deployment.database,
      user.id,
      () => user.mutate('outfit.create', randomUUID(), buildOutfit()),
      () => api.process.sendSignal('SIGTERM'),
    );

    expect(result.status).toBe('applied');
    expect(await api.process.exit).toMatchObject({ code: 0 });
  });

  it('lets the worker finish its job and take no other', async ({ deployment }) => {
    const user = await deployment.createSubscriber(await deployment.startApi());
    await createItems(user, 2);

    const worker = await signalWorkerDuringJob(deployment, user, 'SIGTERM');

    expect(await worker.exit).toMatchObject({ code: 0 });
    expect(
      await deployment.database.select().from(jobs).orderBy(jobs.insertionOrder),
    ).toMatchObject([{ state: 'done' }, { state: 'queued' }]);
  });
});

describe('two API processes and two workers', SLOW_TEST_OPTIONS, () => {
  it('apply a mutation that both APIs receive once, and run each job once', async ({
    deployment,
  }) => {
    const apis = await Promise.all([deployment.startApi(), deployment.startApi()]);
    await Promise.all([deployment.startWorker(), deployment.startWorker()]);
    const user = await deployment.createSubscriber(apis[0]);
    const clients = apis.map((api) => user.connectTo(api.url));
    const itemIds = await createItems(user, 8);
    const mutations = itemIds.map((id) => buildMutation('item.setPhotoOptions', id, {}));

    await Promise.all(clients.map((client) => client.applyAll(mutations)));
    await waitUntilProcessed(clients[1]);

    // Each item has its analysis and one rendering.
    const rows = await deployment.database
      .select({ state: jobs.state, attemptCount: jobs.attemptCount })
      .from(jobs);
    expect(rows).toEqual(Array.from({ length: 16 }, () => ({ state: 'done', attemptCount: 1 })));
  });
});
