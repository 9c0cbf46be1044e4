import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { MODEL_SLOTS, type ModelItem } from '../../src/recommender/compatibility/features.js';
import { resolveUserPath } from '../imaging/arguments.js';

const slotSchema = z.enum(MODEL_SLOTS);
const itemsSchema = z.array(z.object({ slot: slotSchema, name: z.string() }));

const outfitsSchema = z.record(
  z.string(),
  z.partialRecord(slotSchema, z.object({ name: z.string() })),
);

const questionsSchema = z.object({
  compatibility: z.array(z.object({ items: itemsSchema, isCompatible: z.boolean() })),
  fillInTheBlank: z.array(
    z.object({ items: itemsSchema, candidates: itemsSchema, answerIndex: z.int() }),
  ),
});
export type Questions = z.infer<typeof questionsSchema>;

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(resolveUserPath(path), 'utf8'));
}

export async function readQuestions(path: string): Promise<Questions> {
  return questionsSchema.parse(await readJson(path));
}

export async function readOutfits(path: string): Promise<ModelItem[][]> {
  return Object.values(outfitsSchema.parse(await readJson(path))).map((outfit) =>
    MODEL_SLOTS.flatMap((slot) => (outfit[slot] ? [{ slot, name: outfit[slot].name }] : [])),
  );
}

export function shuffleValues<Value>(values: readonly Value[], getRandom: () => number): Value[] {
  return values
    .map((value) => ({ value, key: getRandom() }))
    .sort((first, second) => first.key - second.key)
    .map(({ value }) => value);
}

const WRONG_CANDIDATE_COUNT = 3;

/** Questions on `outfits`. A wrong item is a random item of the same slot. */
export function createQuestions(outfits: ModelItem[][], getRandom: () => number): Questions {
  const itemsBySlot = MODEL_SLOTS.map((slot) =>
    outfits.flat().filter((item) => item.slot === slot),
  );
  function sampleReplacement({ slot }: ModelItem): ModelItem {
    const items = itemsBySlot[MODEL_SLOTS.indexOf(slot)];
    return items[Math.floor(getRandom() * items.length)];
  }
  return {
    compatibility: outfits.flatMap((items) => [
      { items, isCompatible: true },
      { items: items.map(sampleReplacement), isCompatible: false },
    ]),
    fillInTheBlank: outfits.flatMap((items) =>
      items.map((answer) => ({
        items: items.filter((item) => item !== answer),
        candidates: [
          answer,
          ...Array.from({ length: WRONG_CANDIDATE_COUNT }, () => sampleReplacement(answer)),
        ],
        answerIndex: 0,
      })),
    ),
  };
}
