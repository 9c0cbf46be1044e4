import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.js';
import { requestSignInCode, signInWithCode } from '../../../test/sign-in.js';
import type { TestServer } from '../../../test/test-server.js';
import { TestUser } from '../../../test/test-user.js';
import { MINUTE_MS } from '../../units.js';
import { users } from '../account/user.table.js';
import { sessions, signInCodes } from './auth.table.js';

const EMAIL = 'owner@pleat.test';

function verifyCode(server: TestServer, code: string, email = EMAIL) {
  return server.anonymous.post('/auth/verify').send({ email, code });
}

describe('POST /auth/code', () => {
  it('sends a code of six digits', async ({ server }) => {
    expect(await requestSignInCode(server, EMAIL)).toMatch(/^\d{6}$/);
  });

  it('does not store the code', async ({ server }) => {
    const code = await requestSignInCode(server, EMAIL);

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
    const { body } = await verifyCode(server, await requestSignInCode(server, EMAIL)).expect(200);

    await new TestUser(server.url, body).get('/catalog').expect(200);
  });

  it('returns the same account for another case and padding of the address', async ({ server }) => {
    const first = await verifyCode(server, await requestSignInCode(server, EMAIL));

    const second = await verifyCode(
      server,
      await requestSignInCode(server, EMAIL),
      ' Owner@Pleat.TEST ',
    );

    expect(second.body.user).toEqual(first.body.user);
  });

  it('accepts a code with spaces', async ({ server }) => {
    const code = await requestSignInCode(server, EMAIL);

    await verifyCode(server, ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  it('rejects a code that was already used', async ({ server }) => {
    const code = await requestSignInCode(server, EMAIL);
    await verifyCode(server, code);

    expect((await verifyCode(server, code)).body.code).toBe('invalid_code');
  });

  it("rejects another address's code", async ({ server }) => {
    await verifyCode(server, await requestSignInCode(server, EMAIL), 'other@pleat.test').expect(
      400,
    );
  });

  it('rejects a code after 10 minutes', async ({ server }) => {
    const code = await requestSignInCode(server, EMAIL);

    server.services.clock.advance(10 * MINUTE_MS);

    await verifyCode(server, code).expect(400);
  });

  it.for([
    { failedAttemptCount: 4, status: 200 },
    { failedAttemptCount: 5, status: 400 },
  ])(
    'returns $status to the correct code after $failedAttemptCount failed attempts',
    async ({ failedAttemptCount, status }, { server }) => {
      const code = await requestSignInCode(server, EMAIL);
      await Promise.all(
        Array.from({ length: failedAttemptCount }, () => verifyCode(server, 'wrong')),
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
    const phone = await signInWithCode(server, EMAIL);
    const tablet = await signInWithCode(server, EMAIL);

    await phone.post('/auth/sign-out');

    await tablet.get('/catalog').expect(200);
  });

  it('returns account_deleted after the account is deleted', async ({ server, user }) => {
    await server.services.database.delete(users).where(eq(users.id, user.id));

    expect((await user.get('/catalog').expect(401)).body.code).toBe('account_deleted');
  });
});
