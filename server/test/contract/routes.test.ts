import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { FakeStoreGateway } from '../../dev/fake-store-gateway.js';
import {
  buildPieces,
  createCatalogRequest,
  createCollection,
  createItem,
  createOutfit,
  createPhoto,
} from '../factories.js';
import { it as baseIt } from '../fixtures.js';
import type { TestServer } from '../test-server.js';
import type { TestUser } from '../test-user.js';
import { OPERATIONS, type Operation } from './openapi-operations.js';
import {
  createRequestArbitrary,
  type GeneratedRequest,
  type KnownValues,
} from './request-arbitraries.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_PER_OPERATION = 60;
const SYNC_REQUEST_COUNT = 400;
const PRIVATE_NAME = 'Private name';

// A store that is not configured answers 503 to any request, valid or not.
const storeGateways = {
  apple: new FakeStoreGateway('apple'),
  google: new FakeStoreGateway('google'),
};
const it = baseIt.extend<{ server: TestServer }>({
  server: async ({ startServer }, use) => use(await startServer({ storeGateways })),
});

const PROTECTED_OPERATIONS = OPERATIONS.filter((operation) => operation.security.length > 0);

async function createWardrobe(user: TestUser): Promise<KnownValues> {
  const name = PRIVATE_NAME;
  const mediaKey = await user.upload(await createPhoto());
  const itemId = await createItem(user, { name, originalPhotoKey: mediaKey });
  const outfitId = await createOutfit(user, { name, pieces: buildPieces([itemId]) });
  const job = await user.startJob({ kind: 'removeBg', itemId });
  const ids = [
    itemId,
    outfitId,
    job.id,
    await createCollection(user, { name }),
    await createCatalogRequest(user, name),
  ];
  return { ids, mediaKey };
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // Unlike encodeURIComponent, this accepts an unpaired surrogate.
  return new URLSearchParams({ value: text }).toString().slice('value='.length);
}

function sendRequest(
  user: TestUser,
  operation: Operation,
  { parameters, body }: GeneratedRequest,
): Promise<Response> {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeParameter(parameters[name]),
  );
  const query = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}=${encodeParameter(parameters[name])}`);
  return user
    .request(operation.method, `${path}?${query.join('&')}`)
    .type('json')
    .send(JSON.stringify(body));
}

function generateRequests(operation: Operation, knownValues: KnownValues): GeneratedRequest[] {
  const hasInput = operation.parameters ?? operation.requestBody;
  const requestCount = operation.path === '/sync' ? SYNC_REQUEST_COUNT : REQUESTS_PER_OPERATION;
  return fc.sample(createRequestArbitrary(operation, knownValues), {
    seed: SEED,
    numRuns: hasInput ? requestCount : 1,
  });
}

describe('generated requests', { timeout: 240_000 }, () => {
  it.for(OPERATIONS)('$method $path never returns 5xx', async (operation, { subscriber }) => {
    for (const request of generateRequests(operation, await createWardrobe(subscriber))) {
      const { status } = await sendRequest(subscriber, operation, request);

      expect(status, JSON.stringify(request)).toBeLessThan(500);
    }
  });

  it.for(['jpeg', 'png'] as const)(
    'POST /media stores a readable image or rejects a damaged %s',
    async (format, { user }) => {
      const image = await sharp(await createPhoto())
        .toFormat(format)
        .toBuffer();
      const damageArbitrary = fc.record({ index: fc.nat(image.length - 1), byte: fc.nat(255) });

      for (const { index, byte } of fc.sample(damageArbitrary, {
        seed: SEED,
        numRuns: REQUESTS_PER_OPERATION,
      })) {
        const response = await user.postMedia(Buffer.from(image).fill(byte, index, index + 1));

        expect(response.status, `byte ${index} = ${byte}`).toBeLessThan(500);
        if (response.ok) await user.download(response.body.key, 'canvas');
      }
    },
  );

  it.for(PROTECTED_OPERATIONS)(
    "$method $path neither reads nor changes another account's data",
    async (operation, { server, subscriber: owner }) => {
      const requests = generateRequests(operation, await createWardrobe(owner));
      const stateBefore = await owner.sync();
      const otherUser = await server.createUser('monthly');

      for (const request of requests) {
        const response = await sendRequest(otherUser, operation, request);

        expect(response.text ?? '').not.toContain(PRIVATE_NAME);
        if (operation.path.includes('{')) expect(response.ok, JSON.stringify(request)).toBe(false);
      }
      expect(await owner.sync()).toEqual(stateBefore);
    },
  );
});

describe('authentication', () => {
  it.for(PROTECTED_OPERATIONS)(
    '$method $path returns 401 without a valid token',
    async ({ method, path }, { server }) => {
      const concretePath = path.replace(/\{\w+\}/g, randomUUID());

      await server.anonymous[method](concretePath).expect(401);
      await server.anonymous[method](concretePath).auth('unknown', { type: 'bearer' }).expect(401);
    },
  );

  it('is optional only for sign-in, store notifications and the health check', () => {
    const publicPaths = OPERATIONS.filter((operation) => operation.security.length === 0).map(
      (operation) => operation.path,
    );

    expect(
      publicPaths.filter((path) => !/^\/(auth\/|billing\/notifications\/|health$)/.test(path)),
    ).toEqual([]);
  });
});
