// Runs the production pipeline on a directory, and writes untrimmed PNGs, sheets and results.json.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getColorName } from '../src/imaging/colors/color-name.js';
import { applyMask } from '../src/imaging/cutout/apply-mask.js';
import { GarmentNotFoundError } from '../src/imaging/cutout/create-cutout.js';
import { loadImagingModels } from '../src/imaging/load-models.js';
import { decodePhoto, openPixels } from '../src/imaging/photo.js';
import type { Category, GarmentType } from '../src/wardrobe/vocabulary.js';
import { listPhotoFiles, readPathArguments } from './imaging/arguments.js';
import { writeCutoutSheets } from './imaging/cutout-sheets.js';
import { processPhoto } from './imaging/process-photo.js';

const THREAD_COUNT = 2;

interface Result {
  file: string;
  durationMs: number;
  /** The best guess, even when the classifier is unsure. Null when no garment was found. */
  category: Category | null;
  garmentType: GarmentType | null;
  colors: string[];
  confidence: number;
}

const [photoDirectory, outputDirectory] = readPathArguments('photo_directory', 'output_directory');
const models = await loadImagingModels({ threadCount: THREAD_COUNT });

function getCutoutPath(file: string): string {
  return path.join(outputDirectory, `${path.parse(file).name}.png`);
}

async function evaluatePhoto(file: string): Promise<Result> {
  const bytes = await readFile(path.join(photoDirectory, file));
  const startTime = performance.now();
  const getDurationMs = (): number => Math.round(performance.now() - startTime);
  try {
    const { photo, cutout, colors, classification } = await processPhoto(models, bytes);
    const durationMs = getDurationMs();
    await openPixels(applyMask(photo, cutout.mask), photo, 4).toFile(getCutoutPath(file));
    const { category, garmentType } = classification.garmentClass;
    return { file, durationMs, category, garmentType, colors, confidence: cutout.confidence };
  } catch (error) {
    if (!(error instanceof GarmentNotFoundError)) throw error;
    const durationMs = getDurationMs();
    // As in the app, the original is kept.
    const photo = await decodePhoto(bytes);
    await openPixels(photo.rgb, photo, 3).ensureAlpha().toFile(getCutoutPath(file));
    return { file, durationMs, category: null, garmentType: null, colors: [], confidence: 0 };
  }
}

function formatCaption({ file, category, garmentType, colors, confidence }: Result): string {
  const colorNames = colors.map(getColorName).join('/');
  return `${file}  ${confidence.toFixed(2)}  ${colorNames} ${garmentType ?? category ?? 'no garment'}`;
}

await mkdir(outputDirectory, { recursive: true });
const results: Result[] = [];
for (const file of await listPhotoFiles(photoDirectory)) {
  const result = await evaluatePhoto(file);
  console.log(`${formatCaption(result)}  ${result.durationMs} ms`);
  results.push(result);
}
await writeFile(path.join(outputDirectory, 'results.json'), JSON.stringify(results, null, 2));
await writeCutoutSheets(
  results.map((result) => ({
    caption: formatCaption(result),
    photoPath: path.join(photoDirectory, result.file),
    cutoutPath: getCutoutPath(result.file),
  })),
  outputDirectory,
);
