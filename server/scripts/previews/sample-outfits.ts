import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { PieceKind } from '../../src/imaging/model-preview/piece.js';
import {
  CATEGORIES,
  GARMENT_TYPES,
  MODEL_FIGURES,
  MODEL_TONES,
  type GarmentType,
  type ModelFigure,
  type ModelTone,
} from '../../src/wardrobe/vocabulary.js';

export interface LabelledGarment extends PieceKind {
  file: string;
}

export interface SampleOutfit {
  figure: ModelFigure;
  tone: ModelTone;
  garments: LabelledGarment[];
}

const OUTFIT_COUNT = 40;

const labelsSchema = z.array(
  z.object({ file: z.string(), category: z.enum(CATEGORIES), garment_type: z.string() }),
);

/** The clothing dataset's labels that differ from our garment types. */
const GARMENT_TYPE_BY_LABEL: Partial<Record<string, GarmentType>> = {
  't-shirt': 'tShirt',
  longsleeve: 'longSleeve',
  undershirt: 'tankTop',
  pants: 'trousers',
};

type Role = 'top' | 'legwear' | 'skirt' | 'dress' | 'outerwear' | 'shoes' | 'hat';

/** Repeated in order until there are OUTFIT_COUNT outfits. */
const TEMPLATES: Role[][] = [
  ['top', 'legwear', 'shoes'],
  ['dress', 'shoes'],
  ['top', 'legwear', 'outerwear', 'shoes'],
  ['top', 'skirt'],
  ['top', 'legwear', 'hat'],
  ['dress', 'outerwear'],
  ['top', 'legwear'],
  ['top', 'skirt', 'outerwear', 'shoes'],
  ['dress'],
  ['top', 'legwear', 'outerwear'],
];

export async function readGarments(photoDirectory: string): Promise<LabelledGarment[]> {
  const csv = await readFile(path.join(photoDirectory, 'labels.csv'));
  return labelsSchema.parse(parse(csv, { columns: true })).map((row) => {
    const label = row.garment_type;
    const garmentType =
      GARMENT_TYPE_BY_LABEL[label] ?? GARMENT_TYPES.find((type) => type === label) ?? null;
    // The dataset files hoodies under outerwear, but the figure wears one closed, as a top.
    return {
      file: row.file,
      category: garmentType === 'hoodie' ? 'top' : row.category,
      garmentType,
    };
  });
}

function getRole({ category, garmentType }: LabelledGarment): Role | null {
  if (category === 'bottom') return garmentType === 'skirt' ? 'skirt' : 'legwear';
  if (category === 'accessory') return garmentType === 'hat' ? 'hat' : null;
  return category === 'bag' || category === 'other' ? null : category;
}

/** Selects `garments` in an order that `seed` fixes; none repeats until its role is exhausted. */
export function sampleOutfits(garments: LabelledGarment[], seed: string): SampleOutfit[] {
  const getSortKey = ({ file }: LabelledGarment): string =>
    createHash('sha256').update(`${seed}:${file}`).digest('hex');
  const shuffled = garments.toSorted((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
  const selectedCounts = new Map<Role, number>();
  const selectGarment = (role: Role): LabelledGarment[] => {
    const candidates = shuffled.filter((garment) => getRole(garment) === role);
    const selectedCount = selectedCounts.get(role) ?? 0;
    selectedCounts.set(role, selectedCount + 1);
    return candidates.length === 0 ? [] : [candidates[selectedCount % candidates.length]];
  };
  return Array.from({ length: OUTFIT_COUNT }, (_, index) => {
    const roles = TEMPLATES[index % TEMPLATES.length];
    const hasSkirt = roles.includes('dress') || roles.includes('skirt');
    const figures = MODEL_FIGURES.filter((figure) => !hasSkirt || figure.startsWith('feminine'));
    const round = Math.floor(index / TEMPLATES.length);
    return {
      figure: figures[(index + round) % figures.length],
      tone: MODEL_TONES[(index + round) % MODEL_TONES.length],
      garments: roles.flatMap(selectGarment),
    };
  });
}
