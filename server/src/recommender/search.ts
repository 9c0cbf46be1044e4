import type { Candidates } from './candidates.js';
import { addExtras } from './extras.js';
import { isMainPiece, type Garment, type Slot } from './garment.js';
import { computeSum, selectBest } from './math.js';
import { canLayerOver, canStackLayers, requiresLayer, requiresShell } from './rules.js';
import { scoreCombination, scoreOutfit, type ScoringContext } from './score.js';
import type { Day } from './types.js';

export type Outfit = readonly Garment[];

/** How a caller steers the search away from what it has already chosen. */
export interface Penalties {
  getGarmentPenalty: (garment: Garment) => number;
  /** Also receives outfits that have no layers yet. */
  getCombinationPenalty: (garments: Outfit) => number;
  /** Keys from `getOutfitKey` that must not be returned. */
  excludedKeys: ReadonlySet<string>;
}

const BEAM_WIDTH = 14;

export function getOutfitKey(outfit: Outfit): string {
  return outfit
    .filter(isMainPiece)
    .map(({ id }) => id)
    .sort()
    .join();
}

/** Every choice of layers that the rules allow over `base`. */
function listLayerSets(base: Outfit, midLayers: Outfit, shells: Outfit, day: Day): Outfit[] {
  const fittingMidLayers = midLayers.filter((layer) => canLayerOver(layer, base));
  const shellSets = shells.map((shell) => [shell]);
  if (requiresShell(day) && shells.length > 0) {
    const stackedSets = shells.flatMap((shell) =>
      fittingMidLayers
        .filter((layer) => canStackLayers(layer, shell))
        .map((layer) => [layer, shell]),
    );
    return [...shellSets, ...stackedSets];
  }
  const singleSets = [...fittingMidLayers.map((layer) => [layer]), ...shellSets];
  if (!requiresLayer(day) || midLayers.length + shells.length === 0) return [[], ...singleSets];
  return singleSets.length > 0 ? singleSets : midLayers.map((layer) => [layer]);
}

function mergeGarments(first: Outfit, second: Outfit): Outfit {
  return [...new Set([...first, ...second])];
}

/** A beam search: one slot at a time, then the layers, then the bag and the accessories. */
export function findBestOutfit(
  candidates: Candidates,
  context: ScoringContext,
  penalties: Penalties,
): Outfit | null {
  const { day } = context;
  const { seeds, forms } = candidates;
  const getShortlist = (slot: Slot): Garment[] =>
    candidates.getShortlist(slot, penalties.getGarmentPenalty);
  const getPenalty = (garments: Outfit): number =>
    computeSum(garments, penalties.getGarmentPenalty) + penalties.getCombinationPenalty(garments);
  const getPartialScore = (garments: Outfit): number =>
    scoreCombination(garments, context) - getPenalty(garments);
  const getScore = (outfit: Outfit): number => scoreOutfit(outfit, context) - getPenalty(outfit);

  function fillSlot(beam: Outfit[], slot: Slot): Outfit[] {
    const shortlist = getShortlist(slot);
    const extendedOutfits = beam.flatMap((outfit) =>
      shortlist.map((garment) => mergeGarments(outfit, [garment])),
    );
    return selectBest(extendedOutfits, BEAM_WIDTH, getPartialScore);
  }

  const midLayers = getShortlist('midLayer');
  const shells = getShortlist('shell');
  function listLayeredOutfits(base: Outfit): Outfit[] {
    const hasShell = base.some(({ slot }) => slot === 'shell');
    const hasMidLayer = base.some(({ slot }) => slot === 'midLayer');
    // On a mild day, a seed layer is the only layer.
    if ((hasShell || hasMidLayer) && !requiresShell(day)) return [base];
    return listLayerSets(base, midLayers, shells, day).map((layers) => mergeGarments(base, layers));
  }

  const outfits = forms
    .flatMap((form) => form.reduce(fillSlot, [seeds]))
    .flatMap(listLayeredOutfits)
    .filter((outfit) => !penalties.excludedKeys.has(getOutfitKey(outfit)));
  const bestOutfit = selectBest(outfits, 1, getScore).at(0);
  if (!bestOutfit) return null;
  const bags = getShortlist('bag');
  return addExtras(bestOutfit, { day, bags, accessories: getShortlist('accessory'), getScore });
}
