import { clamp } from '../../planes/plane.js';
import { BODY_PART, FRAME_CENTER_X } from '../figures.js';
import type { Neckline } from '../fitting/panel.js';
import { findBest, listRange, sampleProfile } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import { maskLayer, type Layer } from './layer.js';
import { evaluateEdge, scoreOpening, type Opening } from './neckline-contrast.js';

const EXPONENT = { vNeck: 1.2, round: 2.2, scoop: 3.4 };
/** The openings that are tried, in pixels; `margin` is beyond the silhouette's own neck width. */
const SEARCH = { step: 4, minDepth: 24, maxDepth: 176, margin: 10 };
/** Below this score an edge is only the fabric's texture. */
const MIN_SCORE = 5.5;
const CREW_NECK = { widthShare: 0.85, depth: 30 };
const LAPELS = { margin: 9, depth: 200 };
/** An opening starts this many rows above the shoulder line or, if higher, below the collar's top. */
const START = { aboveShoulder: 6, belowCollarTop: 24 };

/** A flat garment shows its own back through the neck opening; this finds the front edge. */
function findOpening(layer: Layer, mannequin: Mannequin, neckline: Neckline): Opening {
  const { landmarks, trunk, shoulderRows } = mannequin;
  const neckHalfWidth = Math.min(...trunk.outer.slice(landmarks.chin, landmarks.neck));
  const createOpening = (halfWidth: number, depth: number, exponent: number): Opening => {
    const shoulderRow = sampleProfile(shoulderRows, halfWidth) - START.aboveShoulder;
    const collarRow = neckline.topRow + START.belowCollarTop + halfWidth - neckHalfWidth;
    return { halfWidth, row: Math.min(shoulderRow, collarRow), depth, exponent };
  };
  if (neckline.isOpen)
    return createOpening(neckHalfWidth + LAPELS.margin, LAPELS.depth, EXPONENT.scoop);

  const { step, minDepth, maxDepth, margin } = SEARCH;
  const listSteps = (min: number, max: number): number[] =>
    listRange(min / step, max / step).map((index) => index * step);
  const candidates = listSteps(
    neckHalfWidth,
    Math.max(neckHalfWidth, neckline.halfWidth) + margin,
  ).flatMap((halfWidth) =>
    listSteps(minDepth, maxDepth).flatMap((depth) =>
      Object.values(EXPONENT).map((exponent) => createOpening(halfWidth, depth, exponent)),
    ),
  );
  const best = findBest(candidates, (opening) => scoreOpening(layer, opening));
  if (scoreOpening(layer, best) >= MIN_SCORE) return best;
  const halfWidth = Math.max(neckHalfWidth + step, CREW_NECK.widthShare * neckline.halfWidth);
  return createOpening(halfWidth, CREW_NECK.depth, EXPONENT.round);
}

/** Erases the garment's back where the head, the neck and the chest are in front of it. */
export function cutNeckOpening(layer: Layer, mannequin: Mannequin, neckline: Neckline): void {
  const opening = findOpening(layer, mannequin, neckline);
  const bounds = { ...layer.bounds, bottom: Math.ceil(opening.row + opening.depth) + 1 };
  maskLayer(layer, bounds, (index, x, y) => {
    const edge = evaluateEdge(opening, x + 0.5 - FRAME_CENTER_X);
    const distance = (edge.y - y) / Math.hypot(1, edge.slope);
    const exposure = mannequin.parts[index] === BODY_PART.head ? 1 : clamp(distance + 0.5, 0, 1);
    return 1 - (exposure * mannequin.coverage[index]) / 255;
  });
}
