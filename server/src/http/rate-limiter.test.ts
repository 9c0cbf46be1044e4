import { describe, expect } from 'vitest';
import { it as baseIt } from '../../test/fixtures.js';
import type { TestServer } from '../../test/test-server.js';
import { PostgresRateLimiter, RATE_LIMITS } from './rate-limiter.js';

const it = baseIt.extend<{ startLimitedServer: () => Promise<TestServer> }>({
  startLimitedServer: ({ startServer, testDatabase }, use) =>
    use(() => startServer({ rateLimiter: new PostgresRateLimiter(testDatabase.database) })),
});

function requestCode(server: TestServer, email = 'owner@pleat.test') {
  return server.anonymous.post('/auth/code').send({ email });
}

async function exhaustCodeLimit(server: TestServer): Promise<void> {
  for (let index = 0; index < RATE_LIMITS.codePerEmail.requestCount; index++) {
    await requestCode(server).expect(204);
  }
}

describe('PostgresRateLimiter', () => {
  it('returns 429 with Retry-After when an address exceeds its code limit', async ({
    startLimitedServer,
  }) => {
    const server = await startLimitedServer();
    await exhaustCodeLimit(server);

    const response = await requestCode(server).expect(429).expect('Retry-After', /^\d+$/);

    expect(response.body.code).toBe('rate_limited');
  });

  it('counts each e-mail address separately', async ({ startLimitedServer }) => {
    const server = await startLimitedServer();
    await exhaustCodeLimit(server);

    await requestCode(server, 'other@pleat.test').expect(204);
  });

  it('shares its counts between API instances', async ({ startLimitedServer }) => {
    await exhaustCodeLimit(await startLimitedServer());

    await requestCode(await startLimitedServer()).expect(429);
  });

  it('limits a route per account', async ({ startLimitedServer }) => {
    const server = await startLimitedServer();
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await Promise.all(
      Array.from({ length: RATE_LIMITS.aiJob.requestCount }, () => user.post('/ai/jobs')),
    );

    await user.post('/ai/jobs').expect(429);
    await otherUser.post('/ai/jobs').expect(400);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async ({ startLimitedServer }) => {
    const server = await startLimitedServer();
    await Promise.all(
      Array.from({ length: RATE_LIMITS.signIn.requestCount }, () =>
        server.anonymous.post('/auth/verify'),
      ),
    );

    await server.anonymous.post('/auth/verify').set('X-Forwarded-For', '192.0.2.1').expect(429);
  });
});
