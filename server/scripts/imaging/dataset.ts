import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { loadMaskPredictor, type PredictMask } from '../../src/imaging/cutout/predict-mask.js';
import { decodeMask, decodePhoto, encodeMask, type Photo } from '../../src/imaging/photo.js';
import {
  convertMaskToPlane,
  convertPlaneToMask,
  type Plane,
} from '../../src/imaging/planes/plane.js';
import { CATEGORIES } from '../../src/wardrobe/vocabulary.js';

export const FOLDS = [0, 1, 2, 3, 4];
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
  /** Caches by view, so it must be given `photo` or a resized copy of it. */
  predictMask: PredictMask;
}

export async function readLabels(photoDirectory: string): Promise<Label[]> {
  const text = await readFile(path.join(photoDirectory, 'labels.csv'));
  return z.array(labelSchema).parse(parse(text, { columns: true }));
}

/** All photos of one sender share a fold, because they share a background and a camera. */
export function getFold(label: Label): number {
  return label.sender_id % FOLDS.length;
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
  const maskDirectory = path.join(cacheDirectory, path.basename(photoDirectory));
  const predictMask = await loadMaskPredictor({ threadCount: 2 });
  for (const label of await readLabels(photoDirectory)) {
    yield {
      label,
      fold: getFold(label),
      photo: await decodePhoto(await readFile(path.join(photoDirectory, label.file))),
      predictMask: (photo, view) => {
        const maskPath = path.join(maskDirectory, Object.values(view).join('-'), label.file);
        return readOrComputeMask(`${maskPath}.png`, () => predictMask(photo, view));
      },
    };
  }
}

async function readOrComputeMask(
  maskPath: string,
  computeMask: () => Promise<Plane>,
): Promise<Plane> {
  if (!existsSync(maskPath)) {
    await mkdir(path.dirname(maskPath), { recursive: true });
    await writeFile(maskPath, await encodeMask(convertPlaneToMask(await computeMask())));
  }
  return convertMaskToPlane(await decodeMask(await readFile(maskPath)));
}
