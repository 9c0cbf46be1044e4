import { randomBytes, randomUUID } from 'node:crypto';
import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { InMemoryMediaStore } from '../../../../test/in-memory-media-store.js';
import { createTemporaryDirectory } from '../../../../test/temporary-directory.js';
import { DiskMediaStore } from './disk-media-store.js';
import type { MediaStore } from './media-store.js';
import { createS3Client, S3MediaStore } from './s3-media-store.js';

async function createS3Store(endpoint: string): Promise<MediaStore> {
  const bucket = `pleat-test-${randomUUID()}`;
  const options = {
    endpoint,
    bucket,
    region: 'us-east-1',
    accessKeyId: 'pleat',
    secretAccessKey: 'pleat',
  };
  const client = createS3Client(options);
  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  const store = new S3MediaStore(options);
  onTestFinished(async () => {
    await Promise.all(['a', 'ab'].map((directory) => store.deleteDirectory(directory)));
    await client.send(new DeleteBucketCommand({ Bucket: bucket }));
  });
  return store;
}

const stores: [string, () => Promise<MediaStore>][] = [
  ['InMemoryMediaStore', async () => new InMemoryMediaStore()],
  ['DiskMediaStore', async () => new DiskMediaStore(await createTemporaryDirectory())],
];
// CI starts a local S3 server and sets this variable.
const s3Endpoint = process.env.TEST_S3_ENDPOINT;
if (s3Endpoint) stores.push(['S3MediaStore', () => createS3Store(s3Endpoint)]);

describe.each(stores)('%s', (_name, createStore) => {
  it('returns the bytes that were put', async () => {
    const store = await createStore();
    const bytes = randomBytes(300_000);

    await store.put('a/b/full', bytes);

    expect((await store.get('a/b/full'))?.equals(bytes)).toBe(true);
  });

  it('returns null for a missing object', async () => {
    expect(await (await createStore()).get('a/b/full')).toBeNull();
  });

  it('keeps one whole version after concurrent writes', async () => {
    const store = await createStore();
    const versions = [randomBytes(200_000), randomBytes(100_000)];

    await Promise.all(versions.map((bytes) => store.put('a/b/full', bytes)));

    const stored = await store.get('a/b/full');
    expect(versions.some((bytes) => stored?.equals(bytes))).toBe(true);
  });

  it('deletes the objects at every depth of a directory', async () => {
    const store = await createStore();
    await store.put('a/b/full', Buffer.from('1'));
    await store.put('a/c', Buffer.from('2'));

    await store.deleteDirectory('a');

    expect([await store.get('a/b/full'), await store.get('a/c')]).toEqual([null, null]);
  });

  it('keeps a directory whose name has the deleted name as a prefix', async () => {
    const store = await createStore();
    await store.put('ab/full', Buffer.from('1'));

    await store.deleteDirectory('a');

    expect(await store.get('ab/full')).not.toBeNull();
  });
});
