import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEMO_GARMENT_KEYS, type DemoGarmentKey } from './demo-garments.js';
import { createGarmentSvg, renderGarmentSvg } from './render-garment.js';

const PHOTO_COUNT = 20;
const GARMENT_SIZE = 720;
const BACKDROP = { width: 900, height: 1200, channels: 3, background: '#b9a58c' } as const;

/** Stands in for a camera photo: the garment on an opaque backdrop. */
async function writeGarmentPhoto(key: DemoGarmentKey, outputDirectory: string): Promise<void> {
  await sharp({ create: BACKDROP })
    .composite([{ input: await renderGarmentSvg(createGarmentSvg(key, GARMENT_SIZE)) }])
    .jpeg()
    .toFile(path.join(outputDirectory, `${key}.jpg`));
}

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error('Usage: write-garment-photos.ts <output_directory>');
await mkdir(outputDirectory, { recursive: true });
for (const key of DEMO_GARMENT_KEYS.slice(0, PHOTO_COUNT))
  await writeGarmentPhoto(key, outputDirectory);
