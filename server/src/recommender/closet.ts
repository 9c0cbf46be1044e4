import type { CompatibilityModel } from './compatibility/model.js';
import { createPairScorer, type PairScorer } from './factors/compatibility.js';
import { createHistory, type History } from './factors/history.js';
import { createGarment, type Garment } from './garment.js';
import type { Penalties } from './search.js';
import type { Wardrobe } from './types.js';

export interface RecommenderDependencies {
  model: CompatibilityModel;
  /** Uniform in [0, 1), like Math.random. */
  getRandom: () => number;
}

/** A wardrobe that is prepared for one request. */
export interface Closet {
  garments: readonly Garment[];
  history: History;
  scorePair: PairScorer;
  /** A small random penalty per garment, so that ties do not always resolve the same way. */
  tieBreakers: Penalties;
  /** Skips the ids of deleted items. */
  getGarments: (itemIds: readonly string[]) => Garment[];
}

const MAX_TIE_BREAKER = 0.12;

export function createCloset(
  wardrobe: Wardrobe,
  { model, getRandom }: RecommenderDependencies,
): Closet {
  const garments = wardrobe.items.map(createGarment);
  const garmentsById = new Map(garments.map((garment) => [garment.id, garment]));
  const tieBreakerByGarment = new Map(
    garments.map((garment) => [garment, getRandom() * MAX_TIE_BREAKER]),
  );
  return {
    garments,
    history: createHistory(wardrobe),
    scorePair: createPairScorer(model),
    tieBreakers: {
      getGarmentPenalty: (garment) => tieBreakerByGarment.get(garment) ?? 0,
      getCombinationPenalty: () => 0,
      excludedKeys: new Set(),
    },
    getGarments: (itemIds) => [...new Set(itemIds)].flatMap((id) => garmentsById.get(id) ?? []),
  };
}
