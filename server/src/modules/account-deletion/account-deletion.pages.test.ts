import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.js';
import { PageClient } from '../../../test/page-client.js';
import type { TestServer } from '../../../test/test-server.js';

async function requestCode(server: TestServer, email: string): Promise<[PageClient, Response]> {
  const client = new PageClient(server.url);
  await client.get('/delete-account');
  return [client, await client.submit('/delete-account/code', { email })];
}

async function confirmDeletion(
  server: TestServer,
  email: string,
  code?: string,
): Promise<Response> {
  const [client] = await requestCode(server, email);
  const sentCode = server.services.mailSender.getLatestCode(email) ?? '';
  return client.submit('/delete-account/confirm', { email, code: code ?? sentCode });
}

describe('/delete-account', () => {
  it('deletes the account of the address that the code proves', async ({ server, user }) => {
    const response = await confirmDeletion(server, user.email);

    expect(response.text).toContain('Your account is deleted');
    expect((await user.get('/catalog')).body).toMatchObject({ code: 'account_deleted' });
  });

  it('keeps the account after an incorrect code', async ({ server, user }) => {
    const response = await confirmDeletion(server, user.email, 'abcdef');

    expect(response.status).toBe(400);
    await user.get('/catalog').expect(200);
  });

  it('warns about store billing before the deletion', async ({ server, user }) => {
    const [, response] = await requestCode(server, user.email);

    expect(response.text).toContain('keeps billing you');
  });

  it('reveals a missing account only after the code', async ({ server }) => {
    const [, codePage] = await requestCode(server, 'nobody@pleat.test');
    const resultPage = await confirmDeletion(server, 'nobody@pleat.test');

    expect(codePage.text).toContain('Confirm the deletion');
    expect(resultPage.text).toContain('Nothing to delete');
  });
});
