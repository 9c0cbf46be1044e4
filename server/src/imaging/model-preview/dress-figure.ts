import type { ModelTone } from '../../wardrobe/vocabulary.js';
import { drawBag, drawHat, drawSunglasses } from './drawing/draw-accessories.js';
import { drawBaseShorts, drawBaseTop } from './drawing/draw-base-layer.js';
import { drawBody } from './drawing/draw-body.js';
import { drawGarment } from './drawing/draw-garment.js';
import { drawShoes } from './drawing/draw-shoes.js';
import type { Layer } from './drawing/layer.js';
import { fitOutfit, type FittedPiece } from './fitting/fit-outfit.js';
import type { Mannequin } from './mannequin.js';
import { getSlot, type Piece, type Slot } from './piece.js';

export interface DressedFigure {
  layer: Layer;
  wornPieces: Piece[];
}

const ACCESSORY_DRAWERS = [
  ['sunglasses', drawSunglasses],
  ['hat', drawHat],
  ['bag', drawBag],
] as const;

/** The neutral base layer appears only where the outfit leaves the trunk uncovered. */
function drawUncoveredBaseLayers(
  layer: Layer,
  mannequin: Mannequin,
  garments: FittedPiece[],
): void {
  const categories = garments.map(({ piece }) => piece.category);
  if (categories.includes('dress')) return;
  if (!categories.includes('top')) drawBaseTop(layer, mannequin);
  if (!categories.includes('bottom')) drawBaseShorts(layer, mannequin);
}

/** Draws the figure in as many of `pieces` as it can wear. */
export function dressFigure(mannequin: Mannequin, tone: ModelTone, pieces: Piece[]): DressedFigure {
  const findPiece = (slot: Slot): Piece | undefined =>
    pieces.find((piece) => getSlot(piece) === slot);
  const garments = fitOutfit(mannequin, pieces);
  const wornPieces = garments.map(({ piece }) => piece);
  const layer = drawBody(mannequin, tone);
  drawUncoveredBaseLayers(layer, mannequin, garments);

  const shoes = findPiece('shoes');
  if (shoes && drawShoes(layer, mannequin, shoes)) wornPieces.push(shoes);
  for (const { piece, garment } of garments) drawGarment(layer, mannequin, piece.texture, garment);
  for (const [slot, drawAccessory] of ACCESSORY_DRAWERS) {
    const piece = findPiece(slot);
    if (piece === undefined) continue;
    drawAccessory(layer, mannequin, piece.texture);
    wornPieces.push(piece);
  }
  return { layer, wornPieces };
}
