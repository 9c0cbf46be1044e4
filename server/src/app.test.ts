import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../test/fixtures.js';
import { signInWithCode } from '../test/sign-in.js';
import { createLogger } from './process/logger.js';

function createCapturingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

describe('errors', () => {
  it('returns a problem document for an unknown path', async ({ server }) => {
    const response = await server.anonymous
      .get('/unknown')
      .expect('Content-Type', /^application\/problem\+json/);

    expect(response.body).toMatchObject({ title: 'Not Found', status: 404, code: 'not_found' });
  });

  it('returns 400 for malformed JSON', async ({ user }) => {
    await user.request('post', '/sync').type('json').send('{').expect(400);
  });

  it('returns 400 for a malformed escape in the path', async ({ user }) => {
    await user.get('/media/%E0').expect(400);
  });

  it('returns 413 for a JSON body over the limit', async ({ server }) => {
    await server.anonymous
      .post('/auth/code')
      .send({ email: 'a'.repeat(101 * 1024) })
      .expect(413);
  });

  it("does not reveal an unexpected error's message", async ({ startServer }) => {
    const server = await startServer({
      rateLimiter: { consume: () => Promise.reject(new Error('internal detail')) },
    });

    const response = await server.anonymous.get('/health').expect(500);

    expect(response.text).not.toContain('internal detail');
  });
});

describe('logs', () => {
  it('contain no sign-in code, token, e-mail address or location', async ({ startServer }) => {
    const { lines, logger } = createCapturingLogger();
    const server = await startServer({ logger });
    const email = 'owner@pleat.test';
    const user = await signInWithCode(server, email);
    const code = server.services.mailSender.getLatestCode(email);

    await user.mutate('profile.update', 'profile', { homeLat: 52.3731, homeLon: 4.8922 });
    await user.get('/weather?lat=52.3731&lon=4.8922');

    expect(lines.join()).toContain('/auth/verify');
    expect(lines.join()).not.toMatch(
      new RegExp(`\\b${code}\\b|${user.token}|${email}|52\\.3731|4\\.8922`),
    );
  });

  it('contain a failed query without its parameters', async ({ testDatabase }) => {
    const { lines, logger } = createCapturingLogger();

    await testDatabase.database
      .execute(sql`select ${'52.3731'} from missing_table`)
      .catch((error: unknown) => logger.error({ error }, 'query failed'));

    expect(lines.join()).toContain('missing_table');
    expect(lines.join()).not.toContain('52.3731');
  });
});
