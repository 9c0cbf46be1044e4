import { describe, expect } from 'vitest';
import { MODERATOR_EMAIL, openConsole, signInToConsole } from '../../../test/console-sign-in.js';
import { createCatalogRequest } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { PageClient } from '../../../test/page-client.js';
import { SESSION_COOKIE_NAME } from '../../pages/cookies.js';
import { setUserRole } from '../account/user.service.js';
import { SESSION_LIFETIME_MS } from './console-session.js';

describe('console access', () => {
  it.for(['/console', '/console/catalog', '/console/history'])(
    'redirects %s to sign-in without a session',
    async (path, { server }) => {
      await server.anonymous.get(path).expect(303).expect('Location', '/console/sign-in');
    },
  );

  it('sets an HttpOnly, Secure and SameSite session cookie', async ({ server }) => {
    await setUserRole(server.services.database, MODERATOR_EMAIL, 'moderator');

    const response = await signInToConsole(server, new PageClient(server.url), MODERATOR_EMAIL);

    expect(response.get('Set-Cookie')).toContainEqual(
      expect.stringMatching(/^pleat_session=.*HttpOnly; Secure; SameSite=Lax/),
    );
  });

  it('shows the code form again after an incorrect code', async ({ server }) => {
    const client = new PageClient(server.url);
    await client.get('/console/sign-in');

    const response = await client.submit('/console/verify', { email: MODERATOR_EMAIL, code: '1' });

    expect(response.status).toBe(400);
    expect(response.text).toMatch(/name="code".*it has expired/s);
  });

  it("returns 403 to a wardrobe owner's correct code", async ({ server, user }) => {
    const response = await signInToConsole(server, new PageClient(server.url), user.email);

    expect(response.status).toBe(403);
  });

  it("returns 403 to a wardrobe owner's bearer token", async ({ user }) => {
    await user.get('/console').expect(403);
  });

  it("returns 403 to a wardrobe owner's token in the session cookie", async ({ server, user }) => {
    const client = new PageClient(server.url);
    client.cookies.set(SESSION_COOKIE_NAME, user.token);

    expect((await client.get('/console')).status).toBe(403);
  });

  it('returns 403 once the role is revoked', async ({ server }) => {
    const client = await openConsole(server);

    await setUserRole(server.services.database, MODERATOR_EMAIL, 'owner');

    expect((await client.get('/console')).status).toBe(403);
  });

  it('requires a new sign-in after the session lifetime', async ({ server }) => {
    const client = await openConsole(server);

    server.services.clock.advance(SESSION_LIFETIME_MS + 1);

    expect((await client.get('/console')).get('Location')).toBe('/console/sign-in');
  });

  it('revokes the session at sign-out', async ({ server }) => {
    const client = await openConsole(server);
    const token = client.cookies.get(SESSION_COOKIE_NAME) ?? '';

    await client.submit('/console/sign-out');
    client.cookies.set(SESSION_COOKIE_NAME, token);

    expect((await client.get('/console')).get('Location')).toBe('/console/sign-in');
  });
});

describe('CSRF protection', () => {
  it('rejects a decision without the token', async ({ server, user }) => {
    const requestId = await createCatalogRequest(user, 'Nordhaven');
    const client = await openConsole(server);

    const response = await client.submit('/console/decisions', {
      action: 'reject',
      kind: 'brand',
      name: 'Nordhaven',
      csrfToken: '',
    });

    expect(response.status).toBe(403);
    expect(await user.getRow('catalogRequest', requestId)).toMatchObject({ status: 'pending' });
  });

  it("rejects another session's token", async ({ server }) => {
    const client = await openConsole(server);
    const otherClient = await openConsole(server);
    client.cookies.set(SESSION_COOKIE_NAME, otherClient.cookies.get(SESSION_COOKIE_NAME) ?? '');

    expect((await client.submit('/console/sign-out')).status).toBe(403);
  });
});
