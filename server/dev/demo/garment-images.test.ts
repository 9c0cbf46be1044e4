import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { decodeMask, decodePhoto } from '../../src/imaging/photo.js';
import { createGarmentImageLoader } from './garment-images.js';

let cacheDirectory: string;

beforeEach(async () => {
  cacheDirectory = await mkdtemp(join(tmpdir(), 'garment-images-'));
});
afterEach(() => rm(cacheDirectory, { recursive: true }));

it('renders a transparent photo whose alpha channel equals the mask', async () => {
  const { photo, mask } = await createGarmentImageLoader(cacheDirectory)('whiteTee');

  const { ownMask } = await decodePhoto(photo);
  const { alpha } = await decodeMask(mask);
  expect(ownMask && Buffer.compare(ownMask.alpha, alpha)).toBe(0);
});

it('reads a rendered garment from the cache directory', async () => {
  await createGarmentImageLoader(cacheDirectory)('whiteTee');
  for (const fileName of await readdir(cacheDirectory))
    await writeFile(join(cacheDirectory, fileName), 'cached');

  const { photo } = await createGarmentImageLoader(cacheDirectory)('whiteTee');

  expect(photo.toString()).toBe('cached');
});
