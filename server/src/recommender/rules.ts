import { suitsOccasion } from './factors/occasion.js';
import {
  getDaytimeC,
  getPerceivedC,
  getTemperatureErrorC,
  TEMPERATURE_TOLERANCE_C,
} from './factors/warmth.js';
import { hasType, type Garment, type Slot } from './garment.js';
import { listPairs } from './math.js';
import type { Day } from './types.js';

/** The alternative sets of slots that make an outfit, before layers and extras. */
export const BASE_FORMS: readonly (readonly Slot[])[] = [
  ['top', 'bottom', 'shoes'],
  ['dress', 'shoes'],
];

/** A required slot takes its candidates from the lowest tier that the closet has. */
export const TIER = { suitable: 0, compromise: 1, lastResort: 2 } as const;

const MAX_COAT_C = 22;
const MIN_SUMMER_WEAR_C = 10;
const LAYER_REQUIRED_BELOW_C = 15;
const SHELL_REQUIRED_BELOW_C = 10;
const COLD_MORNING_BELOW_C = 10;
const MILD_DAY_BELOW_C = 19;

function isCoat(garment: Garment): boolean {
  return hasType(garment, ['coat', 'puffer', 'raincoat']);
}

function isLastResort(garment: Garment, day: Day): boolean {
  const isSummerWear = hasType(garment, ['shorts', 'sandals', 'summerDress']);
  return (
    (isCoat(garment) && day.maxC > MAX_COAT_C) ||
    (isSummerWear && getDaytimeC(day) < MIN_SUMMER_WEAR_C) ||
    (garment.isSportswear && day.occasion === 'formal')
  );
}

export function suitsTemperature(garment: Garment, day: Day): boolean {
  return getTemperatureErrorC(garment, day) < TEMPERATURE_TOLERANCE_C;
}

export function getTier(garment: Garment, day: Day): number {
  if (isLastResort(garment, day)) return TIER.lastResort;
  const isSuitable = suitsTemperature(garment, day) && suitsOccasion(garment, day.occasion);
  return isSuitable ? TIER.suitable : TIER.compromise;
}

export function requiresLayer(day: Day): boolean {
  const perceivedC = getPerceivedC(day);
  const hasColdMorning = day.minC < COLD_MORNING_BELOW_C && perceivedC < MILD_DAY_BELOW_C;
  return perceivedC < LAYER_REQUIRED_BELOW_C || hasColdMorning;
}

export function requiresShell(day: Day): boolean {
  return getPerceivedC(day) < SHELL_REQUIRED_BELOW_C;
}

/** Only a coat fits over a mid layer. */
export function canStackLayers(midLayer: Garment, shell: Garment): boolean {
  return midLayer.slot === 'midLayer' && isCoat(shell);
}

/** False for a knit over a knit. */
export function canLayerOver(layer: Garment, base: readonly Garment[]): boolean {
  const hasThickTop = base.some((garment) => hasType(garment, ['sweater', 'hoodie', 'knitDress']));
  return !(hasThickTop && hasType(layer, ['cardigan', 'hoodie']));
}

/** The entries of BASE_FORMS that `garments` can fill and that have room for every seed. */
export function listPossibleForms(
  garments: readonly Garment[],
  seeds: readonly Garment[],
): (readonly Slot[])[] {
  const availableSlots = new Set(garments.map(({ slot }) => slot));
  const baseSeeds = seeds.filter(({ slot }) => BASE_FORMS.flat().includes(slot));
  return BASE_FORMS.filter(
    (form) =>
      form.every((slot) => availableSlots.has(slot)) &&
      baseSeeds.every(({ slot }) => form.includes(slot)),
  );
}

function areExclusive([first, second]: [Garment, Garment]): boolean {
  const slots = [first.slot, second.slot];
  if (slots.includes('dress') && (slots.includes('top') || slots.includes('bottom'))) return true;
  return first.slot === second.slot && first.slot !== 'accessory' && first.slot !== 'other';
}

/** Two of `seeds` that no outfit can contain together. */
export function findSeedConflict(seeds: readonly Garment[]): [Garment, Garment] | undefined {
  return listPairs(seeds).find(areExclusive);
}
