import type { ModelItem } from '../../src/recommender/compatibility/features.js';
import { createGarment, formatColorAndType } from '../../src/recommender/garment.js';
import { normalizeText } from '../../src/recommender/infer-garment-type.js';
import { COLOR_NAMES, type Category } from '../../src/wardrobe/vocabulary.js';

function inferCategory({ slot, name }: ModelItem): Category {
  switch (slot) {
    case 'upper':
      return /jacket|coat|blazer|cardigan|parka/.test(name) ? 'outerwear' : 'top';
    case 'bottom':
      return /dress|gown|jumpsuit|romper/.test(name) ? 'dress' : 'bottom';
    case 'shoe':
      return 'shoes';
    default:
      return slot;
  }
}

/** Keeps what the recommender knows of an item named "IMG 12": its color and garment type. */
export function reduceName(item: ModelItem): ModelItem {
  const words = normalizeText(item.name).replace('gray', 'grey').split(' ');
  const garment = createGarment({
    id: item.name,
    name: item.name,
    category: inferCategory(item),
    garmentType: null,
    colorNames: words.flatMap((word) => COLOR_NAMES.filter((color) => color === word)),
    seasons: [],
    materialNames: [],
  });
  return { slot: item.slot, name: formatColorAndType(garment) };
}
