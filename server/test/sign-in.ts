import type { TestServer } from './test-server.js';
import { TestUser } from './test-user.js';

/** Returns the sign-in code that the server sent to `email`. */
export async function requestSignInCode(server: TestServer, email: string): Promise<string> {
  await server.anonymous.post('/auth/code').send({ email }).expect(204);
  return server.services.mailSender.getLatestCode(email) ?? '';
}

export async function signInWithCode(server: TestServer, email: string): Promise<TestUser> {
  const code = await requestSignInCode(server, email);
  const response = await server.anonymous.post('/auth/verify').send({ email, code }).expect(200);
  return new TestUser(server.url, response.body);
}
