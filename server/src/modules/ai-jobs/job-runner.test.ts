import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { createItem, createPhoto } from '../../../test/factories.js';
import { it as baseIt } from '../../../test/fixtures.js';
import { DISK_FULL_ERROR } from '../../../test/in-memory-media-store.js';
import { expireDeferrals, expireLeases } from '../../../test/job-leases.js';
import type { TestServer } from '../../../test/test-server.js';
import { users } from '../account/user.table.js';
import { claimNextJob } from './claim-job.js';
import { MAX_DEFERRED_JOB_AGE_MS, runNextJob } from './job-runner.js';

const it = baseIt.extend<{ queuedJob: { itemId: string; jobId: string } }>({
  // A background removal, as the only job in the queue.
  queuedJob: async ({ server, subscriber }, use) => {
    const itemId = await createItem(subscriber);
    await server.runJobs();
    const job = await subscriber.startJob({ kind: 'removeBg', itemId });
    await use({ itemId, jobId: job.id });
  },
});

/** Calls `interruption` in the middle of the first job that segments a photo. */
function runJobsWithInterruption(
  server: TestServer,
  interruption: () => Promise<unknown>,
): Promise<void> {
  let pendingInterruption: typeof interruption | undefined = interruption;
  return server.runJobs({
    segmenter: {
      async segment(photo) {
        const interrupt = pendingInterruption;
        pendingInterruption = undefined;
        await interrupt?.();
        return server.services.segmenter.segment(photo);
      },
    },
  });
}

const rejectWithError = () => Promise.reject(new Error('crashed'));

describe('a failed job', () => {
  it('marks the item failed and keeps its original photo', async ({
    server,
    subscriber,
    queuedJob,
  }) => {
    await runJobsWithInterruption(server, rejectWithError);

    expect(await subscriber.getRow('item', queuedJob.itemId)).toMatchObject({
      processingState: 'failed',
      processingError: 'removeBg',
      processedPhotoKey: null,
    });
  });

  it('leaves its item done when a queued duplicate succeeds', async ({
    server,
    subscriber,
    queuedJob: { itemId },
  }) => {
    await subscriber.startJob({ kind: 'removeBg', itemId });

    await runJobsWithInterruption(server, rejectWithError);

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      processingState: 'done',
      isBackgroundRemoved: true,
    });
  });

  it('is refunded', async ({ server, subscriber, queuedJob }) => {
    await runJobsWithInterruption(server, rejectWithError);

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({
      state: 'failed',
      error: 'processing_failed',
    });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(0);
  });

  it('is charged once when its retry succeeds', async ({
    server,
    subscriber,
    queuedJob: { itemId },
  }) => {
    await runJobsWithInterruption(server, rejectWithError);

    await subscriber.startJob({ kind: 'removeBg', itemId });
    await server.runJobs();

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      processingState: 'done',
      processingError: null,
    });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });
});

describe('a job that never finishes', () => {
  it('fails at the timeout and is refunded', async ({ server, subscriber, queuedJob }) => {
    const segmenter = { segment: () => new Promise<never>(() => undefined) };

    await runNextJob({ ...server.services, segmenter }, 1);

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ error: 'processing_failed' });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(0);
  });
});

describe('a job during an outage of the media store', () => {
  it('returns to the queue', async ({ server, subscriber, queuedJob }) => {
    server.services.mediaStore.writeError = DISK_FULL_ERROR;

    await runNextJob(server.services);

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ state: 'queued' });
  });

  it('succeeds after more deferrals than the attempt limit', async ({
    server,
    subscriber,
    queuedJob,
  }) => {
    const { database, mediaStore } = server.services;
    mediaStore.writeError = DISK_FULL_ERROR;
    for (let deferralCount = 0; deferralCount < 3; deferralCount++) {
      await runNextJob(server.services);
      await expireDeferrals(database);
    }
    mediaStore.writeError = null;

    await server.runJobs();

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ state: 'done' });
  });

  it('fails when it has reached the maximum age', async ({ server, subscriber, queuedJob }) => {
    server.services.mediaStore.writeError = DISK_FULL_ERROR;
    server.services.clock.advance(MAX_DEFERRED_JOB_AGE_MS);

    await runNextJob(server.services);

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ error: 'processing_failed' });
  });
});

describe('a change during a job', () => {
  it('keeps an edit of the item', async ({ server, subscriber, queuedJob: { itemId } }) => {
    await runJobsWithInterruption(server, () =>
      subscriber.mutate('item.update', itemId, { name: 'Edited' }),
    );

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      name: 'Edited',
      isBackgroundRemoved: true,
    });
  });

  it('discards the result when the photo is replaced', async ({
    server,
    subscriber,
    queuedJob: { itemId },
  }) => {
    const photo = {
      originalPhotoKey: await subscriber.upload(await createPhoto('blue')),
      originalAspectRatio: 1,
    };

    await runJobsWithInterruption(server, () =>
      subscriber.mutate('item.replacePhoto', itemId, photo),
    );

    expect(await subscriber.getRow('item', itemId)).toMatchObject({
      processingState: 'done',
      processedPhotoKey: null,
    });
  });

  it('refunds the job when the item is deleted', async ({ server, subscriber, queuedJob }) => {
    await runJobsWithInterruption(server, () =>
      subscriber.mutate('item.delete', queuedJob.itemId, {}),
    );

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ error: 'source_changed' });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(0);
  });

  it('ends without an error when the account is deleted', async ({
    server,
    subscriber,
    queuedJob,
  }) => {
    const deleteAccount = () =>
      server.services.database.delete(users).where(eq(users.id, subscriber.id));

    await runJobsWithInterruption(server, deleteAccount);

    await subscriber.get(`/ai/jobs/${queuedJob.jobId}`).expect(401);
  });
});

describe('an abandoned job', () => {
  it('fails after it has lost its lease twice', async ({ server, subscriber, queuedJob }) => {
    for (let attempt = 0; attempt < 2; attempt++) {
      await claimNextJob(server.services.database);
      await expireLeases(server.services.database);
    }

    await server.runJobs();

    expect(await subscriber.getRow('item', queuedJob.itemId)).toMatchObject({
      processingState: 'failed',
    });
  });

  it('is not finished by the worker that lost it', async ({ server, subscriber, queuedJob }) => {
    await runJobsWithInterruption(server, async () => {
      await expireLeases(server.services.database);
      await claimNextJob(server.services.database);
    });

    expect(await subscriber.getJob(queuedJob.jobId)).toMatchObject({ state: 'running' });
  });
});
