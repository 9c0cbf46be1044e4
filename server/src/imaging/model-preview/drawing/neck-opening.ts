import { BODY_PART, FRAME_CENTER_X, FRAME_WIDTH } from '../figures.js';
import type { Neckline } from '../fitting/panel.js';
import { clamp, findBest, listRange, sampleProfile, SIDES, type Side } from '../geometry.js';
import type { Mannequin } from '../mannequin.js';
import { maskLayer, type Layer } from './layer.js';

/** The front edge of a neck opening: y = row + depth * (1 - |x / halfWidth| ^ exponent). */
interface Opening {
  halfWidth: number;
  row: number;
  depth: number;
  exponent: number;
}

const EXPONENT = { vNeck: 1.2, round: 2.2, scoop: 3.4 };
const LAPEL = { margin: 9, depth: 200 };
const DEFAULT_DEPTH = 30;
const DEPTHS = listRange(6, 44).map((step) => step * 4);
const EDGE_SAMPLE_COUNT = 12;
/** Pixels from the edge; a thin seam line registers at one distance only. */
const PROBE_DISTANCE = { near: 2, far: 6 };
/** Color difference, in 8-bit units, below which an edge is only the fabric's texture. */
const MIN_EDGE_CONTRAST = 5.5;
const CERTAIN_EDGE_CONTRAST = 10.5;
const MAX_STEP = 14;
/** A deep edge is more often a print than a neckline, so contrast is divided by 1 + depth / this. */
const DEPTH_PENALTY = 200;

function getEdgeRow({ halfWidth, row, depth, exponent }: Opening, offset: number): number {
  return row + depth * (1 - Math.abs(offset / halfWidth) ** exponent);
}

function getEdgeSlope(opening: Opening, offset: number): number {
  return getEdgeRow(opening, offset + 0.5) - getEdgeRow(opening, offset - 0.5);
}

/** Returns the change in brightness across the edge at `offset` from the axis. */
function measureStep({ rgba }: Layer, opening: Opening, offset: number, distance: number): number {
  const slope = getEdgeSlope(opening, offset);
  const reach = distance / Math.sqrt(1 + slope * slope);
  const x = FRAME_CENTER_X + offset;
  const y = getEdgeRow(opening, offset);
  const above = (Math.round(y - reach) * FRAME_WIDTH + Math.round(x + slope * reach)) * 4;
  const below = (Math.round(y + reach) * FRAME_WIDTH + Math.round(x - slope * reach)) * 4;
  if (rgba[above + 3] < 255 || rgba[below + 3] < 255) return 0;
  let step = 0;
  for (let channel = 0; channel < 3; channel++)
    step += rgba[above + channel] - rgba[below + channel];
  return step / 3;
}

/**
 * Returns the mean step along one side of the edge. A pattern's steps cancel out, and the limit
 * keeps a bold print that crosses part of the edge from outweighing the rest.
 */
function measureContrast(layer: Layer, opening: Opening, side: Side): number {
  let sum = 0;
  for (let sample = 0; sample < EDGE_SAMPLE_COUNT; sample++) {
    const offset = (side * opening.halfWidth * 0.9 * (sample + 0.5)) / EDGE_SAMPLE_COUNT;
    const near = clamp(
      measureStep(layer, opening, offset, PROBE_DISTANCE.near),
      -MAX_STEP,
      MAX_STEP,
    );
    const far = clamp(measureStep(layer, opening, offset, PROBE_DISTANCE.far), -MAX_STEP, MAX_STEP);
    sum += (near + far) / 2;
  }
  return sum / EDGE_SAMPLE_COUNT;
}

function scoreOpening(layer: Layer, opening: Opening): number {
  const [left, right] = SIDES.map((side) => measureContrast(layer, opening, side));
  const contrast = left * right > 0 ? Math.min(Math.abs(left), Math.abs(right)) : 0;
  // The inside of a garment lies in shadow. A clear step out of it is the neckline at any depth.
  if (left < 0 && contrast >= CERTAIN_EDGE_CONTRAST)
    return contrast + opening.depth / DEPTH_PENALTY;
  return contrast / (1 + opening.depth / DEPTH_PENALTY);
}

/** A flat garment shows its own back through the neck opening; this finds the front edge. */
function findOpening(layer: Layer, mannequin: Mannequin, neckline: Neckline): Opening {
  const { landmarks, trunk, shoulderRows } = mannequin;
  const neckHalfWidth = trunk.outer[landmarks.neck - 12];
  const createOpening = (halfWidth: number, depth: number, exponent: number): Opening => {
    const row = Math.min(
      sampleProfile(shoulderRows, halfWidth) - 6,
      neckline.topRow + 24 + halfWidth - neckHalfWidth,
    );
    return { halfWidth, row, depth, exponent };
  };
  if (neckline.isOpen)
    return createOpening(neckHalfWidth + LAPEL.margin, LAPEL.depth, EXPONENT.scoop);
  const maxHalfWidth = Math.max(neckHalfWidth + 8, neckline.halfWidth + 10);
  const candidates = listRange(neckHalfWidth / 4, maxHalfWidth / 4).flatMap((step) =>
    DEPTHS.flatMap((depth) =>
      Object.values(EXPONENT).map((exponent) => createOpening(step * 4, depth, exponent)),
    ),
  );
  const best = findBest(candidates, (opening) => scoreOpening(layer, opening));
  if (scoreOpening(layer, best) >= MIN_EDGE_CONTRAST) return best;
  return createOpening(
    Math.max(neckHalfWidth + 2, 0.85 * neckline.halfWidth),
    DEFAULT_DEPTH,
    EXPONENT.round,
  );
}

/** Erases the garment's back where the head, the neck and the chest are in front of it. */
export function cutNeckOpening(layer: Layer, mannequin: Mannequin, neckline: Neckline): void {
  const opening = findOpening(layer, mannequin, neckline);
  const bounds = { ...layer.bounds, bottom: Math.ceil(opening.row + opening.depth) + 2 };
  maskLayer(layer, bounds, (index, x, y) => {
    const offset = x + 0.5 - FRAME_CENTER_X;
    const distance =
      (getEdgeRow(opening, offset) - y) / Math.hypot(1, getEdgeSlope(opening, offset));
    const isHead = mannequin.parts[index] === BODY_PART.head;
    const exposure = isHead ? 1 : clamp(distance + 0.5, 0, 1);
    return 1 - (exposure * mannequin.coverage[index]) / 255;
  });
}
