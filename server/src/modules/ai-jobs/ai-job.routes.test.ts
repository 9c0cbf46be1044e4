import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createItem, createItems } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';
import { jobs } from './job.table.js';

async function insertChargedJobs(
  server: TestServer,
  user: TestUser,
  jobCount: number,
): Promise<void> {
  const { database, clock } = server.services;
  const chargedMonth = (await user.sync()).entitlement.usageMonth;
  const job = {
    userId: user.id,
    kind: 'removeBg',
    state: 'done',
    input: {},
    chargedMonth,
    createdAt: clock.now(),
  } as const;
  await database.insert(jobs).values(Array.from({ length: jobCount }, () => job));
}

function postJob(user: TestUser, itemId: string) {
  return user.post('/ai/jobs', { kind: 'removeBg', itemId });
}

describe('POST /ai/jobs', () => {
  it.for(['free', 'expired'] as const)('returns 402 on the %s plan', async (plan, { server }) => {
    const user = await server.createUser(plan);

    const response = await postJob(user, await createItem(user)).expect(402);

    expect(response.body.code).toBe('subscription_required');
  });

  it('marks the item as processing', async ({ server, subscriber }) => {
    const itemId = await createItem(subscriber);
    await server.runJobs();
    const { cursor } = await subscriber.sync();

    await postJob(subscriber, itemId).expect(202);

    expect(await subscriber.pull(cursor)).toMatchObject([
      { row: { processingState: 'processing' } },
    ]);
  });

  it('returns 429 when the monthly job quota is exhausted', async ({ server, subscriber }) => {
    await insertChargedJobs(server, subscriber, 100);

    const response = await postJob(subscriber, await createItem(subscriber)).expect(429);

    expect(response.body.code).toBe('quota_exhausted');
  });

  it("does not count another account's jobs", async ({ server, subscriber }) => {
    await insertChargedJobs(server, await server.createUser('monthly'), 100);

    await postJob(subscriber, await createItem(subscriber)).expect(202);
  });

  it('accepts one of 20 concurrent requests for the last job', async ({ server, subscriber }) => {
    await insertChargedJobs(server, subscriber, 99);
    const itemIds = await createItems(subscriber, 20);

    const responses = await Promise.all(itemIds.map((itemId) => postJob(subscriber, itemId)));

    const statuses = responses.map((response) => response.status).sort();
    expect(statuses).toEqual([202, ...Array<number>(19).fill(429)]);
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(100);
  });

  it("resets the quota on the 1st in the user's time zone", async ({ server }) => {
    server.services.clock.set('2027-01-31T22:30:00Z');
    const subscriber = await server.createUser('monthly');
    await subscriber.sync({ timeZone: 'Europe/Amsterdam' });
    await insertChargedJobs(server, subscriber, 100);

    server.services.clock.set('2027-01-31T23:30:00Z');

    expect((await subscriber.sync()).entitlement).toMatchObject({
      usageMonth: '2027-02',
      usedJobCount: 0,
    });
  });

  it('ignores an unknown time zone', async ({ server, user }) => {
    server.services.clock.set('2027-01-31T23:30:00Z');

    expect((await user.sync({ timeZone: 'Mars/Olympus' })).entitlement.usageMonth).toBe('2027-01');
  });

  it('returns the existing job for a repeated id', async ({ server, subscriber }) => {
    const request = {
      id: randomUUID(),
      kind: 'removeBg' as const,
      itemId: await createItem(subscriber),
    };
    await subscriber.startJob(request);
    await server.runJobs();

    expect(await subscriber.startJob(request)).toMatchObject({ id: request.id, state: 'done' });
    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('does not charge a request that repeats a job in progress', async ({ subscriber }) => {
    const itemId = await createItem(subscriber);

    await postJob(subscriber, itemId);
    await postJob(subscriber, itemId);

    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it('keeps the charge after the item is deleted', async ({ server, subscriber }) => {
    const itemId = await createItem(subscriber);
    await postJob(subscriber, itemId);
    await server.runJobs();

    await subscriber.mutate('item.delete', itemId, {});

    expect((await subscriber.sync()).entitlement.usedJobCount).toBe(1);
  });

  it("returns 404 for another account's item", async ({ user, subscriber }) => {
    await postJob(subscriber, await createItem(user)).expect(404);
  });
});

describe('GET /ai/jobs/{id}', () => {
  it('returns the result of a finished job', async ({ server, subscriber }) => {
    const itemId = await createItem(subscriber);
    const { id } = await subscriber.startJob({ kind: 'removeBg', itemId });

    await server.runJobs();

    const { body } = await subscriber.get(`/ai/jobs/${id}`);
    expect(body).toEqual({
      id,
      kind: 'removeBg',
      state: 'done',
      progress: 1,
      error: null,
      result: { type: 'item', itemId },
    });
  });

  it("returns 404 for another account's job", async ({ user, subscriber }) => {
    const { id } = await subscriber.startJob({
      kind: 'removeBg',
      itemId: await createItem(subscriber),
    });

    await user.get(`/ai/jobs/${id}`).expect(404);
  });
});
