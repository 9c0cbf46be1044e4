import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { DemoGarmentKey } from './demo-garments.js';
import { createGarmentSvg, renderGarmentSvg } from './render-garment.js';

/** Returns PNGs: the transparent garment, and its alpha channel in greyscale. */
export type GarmentImageLoader = (key: DemoGarmentKey) => Promise<{ photo: Buffer; mask: Buffer }>;

async function readOrCreateFile(
  path: string,
  createContent: () => Promise<Buffer>,
): Promise<Buffer> {
  if (existsSync(path)) return readFile(path);
  const content = await createContent();
  // The rename is atomic, so a concurrent or later seed never reads a partial file.
  const temporaryPath = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path);
  return content;
}

/** Caches by the hash of the SVG, so only a new or changed drawing is rendered. */
export function createGarmentImageLoader(cacheDirectory: string): GarmentImageLoader {
  return async (key) => {
    const svg = createGarmentSvg(key);
    const pathPrefix = join(
      cacheDirectory,
      `${key}-${createHash('sha1').update(svg).digest('hex')}`,
    );
    const photo = await readOrCreateFile(`${pathPrefix}.png`, () => renderGarmentSvg(svg));
    const mask = await readOrCreateFile(`${pathPrefix}-mask.png`, () =>
      sharp(photo).extractChannel('alpha').png().toBuffer(),
    );
    return { photo, mask };
  };
}
