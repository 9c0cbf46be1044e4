import { normalizeText } from '../infer-garment-type.js';

export const MODEL_SLOTS = ['upper', 'bottom', 'shoe', 'bag', 'accessory'] as const;
export type ModelSlot = (typeof MODEL_SLOTS)[number];

export interface ModelItem {
  slot: ModelSlot;
  name: string;
}

/** The distinct features of an item: its slot, words, words within the slot, and word pairs. */
export function extractFeatures({ slot, name }: ModelItem): string[] {
  const words = normalizeText(name).split(' ').filter(Boolean);
  const slotWords = words.map((word) => `${slot}:${word}`);
  const bigrams = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...new Set([`${slot}:`, ...words, ...slotWords, ...bigrams])];
}
