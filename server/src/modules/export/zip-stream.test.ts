import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createZipStream, type ZipEntry } from './zip-stream.js';

describe('createZipStream', () => {
  it('writes an archive that another library can read', async () => {
    async function* generateEntries(): AsyncIterable<ZipEntry> {
      yield { path: 'a.json', content: Buffer.from('{"name":"Ü"}'), shouldCompress: true };
      yield { path: 'photos/b.jpg', content: Buffer.from([1, 2, 3]), shouldCompress: false };
    }

    const files = unzipSync(await buffer(createZipStream(generateEntries())));

    expect(strFromU8(files['a.json'])).toBe('{"name":"Ü"}');
    expect([...files['photos/b.jpg']]).toEqual([1, 2, 3]);
  });

  it('takes an entry only when the consumer has read the previous ones', async () => {
    let entryCount = 0;
    async function* generateEntries(): AsyncIterable<ZipEntry> {
      for (; entryCount < 50; entryCount += 1) {
        yield { path: `${entryCount}.jpg`, content: Buffer.alloc(1e6), shouldCompress: false };
      }
    }

    await once(createZipStream(generateEntries()), 'readable');
    for (let turn = 0; turn < 100; turn += 1) await new Promise(setImmediate);

    expect(entryCount).toBeLessThan(5);
  });

  it('fails when an entry cannot be read', async () => {
    async function* generateEntries(): AsyncIterable<ZipEntry> {
      yield { path: 'a.jpg', content: Buffer.from([1]), shouldCompress: false };
      throw new Error('EIO');
    }

    await expect(buffer(createZipStream(generateEntries()))).rejects.toThrow('EIO');
  });
});
