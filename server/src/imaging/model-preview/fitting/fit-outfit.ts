import { createSilhouette } from '../garment/silhouette.js';
import { interpolateStops, type Profile } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import { getLastPoint } from '../patch.js';
import { getSlot, type Piece, type Slot } from '../piece.js';
import { fitGarment } from './fit-garment.js';
import type { DressForm, FittedGarment } from './panel.js';

export interface FittedPiece {
  piece: Piece;
  garment: FittedGarment;
}

/** From the inside out, with each layer's distance from the body in pixels. */
const LAYERS: { slot: Slot; ease: number }[] = [
  { slot: 'bottom', ease: 3 },
  { slot: 'dress', ease: 4 },
  { slot: 'top', ease: 5.5 },
  { slot: 'knitwear', ease: 8 },
  { slot: 'outerwear', ease: 11 },
];

/** Returns the form's half widths with `garment` on it, so that the next layer clears it. */
function widenForm({ halfWidths, ease }: DressForm, garment: FittedGarment): Profile {
  return garment.bodyPanels.reduce((widths, { target }) => {
    const seam = target.outer.map(({ x, y }) => [y, x - ease] as const);
    const [firstRow, lastRow] = [target.outer[0].y, getLastPoint(target.outer).y];
    return widths.map((width, row) =>
      row < firstRow || row > lastRow ? width : Math.max(width, interpolateStops(seam, row)),
    );
  }, halfWidths);
}

function getCuffRow({ sleevePanels }: FittedGarment): number {
  return Math.max(0, ...sleevePanels.map(({ target }) => getLastPoint(target.outer).y));
}

/** A sleeve inside one that is at least as long would only show at the edges. */
function removeHiddenSleeves(pieces: FittedPiece[]): FittedPiece[] {
  return pieces.map(({ piece, garment }, index) => {
    const isHidden = pieces
      .slice(index + 1)
      .some((outer) => getCuffRow(outer.garment) >= getCuffRow(garment));
    return { piece, garment: isHidden ? { ...garment, sleevePanels: [] } : garment };
  });
}

function fitFirstPiece(form: DressForm, candidates: Piece[]): FittedPiece | null {
  for (const piece of candidates) {
    const silhouette = createSilhouette(piece.texture);
    const garment = silhouette && fitGarment(form, silhouette, piece);
    if (garment) return { piece, garment };
  }
  return null;
}

/** Fits one of `pieces` to each layer, and returns them from the inside out. */
export function fitOutfit(mannequin: Mannequin, pieces: Piece[]): FittedPiece[] {
  const fittedPieces: FittedPiece[] = [];
  let halfWidths = mannequin.trunk.outer;
  for (const { slot, ease } of LAYERS) {
    const isChestCovered = fittedPieces.some(({ piece }) => piece.category !== 'bottom');
    const form = { mannequin, halfWidths, ease, isChestCovered };
    const fitted = fitFirstPiece(
      form,
      pieces.filter((piece) => getSlot(piece) === slot),
    );
    if (fitted === null) continue;
    fittedPieces.push(fitted);
    halfWidths = widenForm(form, fitted.garment);
  }
  return removeHiddenSleeves(fittedPieces);
}
