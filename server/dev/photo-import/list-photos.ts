import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import {
  CATEGORIES,
  GARMENT_TYPES_BY_CATEGORY,
  type Category,
  type GarmentType,
} from '../../src/wardrobe/vocabulary.js';

export interface LabelledPhoto {
  path: string;
  category: Category | null;
  garmentType: GarmentType | null;
}

const PHOTO_FILE_PATTERN = /\.(jpe?g|png)$/i;
const labelSchema = z.object({
  file: z.string(),
  category: z.enum(CATEGORIES),
  garment_type: z.string().default(''),
});
type Label = z.infer<typeof labelSchema>;

async function readLabels(directory: string): Promise<Map<string, Label>> {
  const path = join(directory, 'labels.csv');
  if (!existsSync(path)) return new Map();
  const labels = z
    .array(labelSchema)
    .parse(parse(await readFile(path), { columns: true, skip_empty_lines: true }));
  return new Map(labels.map((label) => [label.file, label]));
}

/** Ignores case and punctuation: `t-shirt` is `tShirt`. */
function findGarmentType(label: Label): GarmentType | null {
  const normalizedType = label.garment_type.toLowerCase().replace(/[^a-z]/g, '');
  return (
    GARMENT_TYPES_BY_CATEGORY[label.category].find(
      (type) => type.toLowerCase() === normalizedType,
    ) ?? null
  );
}

/** With a limit, samples evenly, because a directory is often sorted by category. */
export async function listPhotos(directory: string, limit = Infinity): Promise<LabelledPhoto[]> {
  const fileNames = (await readdir(directory))
    .filter((name) => PHOTO_FILE_PATTERN.test(name))
    .sort();
  const labels = await readLabels(directory);
  const photoCount = Math.min(limit, fileNames.length);
  return Array.from({ length: photoCount }, (_, index) => {
    const fileName = fileNames[Math.floor((index * fileNames.length) / photoCount)];
    const label = labels.get(fileName);
    return {
      path: join(directory, fileName),
      category: label?.category ?? null,
      garmentType: label ? findGarmentType(label) : null,
    };
  });
}
