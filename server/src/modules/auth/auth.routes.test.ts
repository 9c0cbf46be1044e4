import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import { TestUser } from '../../../test/test-user.js';
import { MINUTE_MS } from '../../units.js';
import { users } from '../account/user.table.js';
import { sessions, signInCodes } from './auth.table.js';

const EMAIL = 'owner@pleat.test';

async function requestCode(server: TestServer): Promise<string> {
  await server.anonymous.post('/auth/code').send({ email: EMAIL }).expect(204);
  return server.services.mailSender.getLatestCode(EMAIL) ?? '';
}

function verifyCode(server: TestServer, code: string, email = EMAIL) {
  return server.anonymous.post('/auth/verify').send({ email, code });
}

describe('POST /auth/code', () => {
  it('mails a code of six digits', async ({ server }) => {
    expect(await requestCode(server)).toMatch(/^\d{6}$/);
  });

  it('does not store the code', async ({ server }) => {
    const code = await requestCode(server);

    const [row] = await server.services.database.select().from(signInCodes);

    expect(Object.values(row)).not.toContain(code);
  });

  it('returns 400 for a malformed address', async ({ server }) => {
    const response = await server.anonymous.post('/auth/code').send({ email: 'owner' }).expect(400);

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates requests', async ({ server }) => {
    const { body } = await verifyCode(server, await requestCode(server)).expect(200);

    await new TestUser(server.url, body).get('/catalog').expect(200);
  });

  it('returns the same account for another case and padding of the address', async ({ server }) => {
    const first = await verifyCode(server, await requestCode(server));

    const second = await verifyCode(server, await requestCode(server), ' Owner@Pleat.TEST ');

    expect(second.body.user).toEqual(first.body.user);
  });

  it('accepts a code with spaces', async ({ server }) => {
    const code = await requestCode(server);

    await verifyCode(server, ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  it('refuses a code that was already used', async ({ server }) => {
    const code = await requestCode(server);
    await verifyCode(server, code);

    expect((await verifyCode(server, code)).body.code).toBe('invalid_code');
  });

  it("refuses another address's code", async ({ server }) => {
    await verifyCode(server, await requestCode(server), 'other@pleat.test').expect(400);
  });

  it('refuses a code after 10 minutes', async ({ server }) => {
    const code = await requestCode(server);

    server.services.clock.advance(10 * MINUTE_MS);

    await verifyCode(server, code).expect(400);
  });

  it.for([
    { wrongAttemptCount: 4, status: 200 },
    { wrongAttemptCount: 5, status: 400 },
  ])(
    'returns $status to the correct code after $wrongAttemptCount wrong attempts',
    async ({ wrongAttemptCount, status }, { server }) => {
      const code = await requestCode(server);
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () => verifyCode(server, 'wrong')),
      );

      await verifyCode(server, code).expect(status);
    },
  );
});

describe('sessions', () => {
  it('does not store the token', async ({ server, user }) => {
    const rows = await server.services.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(user.token);
  });

  it('returns unauthorized after sign-out', async ({ user }) => {
    await user.post('/auth/sign-out').expect(204);

    expect((await user.get('/catalog').expect(401)).body.code).toBe('unauthorized');
  });

  it("keeps the account's other sessions at sign-out", async ({ server }) => {
    const phone = await verifyCode(server, await requestCode(server));
    const tablet = await verifyCode(server, await requestCode(server));

    await new TestUser(server.url, phone.body).post('/auth/sign-out');

    await new TestUser(server.url, tablet.body).get('/catalog').expect(200);
  });

  it('returns account_deleted after the account is deleted', async ({ server, user }) => {
    await server.services.database.delete(users).where(eq(users.id, user.id));

    expect((await user.get('/catalog').expect(401)).body.code).toBe('account_deleted');
  });
});
