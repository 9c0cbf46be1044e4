import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.js';
import { signInWithCode } from '../../../test/sign-in.js';
import type { TestServer } from '../../../test/test-server.js';
import { TestUser } from '../../../test/test-user.js';
import { sessions } from '../auth/auth.table.js';
import { createSessionToken } from '../auth/session-token.js';
import { users } from './user.table.js';

/** Has the effect of restoring a backup that is older than the account. */
async function restoreOlderBackup({ services }: TestServer, user: TestUser): Promise<void> {
  await services.database.delete(sessions).where(eq(sessions.userId, user.id));
  await services.database.delete(users).where(eq(users.id, user.id));
}

async function sendUnauthorizedSync(user: TestUser): Promise<void> {
  await user.post('/sync', { cursor: null, mutations: [] }).expect(401);
}

describe('an account that a restore has lost', () => {
  it('has its original id at the sign-in that follows a sync', async ({ server, user }) => {
    await restoreOlderBackup(server, user);

    await sendUnauthorizedSync(user);

    expect((await signInWithCode(server, user.email)).id).toBe(user.id);
  });

  it('does not accept its old token once it is recreated', async ({ server, user }) => {
    await restoreOlderBackup(server, user);
    await sendUnauthorizedSync(user);

    expect((await user.get('/catalog')).body).toMatchObject({ code: 'unauthorized' });
  });

  it('is not recreated by a token that another key signed', async ({ server, user }) => {
    await restoreOlderBackup(server, user);
    const token = await createSessionToken('another-key-of-at-least-32-characters', user);

    await sendUnauthorizedSync(new TestUser(server.url, { token, user }));

    expect(await server.services.database.$count(users)).toBe(0);
  });

  it('does not replace a newer account of its address', async ({ server, user }) => {
    await restoreOlderBackup(server, user);
    const newUser = await signInWithCode(server, user.email);

    await sendUnauthorizedSync(user);

    expect(await server.services.database.select().from(users)).toMatchObject([{ id: newUser.id }]);
  });
});

describe('a deleted account', () => {
  it('is not recreated by a token whose session a restore has lost', async ({ server, user }) => {
    await restoreOlderBackup(server, user);
    await sendUnauthorizedSync(user);
    await (await signInWithCode(server, user.email)).request('delete', '/account').expect(200);

    await sendUnauthorizedSync(user);

    expect((await signInWithCode(server, user.email)).id).not.toBe(user.id);
  });
});
