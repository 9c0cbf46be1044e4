import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createZipStream, type ZipEntry } from './zip-stream.js';

function createEntry(path: string, read: ZipEntry['read']): ZipEntry {
  return { path, read, shouldCompress: false };
}

describe('createZipStream', () => {
  it('writes an archive that another library can read', async () => {
    const stream = createZipStream([
      { path: 'a.json', shouldCompress: true, read: async () => '{"name":"Ü"}' },
      createEntry('photos/b.jpg', async () => Buffer.from([1, 2, 3])),
    ]);

    const files = unzipSync(await buffer(stream));

    expect(strFromU8(files['a.json'])).toBe('{"name":"Ü"}');
    expect([...files['photos/b.jpg']]).toEqual([1, 2, 3]);
  });

  it('reads an entry only when the consumer has taken the previous ones', async () => {
    let readCount = 0;
    const entries = Array.from({ length: 50 }, (_, index) =>
      createEntry(`${index}.jpg`, async () => {
        readCount += 1;
        return Buffer.alloc(1_000_000);
      }),
    );
    const stream = createZipStream(entries);

    await once(stream, 'readable');
    for (let turn = 0; turn < 100; turn += 1) await new Promise(setImmediate);

    expect(readCount).toBeLessThan(5);
  });

  it('fails when an entry cannot be read', async () => {
    const stream = createZipStream([createEntry('a.jpg', () => Promise.reject(new Error('EIO')))]);

    await expect(buffer(stream)).rejects.toThrow('EIO');
  });
});
