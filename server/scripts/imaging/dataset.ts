import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { FIRST_VIEW, loadMaskPredictor } from '../../src/imaging/cutout/predict-mask.js';
import { decodeMask, decodePhoto, encodeMask, type Photo } from '../../src/imaging/photo.js';
import {
  convertMaskToPlane,
  convertPlaneToMask,
  type Plane,
} from '../../src/imaging/planes/plane.js';
import { CATEGORIES } from '../../src/wardrobe/vocabulary.js';

const FOLD_COUNT = 5;
/** The senders that the mask corrector and the lighting estimators are not trained on. */
export const VALIDATION_FOLD = 0;

const labelSchema = z.object({
  file: z.string(),
  category: z.enum(CATEGORIES),
  garment_type: z.string(),
  sender_id: z.coerce.number(),
});
export type Label = z.infer<typeof labelSchema>;

export interface LabelledPhoto {
  label: Label;
  fold: number;
  photo: Photo;
  /** The network's first mask, before any correction. */
  probability: Plane;
}

export async function readLabels(photoDirectory: string): Promise<Label[]> {
  const text = await readFile(path.join(photoDirectory, 'labels.csv'));
  return z.array(labelSchema).parse(parse(text, { columns: true }));
}

/** All photos of one sender share a fold, because they share a background and a camera. */
export function getFold(label: Label): number {
  return label.sender_id % FOLD_COUNT;
}

/** Keeps the first `maxCount` labels of each sender; a few senders supplied half of the photos. */
export function limitPerSender(labels: readonly Label[], maxCount: number): Label[] {
  return labels.filter(
    (label, index) =>
      labels.slice(0, index).filter((other) => other.sender_id === label.sender_id).length <
      maxCount,
  );
}

/** Yields each photo of `labels.csv`. Masks take most of the time and are kept in a cache. */
export async function* readLabelledPhotos(
  photoDirectory: string,
  cacheDirectory: string,
): AsyncGenerator<LabelledPhoto> {
  await mkdir(cacheDirectory, { recursive: true });
  const predictMask = await loadMaskPredictor({ threadCount: 2 });
  for (const label of await readLabels(photoDirectory)) {
    const photo = await decodePhoto(await readFile(path.join(photoDirectory, label.file)));
    const maskPath = path.join(cacheDirectory, `${label.file}.png`);
    if (!existsSync(maskPath)) {
      const mask = convertPlaneToMask(await predictMask(photo, FIRST_VIEW));
      await writeFile(maskPath, await encodeMask(mask));
    }
    const probability = convertMaskToPlane(await decodeMask(await readFile(maskPath)));
    yield { label, fold: getFold(label), photo, probability };
  }
}
