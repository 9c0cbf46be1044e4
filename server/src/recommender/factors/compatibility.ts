import type { Category } from '../../wardrobe/vocabulary.js';
import type { ModelItem, ModelSlot } from '../compatibility/features.js';
import {
  encodeItem,
  scoreEncodedPair,
  type CompatibilityModel,
  type EncodedItem,
} from '../compatibility/model.js';
import { formatColorAndType, type Garment } from '../garment.js';

export type PairScorer = (pair: [Garment, Garment]) => number;

// The training data files dresses under "bottom" and outerwear under "upper".
const MODEL_SLOT_BY_CATEGORY: Record<Category, ModelSlot> = {
  top: 'upper',
  outerwear: 'upper',
  bottom: 'bottom',
  dress: 'bottom',
  shoes: 'shoe',
  bag: 'bag',
  accessory: 'accessory',
  other: 'accessory',
};

/** The color and the type are added to the name, because a name can be as short as "IMG 12". */
function createModelItem(garment: Garment): ModelItem {
  return {
    slot: MODEL_SLOT_BY_CATEGORY[garment.category],
    name: `${formatColorAndType(garment)} ${garment.text}`,
  };
}

/** Scores range from -1 to 1. The caches belong to one request: a search repeats most pairs. */
export function createPairScorer(model: CompatibilityModel): PairScorer {
  const cache = new Map<Garment, { encoding: EncodedItem; scores: Map<Garment, number> }>();

  function getEntry(garment: Garment): { encoding: EncodedItem; scores: Map<Garment, number> } {
    const entry = cache.get(garment) ?? {
      encoding: encodeItem(model, createModelItem(garment)),
      scores: new Map<Garment, number>(),
    };
    cache.set(garment, entry);
    return entry;
  }

  return ([first, second]) => {
    const { encoding, scores } = getEntry(first);
    const score =
      scores.get(second) ?? Math.tanh(scoreEncodedPair(model, encoding, getEntry(second).encoding));
    scores.set(second, score);
    return score;
  };
}
