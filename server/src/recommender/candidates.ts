import type { Garment, Slot } from './garment.js';
import { selectBest } from './math.js';
import {
  BASE_FORMS,
  getTier,
  listPossibleForms,
  requiresLayer,
  requiresShell,
  TIER,
} from './rules.js';
import { scoreFit, type ScoringContext } from './score.js';
import type { Day } from './types.js';

/** The garments that the rules allow on one day. */
export interface Candidates {
  seeds: readonly Garment[];
  /** The entries of BASE_FORMS that hold every seed and that the closet fills best. */
  forms: readonly (readonly Slot[])[];
  /** The best garments of a slot after `getPenalty`. A slot with a seed has only that seed. */
  getShortlist(slot: Slot, getPenalty: (garment: Garment) => number): Garment[];
}

/** The search is exhaustive only over shortlists, so its cost is independent of the closet. */
const SHORTLIST_SIZES: Record<Slot, number> = {
  top: 8,
  bottom: 6,
  dress: 6,
  shoes: 4,
  midLayer: 3,
  shell: 5,
  bag: 5,
  accessory: 40,
  other: 0,
};

interface SlotOptions {
  tier: number;
  garments: readonly Garment[];
}

function findLowestTier(garments: readonly Garment[], day: Day): SlotOptions {
  for (const tier of Object.values(TIER)) {
    const matches = garments.filter((garment) => getTier(garment, day) === tier);
    if (matches.length > 0) return { tier, garments: matches };
  }
  return { tier: Infinity, garments: [] };
}

/** The highest tier that a slot accepts: an optional slot stays empty rather than unsuitable. */
function getMaxTier(slot: Slot, day: Day, hasSuitableLayer: boolean): number {
  if (BASE_FORMS.some((form) => form.includes(slot))) return TIER.lastResort;
  if (slot === 'shell' && requiresShell(day)) return TIER.compromise;
  const isLayer = slot === 'shell' || slot === 'midLayer';
  return isLayer && requiresLayer(day) && !hasSuitableLayer ? TIER.compromise : TIER.suitable;
}

function selectBestForms(
  forms: (readonly Slot[])[],
  getSlotTier: (slot: Slot) => number,
): (readonly Slot[])[] {
  // Every form has shoes, so their tier must not hide the difference between the forms.
  const getFormTier = (form: readonly Slot[]): number =>
    Math.max(...form.filter((slot) => slot !== 'shoes').map(getSlotTier));
  const lowestTier = Math.min(...forms.map(getFormTier));
  return forms.filter((form) => getFormTier(form) === lowestTier);
}

export function findCandidates(
  garments: readonly Garment[],
  seeds: readonly Garment[],
  context: ScoringContext,
): Candidates {
  const { day } = context;
  const hasSuitableLayer = garments.some(
    (garment) => garment.category === 'outerwear' && getTier(garment, day) === TIER.suitable,
  );
  const optionsBySlot = new Map<Slot, SlotOptions>();
  const fitScores = new Map<Garment, number>();

  function findOptions(slot: Slot): SlotOptions {
    const slotSeeds = seeds.filter((seed) => seed.slot === slot);
    if (slotSeeds.length > 0) return { tier: TIER.suitable, garments: slotSeeds };
    const slotGarments = garments.filter((garment) => garment.slot === slot);
    const options = findLowestTier(slotGarments, day);
    const isAccepted = options.tier <= getMaxTier(slot, day, hasSuitableLayer);
    return isAccepted ? options : { tier: Infinity, garments: [] };
  }

  function getOptions(slot: Slot): SlotOptions {
    const options = optionsBySlot.get(slot) ?? findOptions(slot);
    optionsBySlot.set(slot, options);
    return options;
  }

  function getFitScore(garment: Garment): number {
    const score = fitScores.get(garment) ?? scoreFit([...seeds, garment], context);
    fitScores.set(garment, score);
    return score;
  }

  return {
    seeds,
    forms: selectBestForms(listPossibleForms(garments, seeds), (slot) => getOptions(slot).tier),
    getShortlist: (slot, getPenalty) =>
      selectBest(
        getOptions(slot).garments,
        SHORTLIST_SIZES[slot],
        (garment) => getFitScore(garment) - getPenalty(garment),
      ),
  };
}
