import { assert, describe, expect } from 'vitest';
import { createItem, createItems } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { expireLeases } from '../../../test/job-leases.js';
import { withUserLock } from '../sync/user-transaction.js';
import { claimNextJob } from './claim-job.js';
import { deferJob, enqueueJob, renewLease } from './job-queue.js';

describe('claimNextJob', () => {
  it("claims another user's job next during an import of 50 photos", async ({
    server,
    user,
    subscriber,
  }) => {
    await createItems(subscriber, 50);
    await claimNextJob(server.services.database);
    await createItem(user);

    expect(await claimNextJob(server.services.database)).toMatchObject({ userId: user.id });
  });

  it('alternates between users who both have jobs waiting', async ({
    server,
    user,
    subscriber,
  }) => {
    await createItems(subscriber, 2);
    await createItems(user, 2);

    const userIds = [];
    for (let index = 0; index < 4; index++)
      userIds.push((await claimNextJob(server.services.database))?.userId);

    expect(userIds).toEqual([subscriber.id, user.id, subscriber.id, user.id]);
  });

  it("does not claim an item's job while its earlier job runs", async ({ server, subscriber }) => {
    await subscriber.startJob({ kind: 'removeBg', itemId: await createItem(subscriber) });

    expect(await claimNextJob(server.services.database)).toMatchObject({ kind: 'analyze' });
    expect(await claimNextJob(server.services.database)).toBeUndefined();
  });

  it('skips a user whose queued jobs all wait for a running one', async ({
    server,
    user,
    subscriber,
  }) => {
    const { database } = server.services;
    await subscriber.startJob({ kind: 'removeBg', itemId: await createItem(subscriber) });
    await createItems(user, 2);
    await claimNextJob(database);
    await claimNextJob(database);

    expect(await claimNextJob(database)).toMatchObject({ userId: user.id });
  });

  it("claims a user's job without an item before their earlier item jobs", async ({
    server,
    user,
  }) => {
    await createItem(user);
    await withUserLock(server.services, user.id, (context) =>
      enqueueJob(context, { kind: 'suggest', input: {} }),
    );

    expect(await claimNextJob(server.services.database)).toMatchObject({ kind: 'suggest' });
  });

  it('claims an abandoned job before a queued one', async ({ server, user, subscriber }) => {
    const { database } = server.services;
    await createItem(user);
    await claimNextJob(database);
    await createItem(subscriber);

    await expireLeases(database);

    expect(await claimNextJob(database)).toMatchObject({ userId: user.id });
  });

  it('assigns each job to one of several concurrent workers', async ({ server, user }) => {
    const itemIds = await createItems(user, 5);

    const claimedJobs = await Promise.all(
      Array.from({ length: 8 }, () => claimNextJob(server.services.database)),
    );

    expect(claimedJobs.flatMap((job) => job?.itemId ?? []).sort()).toEqual(itemIds.sort());
  });

  it('claims a job again after its lease expires', async ({ server, user }) => {
    await createItem(user);
    const job = await claimNextJob(server.services.database);

    await expireLeases(server.services.database);

    expect(await claimNextJob(server.services.database)).toMatchObject({
      id: job?.id,
      attemptCount: 2,
    });
  });

  it('does not claim a job whose lease was renewed', async ({ server, user }) => {
    const { database } = server.services;
    await createItem(user);
    const job = await claimNextJob(database);
    assert(job);
    await expireLeases(database);

    await renewLease(database, job);

    expect(await claimNextJob(database)).toBeUndefined();
  });

  it('does not claim a job before its deferral ends', async ({ server, user }) => {
    const { database } = server.services;
    await createItem(user);
    const job = await claimNextJob(database);
    assert(job);

    await deferJob(database, job);

    expect(await claimNextJob(database)).toBeUndefined();
  });
});
