import { clamp, interpolate } from '../../planes/plane.js';
import { BODY_PART, FRAME_CENTER_X } from '../figures.js';
import { createSilhouette, type HalfSilhouette, type Silhouette } from '../garment/silhouette.js';
import { computeQuantile, type Bounds } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import type { Piece } from '../piece.js';
import { centerBounds, drawSprite } from './draw-sprite.js';
import { createLayer, drawLayer, maskLayer, type Layer } from './layer.js';

const MIN_PAIR_SYMMETRY = 0.82;
/** Length over width of one shoe that is seen from above or from the front. */
const MIN_SHOE_ASPECT = 1.7;
/** A pair is notched on its axis at both ends, by at least this fraction of its length. */
const MIN_NOTCH_DEPTH = 0.05;
/** A narrower silhouette is one tall boot, and not two shoes. */
const MAX_PAIR_ASPECT = 1.8;
const SHOE_WIDTH = 76;
/** Heights in pixels, and the fraction of each that the leg covers where it enters. */
const SHOE_SHAPE = { height: 150, opening: 0.4 };
const BOOT_SHAPE = { height: 200, opening: 0.16 };
const SOLE_THICKNESS = 8;
/** Rows per squared column: the shoe's opening curves up around the ankle. */
const OPENING_CURVATURE = 0.03;
/** The foot is hidden from this many rows below the opening, where the shoe covers the cut. */
const HIDDEN_FOOT_OFFSET = 12;

function measureShoe({ runsByRow, outerEdge, topEdge, bottomEdge }: HalfSilhouette): Bounds {
  const starts = runsByRow.flatMap((runs) => runs.slice(0, 1).map(({ start }) => start));
  return {
    left: computeQuantile(starts, 0.05),
    top: Math.min(...topEdge),
    right: Math.max(...outerEdge),
    bottom: Math.max(...bottomEdge),
  };
}

/** Only a pair that stands side by side with its toes towards the viewer fits the figure's feet. */
function isFrontalPair({ halves, symmetry }: Silhouette): boolean {
  const isUprightShoe = (half: HalfSilhouette): boolean => {
    const { left, top, right, bottom } = measureShoe(half);
    const length = bottom - top;
    const notchDepth = Math.min(bottom - half.bottomEdge[0], half.topEdge[0] - top);
    const isSlender = length >= MIN_SHOE_ASPECT * (right - left);
    return (
      notchDepth >= MIN_NOTCH_DEPTH * length && isSlender && length <= MAX_PAIR_ASPECT * 2 * right
    );
  };
  return symmetry >= MIN_PAIR_SYMMETRY && halves.every(isUprightShoe);
}

/** Draws the shoes on the feet. Returns false, with nothing drawn, for any other view of them. */
export function drawShoes(figure: Layer, mannequin: Mannequin, piece: Piece): boolean {
  const silhouette = createSilhouette(piece.texture);
  if (silhouette === null || !isFrontalPair(silhouette)) return false;

  const { landmarks, trunk, coverage, parts } = mannequin;
  const { height, opening } = piece.garmentType === 'boots' ? BOOT_SHAPE : SHOE_SHAPE;
  const top = landmarks.sole + SOLE_THICKNESS - height;
  const ankleX = (trunk.inner[landmarks.ankle] + trunk.outer[landmarks.ankle]) / 2;
  const shoes = createLayer();
  for (const half of silhouette.halves) {
    const source = measureShoe(half);
    const target = centerBounds(
      { width: SHOE_WIDTH, height },
      FRAME_CENTER_X + half.side * ankleX,
      top,
    );
    drawSprite(shoes, piece.texture, target, (across, down) =>
      half.toTexturePoint({
        x: interpolate(source.left, source.right, half.side === 1 ? across : 1 - across),
        y: interpolate(source.top, source.bottom, down),
      }),
    );
  }

  const openingRow = top + opening * height;
  maskLayer(shoes, shoes.bounds, (index, x, y) => {
    const edgeRow = openingRow - OPENING_CURVATURE * (Math.abs(x - FRAME_CENTER_X) - ankleX) ** 2;
    return 1 - (clamp(edgeRow - y, 0, 1) * coverage[index]) / 255;
  });
  const hiddenBounds = {
    ...figure.bounds,
    top: Math.max(landmarks.ankle, Math.ceil(openingRow)) + HIDDEN_FOOT_OFFSET,
  };
  maskLayer(figure, hiddenBounds, (index) => (parts[index] === BODY_PART.foot ? 0 : 1));
  drawLayer(figure, shoes);
  return true;
}
