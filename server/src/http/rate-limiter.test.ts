import { describe, expect } from 'vitest';
import { createStandIns } from '../../dev/stand-ins.js';
import { it as baseIt } from '../../test/fixtures.js';
import type { TestServer } from '../../test/test-server.js';
import type { ApiSettings } from '../services.js';
import { PostgresRateLimiter, RATE_LIMITS } from './rate-limiter.js';

const it = baseIt.extend<{
  startLimitedServer: (settings?: Partial<ApiSettings>) => Promise<TestServer>;
}>({
  startLimitedServer: ({ startServer, testDatabase }, use) =>
    use((settings) =>
      startServer({
        rateLimiter: new PostgresRateLimiter(testDatabase.database),
        settings: { ...createStandIns().settings, ...settings },
      }),
    ),
});

function requestCode(server: TestServer, email = 'owner@pleat.test') {
  return server.anonymous.post('/auth/code').send({ email });
}

async function exhaustCodeLimit(server: TestServer): Promise<void> {
  for (let index = 0; index < RATE_LIMITS.codePerEmail.requestCount; index++) {
    await requestCode(server).expect(204);
  }
}

function requestNonce(server: TestServer, clientAddress: string) {
  return server.anonymous.post('/auth/nonce').set('X-Forwarded-For', clientAddress);
}

async function exhaustSignInLimit(server: TestServer, clientAddress: string): Promise<void> {
  for (let index = 0; index < RATE_LIMITS.signIn.requestCount; index++) {
    await requestNonce(server, clientAddress).expect(200);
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
    for (let index = 0; index < RATE_LIMITS.export.requestCount; index++) {
      await user.get('/account/export').expect(200);
    }

    await user.get('/account/export').expect(429);
    await otherUser.get('/account/export').expect(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async ({ startLimitedServer }) => {
    const server = await startLimitedServer();
    await exhaustSignInLimit(server, '192.0.2.1');

    await requestNonce(server, '192.0.2.2').expect(429);
  });

  it('counts the addresses of one IPv6 network together', async ({ startLimitedServer }) => {
    const server = await startLimitedServer({ trustedProxyCount: 1 });
    await exhaustSignInLimit(server, '2001:db8:0:1::1');

    await requestNonce(server, '2001:db8:0:2::2').expect(429);
    await requestNonce(server, '2001:db8:1::1').expect(200);
  });
});
