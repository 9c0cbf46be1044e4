// Dresses the mannequins in seeded outfits from a directory of labelled photos, for visual review.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCutout, GarmentNotFoundError } from '../src/imaging/cutout/create-cutout.js';
import { loadSegmenter } from '../src/imaging/cutout/load-segmenter.js';
import type { Segmenter } from '../src/imaging/cutout/segmenter.js';
import { renderModelPreview } from '../src/imaging/model-preview/render-model-preview.js';
import { decodePhoto } from '../src/imaging/photo.js';
import { renderPhoto } from '../src/imaging/render-photo.js';
import { resolveUserPath } from './imaging/arguments.js';
import { ENTRIES_PER_SHEET, writeContactSheet, type SheetEntry } from './previews/contact-sheet.js';
import { readGarments, sampleOutfits, type SampleOutfit } from './previews/sample-outfits.js';

const DEFAULT_SEED = '1';
const THREAD_COUNT = 2;

async function createCutoutPng(segmenter: Segmenter, bytes: Buffer): Promise<Buffer | null> {
  const photo = await decodePhoto(bytes);
  try {
    const { mask } = await createCutout(segmenter, photo);
    return (await renderPhoto(photo, { mask })).bytes;
  } catch (error) {
    if (error instanceof GarmentNotFoundError) return null;
    throw error;
  }
}

async function renderOutfit(
  segmenter: Segmenter,
  photoDirectory: string,
  { figure, tone, garments }: SampleOutfit,
): Promise<SheetEntry> {
  const photos = await Promise.all(
    garments.map(({ file }) => readFile(path.join(photoDirectory, file))),
  );
  const cutouts = await Promise.all(photos.map((photo) => createCutoutPng(segmenter, photo)));
  const pieces = garments.map((garment, index) => ({
    ...garment,
    cutout: cutouts[index] ?? photos[index],
  }));
  const { bytes, besideIndices } = await renderModelPreview({ figure, tone, pieces });
  const names = garments.map(
    ({ file }, index) =>
      `${path.parse(file).name}${besideIndices.includes(index) ? ' (beside)' : ''}`,
  );
  return { caption: names.join(', '), preview: bytes, photos };
}

const [photoArgument, outputArgument, seed = DEFAULT_SEED] = process.argv.slice(2);
if (!photoArgument || !outputArgument) {
  throw new Error('Usage: evaluate:previews <photo_directory> <output_directory> [<seed>]');
}
const [photoDirectory, outputDirectory] = [photoArgument, outputArgument].map(resolveUserPath);
await mkdir(outputDirectory, { recursive: true });
const segmenter = await loadSegmenter({ threadCount: THREAD_COUNT });

const entries: SheetEntry[] = [];
for (const outfit of sampleOutfits(await readGarments(photoDirectory), seed)) {
  const number = String(entries.length + 1).padStart(2, '0');
  const entry = await renderOutfit(segmenter, photoDirectory, outfit);
  await writeFile(path.join(outputDirectory, `preview-${number}.jpg`), entry.preview);
  console.log(`${number} ${outfit.figure}: ${entry.caption}`);
  entries.push({ ...entry, caption: `${number}: ${entry.caption}` });
}
for (let start = 0; start < entries.length; start += ENTRIES_PER_SHEET) {
  const filePath = path.join(outputDirectory, `sheet-${start / ENTRIES_PER_SHEET + 1}.jpg`);
  await writeContactSheet(entries.slice(start, start + ENTRIES_PER_SHEET), filePath);
}
