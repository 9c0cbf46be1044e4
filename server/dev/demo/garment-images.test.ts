import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { decodeMask, decodePhoto } from '../../src/imaging/photo.js';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { createGarmentImageLoader } from './garment-images.js';

let cacheDirectory: string;

beforeEach(async () => {
  cacheDirectory = await createTemporaryDirectory();
});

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
