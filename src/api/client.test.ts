import { createProblemResponse, FakeApi } from '../../test/fakes/FakeApi';
import type { Services } from '../services/Services';
import { createApiClient, readBody } from './client';
import { ApiError, isRefusal, NetworkError } from './errors';

const apiUrl = 'http://api.test';

describe('createApiClient', () => {
  it('rejects with the code of a problem document', async () => {
    const { fetch } = new FakeApi().handle('GET /catalog', () =>
      createProblemResponse(401, 'account_deleted'),
    );
    await expect(createApiClient({ apiUrl, fetch }).GET('/catalog')).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  it("rejects without a code when a proxy's page answers", async () => {
    const { fetch } = new FakeApi().handle(
      'GET /catalog',
      () => new Response('<html>', { status: 502 }),
    );
    await expect(createApiClient({ apiUrl, fetch }).GET('/catalog')).rejects.toMatchObject({
      status: 502,
      code: null,
    });
  });

  it('rejects with a timeout when the server does not answer', async () => {
    const fetch: Services['fetch'] = (_request, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject));
    const api = createApiClient({ apiUrl, fetch }, { timeoutMs: 1 });
    await expect(api.GET('/catalog')).rejects.toMatchObject({
      name: 'NetworkError',
      isTimeout: true,
    });
  });
});

describe('readBody', () => {
  it('rejects with NetworkError when the connection drops during the body', async () => {
    const body = new ReadableStream({ pull: (stream) => stream.error(new Error('terminated')) });
    const { fetch } = new FakeApi().handle('GET /catalog', () => new Response(body));

    await expect(readBody(createApiClient({ apiUrl, fetch }).GET('/catalog'))).rejects.toThrow(
      NetworkError,
    );
  });
});

describe('isRefusal', () => {
  it.each([
    [413, 'payload_too_large', true],
    [402, 'subscription_required', true],
    [429, 'quota_exhausted', true],
    [429, 'rate_limited', false],
    [401, 'unauthorized', false],
    [503, 'service_unavailable', false],
  ] as const)('for %d %s returns %s', (status, code, expected) => {
    expect(isRefusal(new ApiError(status, code, ''))).toBe(expected);
  });
});
