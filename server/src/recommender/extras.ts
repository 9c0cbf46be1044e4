import type { GarmentType, Occasion } from '../wardrobe/vocabulary.js';
import { getTemperatureErrorC } from './factors/warmth.js';
import { hasType, type Garment } from './garment.js';
import { selectBest } from './math.js';
import type { Day } from './types.js';

const COLD_ACCESSORY_TYPES: readonly GarmentType[] = ['scarf', 'beanie', 'gloves'];
const SUN_ACCESSORY_TYPES: readonly GarmentType[] = ['sunglasses', 'hat'];
const DRESSED_UP_OCCASIONS: readonly Occasion[] = ['work', 'formal', 'party'];

/** An extra is left out when the best one lowers the score by more than this, as a clash does. */
const MAX_SCORE_LOSS = 0.8;
const FREEZING_C = 0;

interface ExtraOptions {
  day: Day;
  bags: readonly Garment[];
  accessories: readonly Garment[];
  getScore: (outfit: readonly Garment[]) => number;
}

function completesOutfit(accessory: Garment, outfit: readonly Garment[], day: Day): boolean {
  const includesType = (types: GarmentType[]): boolean =>
    outfit.some((garment) => hasType(garment, types));
  if (accessory.type === 'tie') {
    const isDressedUp = day.occasion === 'formal' || includesType(['blazer']);
    return isDressedUp && includesType(['shirt']) && includesType(['trousers']);
  }
  if (accessory.type === 'belt') {
    return includesType(['jeans', 'trousers']) && includesType(['shirt', 'blouse', 'polo']);
  }
  const isDecorative = accessory.type === null || hasType(accessory, ['jewelry', 'watch']);
  return isDecorative && DRESSED_UP_OCCASIONS.includes(day.occasion);
}

/** The accessories that help, in groups of which an outfit takes at most one each. */
function groupAccessories(outfit: readonly Garment[], options: ExtraOptions): Garment[][] {
  const { day } = options;
  const accessories = options.accessories.filter(
    (accessory) => getTemperatureErrorC(accessory, day) === 0,
  );
  const coldGroups = COLD_ACCESSORY_TYPES.map((type) =>
    accessories.filter((accessory) => accessory.type === type),
  ).filter((group) => group.length > 0);
  if (coldGroups.length > 0) return coldGroups;
  return [
    accessories.filter(
      (accessory) =>
        (hasType(accessory, SUN_ACCESSORY_TYPES) && !day.isRainy) ||
        completesOutfit(accessory, outfit, day),
    ),
  ];
}

function addBestGarment(
  outfit: readonly Garment[],
  group: readonly Garment[],
  getScore: ExtraOptions['getScore'],
  maxScoreLoss: number,
): readonly Garment[] {
  if (group.some((garment) => outfit.includes(garment))) return outfit;
  const extendedOutfits = group.map((garment) => [...outfit, garment]);
  const bestOutfit = selectBest(extendedOutfits, 1, getScore).at(0);
  return bestOutfit && getScore(bestOutfit) >= getScore(outfit) - maxScoreLoss
    ? bestOutfit
    : outfit;
}

/** Adds a bag, and the accessories that the weather or the occasion calls for. */
export function addExtras(outfit: readonly Garment[], options: ExtraOptions): readonly Garment[] {
  const { day, getScore } = options;
  const accessoryGroups = groupAccessories(outfit, options);
  // In frost, one warm accessory is included even if its color is not ideal.
  const requiredAccessories =
    day.minC <= FREEZING_C ? accessoryGroups.flat().filter(({ clo }) => clo > 0) : [];
  const bags = day.occasion === 'sport' ? [] : options.bags;
  return [bags, ...accessoryGroups].reduce(
    (partialOutfit, group) => addBestGarment(partialOutfit, group, getScore, MAX_SCORE_LOSS),
    addBestGarment(outfit, requiredAccessories, getScore, Infinity),
  );
}
