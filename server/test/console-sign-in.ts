import type { Response } from 'supertest';
import { setUserRole } from '../src/modules/account/user.service.js';
import { PageClient } from './page-client.js';
import type { TestServer } from './test-server.js';

export const MODERATOR_EMAIL = 'moderator@pleat.test';

/** Returns the response to the code. */
export async function signInToConsole(
  server: TestServer,
  client: PageClient,
  email: string,
): Promise<Response> {
  await client.get('/console/sign-in');
  await client.submit('/console/sign-in', { email });
  const code = server.services.mailSender.getLatestCode(email) ?? '';
  return client.submit('/console/verify', { email, code });
}

/** Returns a signed-in moderator's client, on the queue page. */
export async function openConsole(server: TestServer): Promise<PageClient> {
  await setUserRole(server.services.database, MODERATOR_EMAIL, 'moderator');
  const client = new PageClient(server.url);
  await signInToConsole(server, client, MODERATOR_EMAIL);
  await client.get('/console');
  return client;
}
